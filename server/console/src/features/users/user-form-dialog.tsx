import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { Schemas } from '../../api/types.ts';
import { LOCALE_LABELS } from '../../lib/labels.ts';
import { FormDialog } from '../../ui/dialogs/form-dialog.tsx';
import { Field } from '../../ui/field.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { Select } from '../../ui/select.tsx';
import { AccessFields } from './access-fields.tsx';
import { getDefaultValues, userFormSchema, type UserFormValues } from './user-form.ts';

const LOCALE_OPTIONS = userFormSchema.shape.locale.options.map((value) => ({ value, label: LOCALE_LABELS[value] }));

interface UserFormDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  user?: Schemas['User'];
  onSubmit(values: UserFormValues): Promise<unknown>;
  onCancel(): void;
}

export function UserFormDialog({ user, ...dialogProps }: UserFormDialogProps): ReactElement {
  const form = useForm({ resolver: zodResolver(userFormSchema), defaultValues: getDefaultValues(user) });
  const { control } = form;
  const { field: localeField } = useController({ control, name: 'locale' });

  return (
    <FormDialog form={form} fieldByErrorCode={{ email_taken: 'email' }} {...dialogProps}>
      <TextField control={control} name="displayName" label="Name" autoComplete="off" />
      <div className="grid gap-4 sm:grid-cols-[1fr_9.25rem] sm:gap-2">
        <TextField control={control} name="email" label="Email" type="email" autoComplete="off" />
        <Field label="Language">
          {(controlProps) => <Select options={LOCALE_OPTIONS} {...controlProps} {...localeField} />}
        </Field>
      </div>
      <AccessFields control={control} user={user} />
    </FormDialog>
  );
}
