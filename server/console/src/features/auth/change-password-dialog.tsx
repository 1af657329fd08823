import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner';
import { z } from 'zod';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import { useCurrentUser } from '../../lib/current-user.ts';
import { newPasswordSchema, passwordSchema } from '../../lib/field-schemas.ts';
import { FormDialog } from '../../ui/dialogs/form-dialog.tsx';
import { PasswordField } from '../../ui/forms/password-field.tsx';
import { NewPasswordField } from './new-password-field.tsx';
import { UsernameHint } from './username-hint.tsx';

const formSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordDialog({ onClose }: { onClose(): void }): ReactElement {
  const { email } = useCurrentUser();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { currentPassword: '', newPassword: '' } });

  async function changePassword(body: z.infer<typeof formSchema>): Promise<void> {
    await readBody(api.POST('/auth/password-change', { body }));
    toast.success('Password changed');
    onClose();
  }

  return (
    <FormDialog
      title="Change password"
      description="Your other devices will be signed out."
      submitLabel="Save password"
      form={form}
      fieldByErrorCode={{ current_password_incorrect: 'currentPassword', password_unchanged: 'newPassword' }}
      onSubmit={changePassword}
      onCancel={onClose}
    >
      <UsernameHint email={email} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <NewPasswordField control={form.control} name="newPassword" label="New password" />
    </FormDialog>
  );
}
