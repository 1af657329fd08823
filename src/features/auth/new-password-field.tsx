import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/design';
import { MIN_PASSWORD_LENGTH } from './auth-schemas';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues>(props: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.fields.newPassword')}
      hint={t('auth.fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}
