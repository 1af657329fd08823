import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';
import { z } from 'zod';
import { getErrorMessage } from '../../api/error-messages.ts';
import { publicApi, readBody } from '../../api/http.ts';
import { newPasswordSchema, resetCodeSchema } from '../../lib/field-schemas.ts';
import { Button } from '../../ui/button.tsx';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { NewPasswordField } from './new-password-field.tsx';
import { UsernameHint } from './username-hint.tsx';

const formSchema = z.object({ code: resetCodeSchema, newPassword: newPasswordSchema });

interface EnterCodeFormProps {
  email: string;
  onRequestCode(email: string): Promise<void>;
}

export function EnterCodeForm({ email, onRequestCode }: EnterCodeFormProps): ReactElement {
  const navigate = useNavigate();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '', newPassword: '' } });
  const resendMutation = useMutation({
    mutationFn: () => onRequestCode(email),
    onSuccess: () => toast.success('New code sent'),
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  async function resetPassword(values: z.infer<typeof formSchema>): Promise<void> {
    await readBody(publicApi.POST('/auth/password-reset', { body: { email, ...values } }));
    toast.success('Password changed. Sign in with the new one.');
    await navigate('/', { replace: true });
  }

  return (
    <Form form={form} onSubmit={resetPassword} fieldByErrorCode={{ reset_code_invalid: 'code' }}>
      <PageHeader
        title="Check your email"
        description={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />
      <UsernameHint email={email} />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <NewPasswordField control={form.control} name="newPassword" label="New password" />
      <FormError />
      <div className="mt-2 grid gap-2">
        <SubmitButton>Save password</SubmitButton>
        <Button isPending={resendMutation.isPending} onClick={() => resendMutation.mutate()}>
          Send a new code
        </Button>
      </div>
    </Form>
  );
}
