import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../http/schemas.ts';
import { userRoleSchema } from '../fields.ts';

export const deletionRequestSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    role: userRoleSchema,
    requestedAt: timestampSchema,
    dueAt: timestampSchema,
    cancelsSubscription: z.boolean().meta({ description: 'The user is the only active administrator.' }),
  })
  .meta({ id: 'DeletionRequest' });

export const newDeletionRequestSchema = z.object({
  successorId: idSchema
    .optional()
    .meta({ description: 'For an administrator: an active user who becomes one at once.' }),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
