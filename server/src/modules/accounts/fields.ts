import { z } from 'zod';
import { LOCALES, SUBSCRIPTION_STATUSES, USER_ROLES } from '../../db/schema/index.ts';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const secretTokenSchema = z.string().max(200);
export const userRoleSchema = z.enum(USER_ROLES).meta({ id: 'UserRole' });
export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export const subscriptionStatusSchema = z.enum(SUBSCRIPTION_STATUSES).meta({ id: 'SubscriptionStatus' });
