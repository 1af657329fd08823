import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { toast } from 'sonner';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { formatDate } from '../../lib/format.ts';
import { UserFormDialog } from './user-form-dialog.tsx';
import { buildUserUpdate, type UserFormValues } from './user-form.ts';

export function EditUserDialog({ user, onClose }: { user: Schemas['User']; onClose(): void }): ReactElement {
  const mutation = useMutation({
    mutationFn: (values: UserFormValues) =>
      readBody(
        api.PATCH('/users/{userId}', { params: { path: { userId: user.id } }, body: buildUserUpdate(user, values) }),
      ),
    onSuccess() {
      toast.success('Changes saved');
      onClose();
    },
  });

  return (
    <UserFormDialog
      title="Edit person"
      description={`Added ${formatDate(user.createdAt)}. Changes apply as soon as you save.`}
      submitLabel="Save changes"
      user={user}
      onSubmit={mutation.mutateAsync}
      onCancel={onClose}
    />
  );
}
