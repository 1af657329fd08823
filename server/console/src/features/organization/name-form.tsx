import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner';
import { z } from 'zod';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import { nameSchema } from '../../lib/field-schemas.ts';
import { NavigationGuard } from '../../ui/dialogs/navigation-guard.tsx';
import { FormError } from '../../ui/forms/form-error.tsx';
import { Form } from '../../ui/forms/form.tsx';
import { SubmitButton } from '../../ui/forms/submit-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';

const formSchema = z.object({ name: nameSchema });

export function NameForm({ name }: { name: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema), values: { name } });
  const { isDirty } = form.formState;
  const mutation = useMutation({
    mutationFn: (body: z.infer<typeof formSchema>) => readBody(api.PATCH('/organization', { body })),
    onSuccess(organization) {
      form.reset({ name: organization.name });
      toast.success('Name saved');
    },
  });

  return (
    <Form form={form} onSubmit={mutation.mutateAsync}>
      <TextField
        control={form.control}
        name="name"
        label="Organization name"
        hint="Shown here and in the app."
        autoComplete="organization"
      />
      <FormError />
      <SubmitButton disabled={!isDirty} className="self-start">
        Save name
      </SubmitButton>
      {isDirty && <NavigationGuard description="The new name hasn’t been saved." />}
    </Form>
  );
}
