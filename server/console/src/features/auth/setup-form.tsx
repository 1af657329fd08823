import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { publicApi, readBody } from '../../api/http.ts';
import { startSession } from '../../api/session.ts';
import { emailSchema, nameSchema, newPasswordSchema } from '../../lib/field-schemas.ts';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { NewPasswordField } from './new-password-field.tsx';

const formSchema = z.object({
  organizationName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SetupForm({ setupToken }: { setupToken: string }): ReactElement {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { organizationName: '', displayName: '', email: '', password: '' },
  });
  const { control } = form;

  async function createOrganization(values: z.infer<typeof formSchema>): Promise<void> {
    startSession(await readBody(publicApi.POST('/organization', { body: { setupToken, ...values } })));
    await navigate('/', { replace: true });
  }

  return (
    <Form form={form} onSubmit={createOrganization} fieldByErrorCode={{ email_taken: 'email' }}>
      <PageHeader
        title="Set up your organization"
        description="You’ll be its first administrator. The same account works in the phone app."
      />
      <TextField
        control={control}
        name="organizationName"
        label="Organization name"
        autoComplete="organization"
        autoFocus
      />
      <TextField control={control} name="displayName" label="Your name" autoComplete="name" />
      <TextField control={control} name="email" label="Email" type="email" autoComplete="username" />
      <NewPasswordField control={control} name="password" label="Password" />
      <FormError />
      <SubmitButton className="mt-2">Create organization</SubmitButton>
    </Form>
  );
}
