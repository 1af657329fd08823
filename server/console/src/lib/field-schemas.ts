import { z } from 'zod';
import { LIMITS } from '../api/limits.generated.ts';

// Zod otherwise compiles its parsers with `new Function`, which the Content-Security-Policy forbids.
z.config({ jitless: true });

const MAX_NAME_LENGTH = LIMITS.createUser.displayName.maxLength;
const MAX_EMAIL_LENGTH = LIMITS.createUser.email.maxLength;
export const MIN_PASSWORD_LENGTH = LIMITS.changePassword.newPassword.minLength;
const MAX_PASSWORD_LENGTH = LIMITS.changePassword.newPassword.maxLength;
const RESET_CODE_LENGTH = LIMITS.resetPassword.code.maxLength;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters.`)
  .pipe(z.email('Enter an email, like name@company.com.'));

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const resetCodeSchema = z
  .string()
  .trim()
  .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH} digits from the email.`);
