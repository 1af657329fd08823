import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/design';

interface EmailFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  // Password managers pair a password with the "username" field, not with an "email" field.
  return (
    <FormTextField
      label={t('auth.fields.email')}
      autoComplete="username"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
