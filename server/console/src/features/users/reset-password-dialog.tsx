import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog.tsx';
import { TemporaryPasswordDialog } from './temporary-password-dialog.tsx';

export function ResetPasswordDialog({ user, onClose }: { user: Schemas['User']; onClose(): void }): ReactElement {
  const mutation = useMutation({
    mutationFn: () => readBody(api.POST('/users/{userId}/password-reset', { params: { path: { userId: user.id } } })),
  });
  if (mutation.data)
    return <TemporaryPasswordDialog title="Password reset" account={mutation.data} onClose={onClose} />;

  return (
    <ConfirmDialog
      title="Reset this password?"
      description={`${user.displayName} will be signed out on every device. You’ll get a temporary password to give them.`}
      confirmLabel="Reset password"
      mutation={mutation}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
