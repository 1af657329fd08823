import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../../http/schemas.ts';
import { snapshotRoomSchema } from '../../listings/schemas.ts';
import { storedPhotoSchema } from '../../media/schemas.ts';
import { findingSchema, inspectedListingSchema, retakeSummarySchema, revisionInputSchema } from '../schemas.ts';

export const retakeParamsSchema = z.object({ retakeRequestId: idSchema });

export const requestRetakeSchema = revisionInputSchema.extend({
  reason: createTextSchema(1, 300),
  assigneeId: idSchema.optional().meta({ description: "Defaults to the inspection's Reporter." }),
});

export const assigneeQuerySchema = pageQuerySchema.extend({ search: createTextSchema(0, 80).optional() });

export const retakeRequestSchema = retakeSummarySchema
  .extend({
    inspectionId: idSchema,
    listing: inspectedListingSchema,
    room: snapshotRoomSchema,
    retakenShotIds: z.array(idSchema).meta({ description: 'Shots that already have a photo for this request.' }),
    photo: z
      .object({ ...storedPhotoSchema.shape, findings: z.array(findingSchema) })
      .meta({ description: 'The lowest-scoring of the photos that the Manager sent back.' }),
  })
  .meta({ id: 'RetakeRequest' });

export type RetakeInput = z.infer<typeof requestRetakeSchema> & { inspectionId: string; roomCheckId: string };
export type AssigneeQuery = z.infer<typeof assigneeQuerySchema>;
export type RetakeRequest = z.infer<typeof retakeRequestSchema>;
