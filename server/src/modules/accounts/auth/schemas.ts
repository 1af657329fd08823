import { z } from 'zod';
import { emailSchema, newPasswordSchema, passwordSchema, secretTokenSchema } from '../fields.ts';
import { currentUserSchema } from '../users/schemas.ts';

export const RESET_CODE_LENGTH = 8;

export const consoleSessionSchema = z
  .object({
    accessToken: z.string(),
    expiresIn: z.int().meta({ description: 'Lifetime of accessToken in seconds.' }),
    user: currentUserSchema,
  })
  .meta({ id: 'ConsoleSession' });

export const sessionSchema = consoleSessionSchema.extend({ refreshToken: z.string() }).meta({ id: 'Session' });

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export const refreshTokenBodySchema = z.object({ refreshToken: secretTokenSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema.optional().meta({ description: 'Not required while mustChangePassword is true.' }),
  newPassword: newPasswordSchema,
});

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(RESET_CODE_LENGTH),
  newPassword: newPasswordSchema,
});

export type ConsoleSession = z.infer<typeof consoleSessionSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
