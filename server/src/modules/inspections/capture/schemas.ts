import { z } from 'zod';
import { PROBLEM_KINDS } from '../../../db/schema/index.ts';
import { createTextSchema, idSchema, timestampInputSchema } from '../../../http/schemas.ts';
import { photoUploadSchema } from '../../media/schemas.ts';

const deviceTimeSchema = timestampInputSchema.meta({ description: "The phone's clock when it sent the request." });

export const acknowledgementSchema = z
  .object({ id: idSchema })
  .meta({ id: 'Acknowledgement', description: 'The record with this id is durable. Repeating the request is safe.' });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const startInspectionSchema = z.object({
  listingId: idSchema,
  snapshotId: idSchema,
  startedAt: timestampInputSchema,
  deviceTime: deviceTimeSchema,
});

export const uploadCheckPhotoSchema = z.object({
  referenceShotId: idSchema,
  retakeRequestId: idSchema.optional(),
  capturedAt: timestampInputSchema,
  deviceTime: deviceTimeSchema,
  photo: photoUploadSchema,
});

export const submitInspectionSchema = z.object({ submittedAt: timestampInputSchema, deviceTime: deviceTimeSchema });

export const createProblemReportSchema = z.object({
  roomId: idSchema,
  kind: z.enum(PROBLEM_KINDS),
  // multipart/form-data encoders may send each line break as CRLF, which must not count twice against the limit.
  note: z
    .string()
    .transform((text) => text.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(0, 500))
    .meta({ maxLength: 500 }),
  reportedAt: timestampInputSchema,
  deviceTime: deviceTimeSchema,
  photo: photoUploadSchema.optional(),
});

export type StartInspectionInput = z.infer<typeof startInspectionSchema> & { inspectionId: string };
export type SubmitInspectionInput = z.infer<typeof submitInspectionSchema> & { inspectionId: string };
export type CheckPhotoInput = z.infer<typeof uploadCheckPhotoSchema> & { inspectionId: string; photoId: string };
export type ProblemReportInput = z.infer<typeof createProblemReportSchema> & {
  inspectionId: string;
  problemReportId: string;
};
