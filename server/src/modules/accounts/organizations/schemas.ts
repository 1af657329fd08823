import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../../../http/schemas.ts';
import { emailSchema, newPasswordSchema, secretTokenSchema, subscriptionStatusSchema } from '../fields.ts';

export const organizationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    subscriptionStatus: subscriptionStatusSchema,
    createdAt: timestampSchema,
    actions: z.object({ canCancelSubscription: z.boolean(), canResumeSubscription: z.boolean() }),
  })
  .meta({ id: 'Organization' });

export const setupTokenBodySchema = z.object({ setupToken: secretTokenSchema });

export const newOrganizationSchema = setupTokenBodySchema.extend({
  organizationName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const organizationUpdateSchema = z.object({ name: nameSchema });

export const subscriptionUpdateSchema = z.object({ action: z.enum(['cancel', 'resume']) });

export type Organization = z.infer<typeof organizationSchema>;
export type NewOrganization = z.infer<typeof newOrganizationSchema>;
export type SubscriptionUpdate = z.infer<typeof subscriptionUpdateSchema>;
