import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../../http/schemas.ts';
import { MAX_ROOMS_PER_LISTING, MAX_SHOTS_PER_ROOM } from '../../listings/limits.ts';
import { revisionInputSchema } from '../schemas.ts';

export const MAX_BATCH_APPROVAL_COUNT = 1000;

export const acceptRoomCheckSchema = revisionInputSchema.extend({
  note: createTextSchema(0, 300).optional(),
  rememberedPhotoIds: z
    .array(idSchema)
    .max(MAX_SHOTS_PER_ROOM)
    .optional()
    .meta({ description: 'Latest photos of the room to keep as additional references.' }),
});

export const promoteCheckPhotosSchema = z.object({
  photoIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_ROOMS_PER_LISTING * MAX_SHOTS_PER_ROOM),
});

const approvalSchema = revisionInputSchema.extend({ inspectionId: idSchema });
export const approveInspectionsSchema = z.object({ approvals: z.array(approvalSchema).max(MAX_BATCH_APPROVAL_COUNT) });

export const batchApprovalResultSchema = z.object({
  approvedCount: z.int(),
  changedInspections: z
    .array(z.object({ id: idSchema, listingName: z.string() }))
    .meta({ description: 'Inspections that changed after they were listed, and still await approval.' }),
});

const reviewCategorySchema = z
  .enum(['needs_decision', 'all_passed', 'waiting_for_retake'])
  .meta({ id: 'ReviewCategory' });
export const reviewQueueQuerySchema = pageQuerySchema.extend({ category: reviewCategorySchema });
export const reviewQueueCountsSchema = z.object({
  needs_decision: z.int(),
  all_passed: z.int(),
  waiting_for_retake: z.int(),
});

export type AcceptanceInput = z.infer<typeof acceptRoomCheckSchema> & { inspectionId: string; roomCheckId: string };
export type ApprovalInput = z.infer<typeof approvalSchema>;
export type BatchApprovalResult = z.infer<typeof batchApprovalResultSchema>;
export type ReviewCategory = z.infer<typeof reviewCategorySchema>;
export type ReviewQueueQuery = z.infer<typeof reviewQueueQuerySchema>;
