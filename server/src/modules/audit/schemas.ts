import { z } from 'zod';
import { AUDIT_ACTIONS, AUDIT_VALUES } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, personSchema, timestampSchema } from '../../http/schemas.ts';

const auditCategorySchema = z.enum(['organization', 'account', 'access', 'sharing']).meta({ id: 'AuditCategory' });
const auditValueSchema = z.enum(AUDIT_VALUES).meta({ id: 'AuditValue' });

export const auditEventSchema = z
  .object({
    id: z.int(),
    action: z.enum(AUDIT_ACTIONS).meta({ id: 'AuditAction' }),
    category: auditCategorySchema,
    actor: personSchema.nullable().meta({ description: 'Null for a scheduled job or the system administrator.' }),
    targetUser: personSchema.nullable(),
    listing: z.object({ id: idSchema, name: z.string() }).nullable(),
    inspectionId: idSchema.nullable(),
    previousValue: auditValueSchema.nullable(),
    newValue: auditValueSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });

export const auditEventQuerySchema = pageQuerySchema.extend({ category: auditCategorySchema.optional() });

export type AuditCategory = z.infer<typeof auditCategorySchema>;
export type AuditEventItem = z.infer<typeof auditEventSchema>;
export type AuditEventQuery = z.infer<typeof auditEventQuerySchema>;
