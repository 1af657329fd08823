import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toast } from 'sonner';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { useCurrentUser } from '../../lib/current-user.ts';
import { Callout } from '../../ui/callout.tsx';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog.tsx';

interface CompleteDeletionDialogProps {
  request: Schemas['DeletionRequest'];
  onClose(): void;
}

export function CompleteDeletionDialog({ request, onClose }: CompleteDeletionDialogProps): ReactElement {
  const { userId, displayName, cancelsSubscription } = request;
  const isCurrentUser = useCurrentUser().id === userId;
  const mutation = useMutation({
    mutationFn: () => readBody(api.POST('/deletion-requests/{userId}/completion', { params: { path: { userId } } })),
    onSuccess() {
      toast.success('Personal data deleted');
      onClose();
    },
  });

  return (
    <ConfirmDialog
      isDestructive
      title="Delete personal data?"
      description={`The account of ${displayName} closes, and their name becomes “Former staff” everywhere. This can’t be undone.`}
      confirmLabel="Delete data"
      mutation={mutation}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    >
      {isCurrentUser && (
        <Callout tone="warning">
          This is your own account, so you’ll be signed out.
          {cancelsSubscription && ' As you’re the only administrator, the subscription is canceled too.'}
        </Callout>
      )}
    </ConfirmDialog>
  );
}
