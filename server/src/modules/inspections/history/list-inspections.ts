import { and, eq, gte, isNull, lte } from 'drizzle-orm';
import { z } from 'zod';
import { inspections } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { hasMinimumRole } from '../../../http/authorization.ts';
import { buildCursorCondition, createPage, type Page } from '../../../http/pagination.ts';
import { idSchema, timestampInputSchema } from '../../../http/schemas.ts';
import { loadSummaryPage } from '../inspection-summaries.ts';
import type { InspectionSummary } from '../schemas.ts';
import { localDateSchema, type HistoryQuery } from './schemas.ts';
import { selectSortKeys } from './select-sort-keys.ts';

const sortOrder = {
  columns: [inspections.localDate, inspections.startedAt, inspections.id],
  sortKeySchema: z.tuple([localDateSchema, timestampInputSchema, idSchema]),
  isDescending: true,
};

/** The sort key never changes after the start, so paging skips and repeats no row while inspections arrive. */
export async function listInspections(
  context: Pick<RequestContext, 'tx' | 'user'>,
  { search, listingId, reporterId, status, fromDate, toDate, cursor, limit }: HistoryQuery,
): Promise<Page<InspectionSummary>> {
  const { tx, user } = context;
  const singleIdCondition = and(
    hasMinimumRole(user, 'manager') ? undefined : eq(inspections.reporterId, user.id),
    listingId ? eq(inspections.listingId, listingId) : undefined,
    reporterId ? eq(inspections.reporterId, reporterId) : undefined,
  );
  const condition = and(
    singleIdCondition,
    status ? and(eq(inspections.status, status), isNull(inspections.discardedAt)) : undefined,
    fromDate ? gte(inspections.localDate, fromDate) : undefined,
    toDate ? lte(inspections.localDate, toDate) : undefined,
    buildCursorCondition(cursor, sortOrder),
  );

  const isSingleIdFilter = singleIdCondition !== undefined;
  const rows = await selectSortKeys(context, { condition, search, isSingleIdFilter, limit: limit + 1 });
  return loadSummaryPage(
    tx,
    createPage(rows, limit, ({ localDate, startedAt, id }) => [localDate, startedAt, id]),
  );
}
