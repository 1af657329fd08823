import { z } from 'zod';
import { COMPARISON_STATUSES, PROBLEM_KINDS, ROOM_CHECK_STATUSES, ROOM_TYPES } from '../../../db/schema/index.ts';
import { idSchema, personSchema, timestampSchema } from '../../../http/schemas.ts';
import { snapshotShotSchema } from '../../listings/schemas.ts';
import { storedPhotoSchema } from '../../media/schemas.ts';
import { findingSchema, inspectionFieldsSchema, retakeSummarySchema } from '../schemas.ts';

const transformSchema = z
  .array(z.number())
  .nullable()
  .meta({ description: 'Row-major 3x3 homography from 0-1 reference coordinates to 0-1 check photo coordinates.' });

const checkPhotoSchema = z
  .object({
    id: idSchema,
    ...storedPhotoSchema.shape,
    attempt: z.int(),
    isLate: z.boolean().meta({ description: 'It arrived when its room no longer took photos, and changed no status.' }),
    retakeRequestId: idSchema.nullable(),
    capturedBy: personSchema,
    capturedAt: timestampSchema,
    uploadedAt: timestampSchema,
    comparisonStatus: z.enum(COMPARISON_STATUSES),
    isRetryPending: z.boolean().meta({ description: 'The comparison failed and will run again.' }),
    score: z.number().nullable(),
    findings: z.array(findingSchema),
    transform: transformSchema,
    matchedReference: z
      .object({ ...storedPhotoSchema.shape, createdAt: timestampSchema, transform: transformSchema })
      .nullable()
      .meta({ description: 'The additional reference that `score` and `findings` come from, if not the main one.' }),
  })
  .meta({ id: 'CheckPhoto' });

const shotCheckSchema = z
  .object({
    ...snapshotShotSchema.shape,
    latestPhoto: checkPhotoSchema.nullable().meta({ description: 'The photo that counts.' }),
    photos: z.array(checkPhotoSchema).meta({ description: 'Every attempt, oldest first, late photos included.' }),
    actions: z.object({ canRememberPhoto: z.boolean(), canPromotePhoto: z.boolean() }),
  })
  .meta({ id: 'ShotCheck' });

const roomCheckSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    name: z.string(),
    type: z.enum(ROOM_TYPES),
    status: z.enum(ROOM_CHECK_STATUSES),
    score: z.number().nullable(),
    shots: z.array(shotCheckSchema),
    acceptance: z
      .object({ acceptedBy: personSchema, acceptedAt: timestampSchema, note: z.string().nullable() })
      .nullable(),
    retakeRequests: z.array(retakeSummarySchema.meta({ id: 'RetakeSummary' })),
    actions: z.object({ canAccept: z.boolean(), canRequestRetake: z.boolean(), canChangeRetake: z.boolean() }),
  })
  .meta({ id: 'RoomCheck' });

const problemReportSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    kind: z.enum(PROBLEM_KINDS),
    note: z.string(),
    photo: storedPhotoSchema.nullable(),
    reportedBy: personSchema,
    reportedAt: timestampSchema,
  })
  .meta({ id: 'ProblemReport' });

export const inspectionSchema = inspectionFieldsSchema
  .extend({
    snapshotId: idSchema,
    approvedBy: personSchema.nullable(),
    clockOffsetMinutes: z
      .int()
      .nullable()
      .meta({ description: "The phone's clock minus the server's, if it exceeded 5 minutes in either direction." }),
    roomChecks: z.array(roomCheckSchema),
    problemReports: z.array(problemReportSchema),
    actions: z.object({
      canResume: z.boolean(),
      canDiscard: z.boolean(),
      canReview: z.boolean(),
      canApprove: z.boolean(),
      canShare: z.boolean(),
    }),
  })
  .meta({ id: 'Inspection' });

export type CheckPhoto = z.infer<typeof checkPhotoSchema>;
export type RoomCheck = z.infer<typeof roomCheckSchema>;
export type ShotCheck = z.infer<typeof shotCheckSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
