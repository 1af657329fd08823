import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import { TemporaryPasswordDialog } from './temporary-password-dialog.tsx';
import { UserFormDialog } from './user-form-dialog.tsx';
import { buildNewUser, type UserFormValues } from './user-form.ts';

export function CreateUserDialog({ onClose }: { onClose(): void }): ReactElement {
  const mutation = useMutation({
    mutationFn: (values: UserFormValues) => readBody(api.POST('/users', { body: buildNewUser(values) })),
  });
  if (mutation.data)
    return <TemporaryPasswordDialog title="Account created" account={mutation.data} onClose={onClose} />;

  return (
    <UserFormDialog
      title="Add a person"
      description="You’ll get a temporary password to give them."
      submitLabel="Create account"
      onSubmit={mutation.mutateAsync}
      onCancel={onClose}
    />
  );
}
