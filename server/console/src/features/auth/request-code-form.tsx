import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '../../lib/field-schemas.ts';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { PageHeader } from '../../ui/page-header.tsx';

const formSchema = z.object({ email: emailSchema });

export function RequestCodeForm({ onRequestCode }: { onRequestCode(email: string): Promise<void> }): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });

  return (
    <Form form={form} onSubmit={({ email }) => onRequestCode(email)}>
      <PageHeader title="Reset your password" description="We’ll send a code to your work email." />
      <TextField control={form.control} name="email" label="Email" type="email" autoComplete="username" autoFocus />
      <FormError />
      <SubmitButton className="mt-2">Send code</SubmitButton>
    </Form>
  );
}
