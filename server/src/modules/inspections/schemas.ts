import { z } from 'zod';
import { FINDING_LABELS, FINDING_SEVERITIES, INSPECTION_STATUSES, RETAKE_STATUSES } from '../../db/schema/index.ts';
import { idSchema, personSchema, timestampSchema } from '../../http/schemas.ts';

export const inspectionParamsSchema = z.object({ inspectionId: idSchema });
export const roomCheckParamsSchema = inspectionParamsSchema.extend({ roomCheckId: idSchema });

export const revisionInputSchema = z.object({
  expectedRevision: z.int().meta({ description: 'The `revision` of the inspection that the Manager was viewing.' }),
});

export const inspectedListingSchema = z
  .object({ id: idSchema, name: z.string(), timezone: z.string(), deletedAt: timestampSchema.nullable() })
  .meta({ id: 'InspectedListing' });

export const findingSchema = z
  .object({
    id: idSchema,
    x: z.number(),
    y: z.number(),
    w: z.number(),
    h: z.number(),
    severity: z.enum(FINDING_SEVERITIES),
    label: z.enum(FINDING_LABELS),
  })
  .meta({ id: 'Finding', description: 'A box in 0-1 coordinates of the check photo.' });

export const retakeSummarySchema = z.object({
  id: idSchema,
  status: z.enum(RETAKE_STATUSES),
  reason: z.string(),
  requestedBy: personSchema,
  assignedTo: personSchema,
  createdAt: timestampSchema,
  fulfilledAt: timestampSchema.nullable(),
});

export const inspectionFieldsSchema = z.object({
  id: idSchema,
  status: z.enum(INSPECTION_STATUSES),
  revision: z.int(),
  listing: inspectedListingSchema,
  reporter: personSchema,
  localDate: z.iso.date(),
  startedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  approvedAt: timestampSchema.nullable(),
  discardedAt: timestampSchema.nullable(),
  flaggedRoomCount: z.int(),
  unresolvedRoomCount: z.int().meta({ description: 'Rooms that are neither passed nor accepted.' }),
  hasProblemReports: z.boolean(),
  isSnapshotOutdated: z.boolean().meta({ description: "The listing's references have changed since the snapshot." }),
});

export const inspectionSummarySchema = inspectionFieldsSchema
  .extend({ coverMediaKey: z.string() })
  .meta({ id: 'InspectionSummary' });
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;
