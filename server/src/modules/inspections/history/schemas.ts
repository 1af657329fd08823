import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';
import { INSPECTION_STATUSES } from '../../../db/schema/index.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../../http/schemas.ts';

const MAX_OVERVIEW_DAY_COUNT = 92;

export const localDateSchema = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'Invalid date: year 0000')
  .meta({ description: "A date in each listing's own timezone, inclusive." });

export const historyFilterSchema = z.object({
  search: createTextSchema(0, 80).optional().meta({ description: "Part of a listing's or a Reporter's name." }),
  listingId: idSchema.optional(),
  reporterId: idSchema.optional(),
  status: z.enum(INSPECTION_STATUSES).optional(),
  fromDate: localDateSchema.optional(),
  toDate: localDateSchema.optional(),
});

export const historyQuerySchema = historyFilterSchema.extend(pageQuerySchema.shape);

export const overviewQuerySchema = z
  .object({ fromDate: localDateSchema, toDate: localDateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, { path: ['toDate'], error: 'Invalid date: precedes fromDate' })
  .refine(({ fromDate, toDate }) => differenceInCalendarDays(toDate, fromDate) < MAX_OVERVIEW_DAY_COUNT, {
    path: ['toDate'],
    error: `Invalid date: the range exceeds ${MAX_OVERVIEW_DAY_COUNT} days`,
  });

export const overviewSchema = z
  .object({
    days: z.array(
      z.object({
        date: z.iso.date(),
        inspectionCount: z.int().meta({ description: 'Submitted inspections with this localDate.' }),
        firstTimePassCount: z
          .int()
          .meta({ description: 'Of those, the ones with no flag or retake after submission.' }),
      }),
    ),
    openRetakeCount: z.int(),
    mostFlaggedRooms: z.array(
      z.object({ roomId: idSchema, roomName: z.string(), listingName: z.string(), flaggedCount: z.int() }),
    ),
  })
  .meta({ id: 'Overview' });

export type HistoryFilter = z.infer<typeof historyFilterSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;
export type Overview = z.infer<typeof overviewSchema>;
