import { z } from 'zod';
import { idSchema, personSchema, timestampSchema } from '../../http/schemas.ts';

export interface ReportInput {
  inspectionId: string;
  /** Adds the Reporter's notes and problem reports, which are internal by default. */
  includeProblemReports: boolean;
}

export const reportQuerySchema = z.object({
  includeProblemReports: z
    .enum(['true', 'false'])
    .optional()
    .transform((value) => value === 'true'),
});

export const reportShareInputSchema = z.object({ includeProblemReports: z.boolean().default(false) });

export const reportShareSchema = z
  .object({
    id: idSchema,
    includeProblemReports: z.boolean(),
    createdBy: personSchema,
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'ReportShare' });
export type ReportShare = z.infer<typeof reportShareSchema>;

export const createdReportShareSchema = reportShareSchema.extend({
  url: z.url().meta({ description: 'Returned only here, because the server stores a hash of its token.' }),
});
export type CreatedReportShare = z.infer<typeof createdReportShareSchema>;
