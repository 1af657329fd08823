import type { TFunction } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '@/lib/api';

export const MIN_PASSWORD_LENGTH = LIMITS.changePassword.newPassword.minLength;
const MAX_PASSWORD_LENGTH = LIMITS.changePassword.newPassword.maxLength;
const RESET_CODE_LENGTH = LIMITS.resetPassword.code.maxLength;

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email(t('auth.validation.emailInvalid')));
}

export function createPasswordSchema(t: TFunction): z.ZodString {
  return z.string().min(1, t('auth.validation.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.validation.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.passwordTooLong', { maxLength: MAX_PASSWORD_LENGTH }));
}

export function createResetCodeSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, t('auth.validation.codeInvalid', { length: RESET_CODE_LENGTH }));
}
