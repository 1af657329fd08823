import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toast } from 'sonner';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog.tsx';

const DEACTIVATION_TEXTS = {
  action: 'Deactivate',
  effect: 'will be signed out and can’t sign in until you reactivate them. Their work stays in the history.',
  result: 'Account deactivated',
};

const REACTIVATION_TEXTS = {
  action: 'Reactivate',
  effect: 'will be able to sign in again, with the same password, role and listings.',
  result: 'Account reactivated',
};

export function ToggleActiveDialog({ user, onClose }: { user: Schemas['User']; onClose(): void }): ReactElement {
  const texts = user.active ? DEACTIVATION_TEXTS : REACTIVATION_TEXTS;
  const mutation = useMutation({
    mutationFn: () =>
      readBody(api.PATCH('/users/{userId}', { params: { path: { userId: user.id } }, body: { active: !user.active } })),
    onSuccess() {
      toast.success(texts.result);
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={`${texts.action} this account?`}
      description={`${user.displayName} ${texts.effect}`}
      confirmLabel={texts.action}
      isDestructive={user.active}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
