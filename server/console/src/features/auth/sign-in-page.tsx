import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/error-messages.ts';
import { publicApi, readBody } from '../../api/http.ts';
import { startSession, useSessionState } from '../../api/session.ts';
import { emailSchema, passwordSchema } from '../../lib/field-schemas.ts';
import { ButtonLink } from '../../ui/button-link.tsx';
import { Callout } from '../../ui/callout.tsx';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { PasswordField } from '../../ui/forms/password-field.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { AuthFrame } from './auth-frame.tsx';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

async function signIn(body: z.infer<typeof formSchema>): Promise<void> {
  startSession(await readBody(publicApi.POST('/auth/console/sign-in', { body })));
}

export default function SignInPage(): ReactElement {
  const { rejection } = useSessionState();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '', password: '' } });
  const { control, formState } = form;

  return (
    <AuthFrame>
      <PageHeader title="Sign in" description="Manage your people and your subscription." />
      {rejection && !formState.isSubmitted && <Callout tone="warning">{getErrorMessage(rejection)}</Callout>}
      <Form form={form} onSubmit={signIn}>
        <TextField control={control} name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <PasswordField control={control} name="password" label="Password" autoComplete="current-password" />
        <FormError />
        <SubmitButton className="mt-2">Sign in</SubmitButton>
      </Form>
      <ButtonLink to="/reset-password" variant="plain">
        Forgot password?
      </ButtonLink>
      <p className="border-t border-outline pt-5 text-center text-t3 text-muted">
        Managers and Reporters sign in to the Roomtrue app.
      </p>
    </AuthFrame>
  );
}
