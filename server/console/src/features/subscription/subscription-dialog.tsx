import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toast } from 'sonner';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { RequestBody } from '../../api/types.ts';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog.tsx';

export type SubscriptionAction = RequestBody<'updateSubscription'>['action'];

const TEXTS_BY_ACTION = {
  cancel: {
    title: 'Cancel the subscription?',
    description:
      'The app becomes read-only for everyone at once, and inspections under way pause. Nothing is deleted, and you can resume here.',
    confirmLabel: 'Cancel subscription',
    cancelLabel: 'Keep it',
    result: 'Subscription canceled',
  },
  resume: {
    title: 'Resume the subscription?',
    description: 'Your team can inspect again, and photos waiting on their phones are uploaded.',
    confirmLabel: 'Resume subscription',
    cancelLabel: 'Not now',
    result: 'Subscription resumed',
  },
};

export function SubscriptionDialog({ action, onClose }: { action: SubscriptionAction; onClose(): void }): ReactElement {
  const { result, ...dialogTexts } = TEXTS_BY_ACTION[action];
  const mutation = useMutation({
    mutationFn: () => readBody(api.POST('/organization/subscription', { body: { action } })),
    onSuccess() {
      toast.success(result);
      onClose();
    },
  });

  return (
    <ConfirmDialog
      {...dialogTexts}
      isDestructive={action === 'cancel'}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
