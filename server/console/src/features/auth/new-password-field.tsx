import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../lib/field-schemas.ts';
import { PasswordField } from '../../ui/forms/password-field.tsx';
import type { TextFieldProps } from '../../ui/forms/text-field.tsx';

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  return <PasswordField hint={`At least ${MIN_PASSWORD_LENGTH} characters`} autoComplete="new-password" {...props} />;
}
