import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import { currentUserQueryOptions } from '../../api/queries.ts';
import { newPasswordSchema } from '../../lib/field-schemas.ts';
import { Button } from '../../ui/button.tsx';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { AuthFrame } from './auth-frame.tsx';
import { NewPasswordField } from './new-password-field.tsx';
import { requestSignOut } from './request-sign-out.ts';
import { UsernameHint } from './username-hint.tsx';

const formSchema = z.object({ newPassword: newPasswordSchema });

export default function SetPasswordPage({ email }: { email: string }): ReactElement {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });

  async function setPassword(body: z.infer<typeof formSchema>): Promise<void> {
    const user = await readBody(api.POST('/auth/password-change', { body }));
    queryClient.setQueryData(currentUserQueryOptions.queryKey, user);
  }

  return (
    <AuthFrame>
      <PageHeader
        title="Choose your own password"
        description="You signed in with a temporary password. Replace it with one that only you know."
      />
      <Form form={form} onSubmit={setPassword} fieldByErrorCode={{ password_unchanged: 'newPassword' }}>
        <UsernameHint email={email} />
        <NewPasswordField control={form.control} name="newPassword" label="New password" autoFocus />
        <FormError />
        <SubmitButton className="mt-2">Save and continue</SubmitButton>
      </Form>
      <Button variant="plain" onClick={requestSignOut}>
        Sign out
      </Button>
    </AuthFrame>
  );
}
