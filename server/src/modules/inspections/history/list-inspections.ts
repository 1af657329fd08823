import { and, desc, eq, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../../db/database.ts';
import { buildIdCondition, buildSearchCondition } from '../../../db/query-helpers.ts';
import { inspections, listings, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { hasMinimumRole } from '../../../http/authorization.ts';
import { createPage, decodeCursor, type Page } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';
import { loadSummaryPage } from '../inspection-summaries.ts';
import type { InspectionSummary } from '../schemas.ts';
import { localDateSchema, type HistoryQuery } from './schemas.ts';

/** The ids are selected first so that the planner knows how many there are, and picks the index accordingly. */
async function buildNameCondition(tx: Transaction, search: string): Promise<SQL | undefined> {
  const listingRows = await tx
    .select({ id: listings.id })
    .from(listings)
    .where(buildSearchCondition(listings.searchText, search));
  const userRows = await tx.select({ id: users.id }).from(users).where(buildSearchCondition(users.searchText, search));
  return or(
    buildIdCondition(
      inspections.listingId,
      listingRows.map(({ id }) => id),
    ),
    buildIdCondition(
      inspections.reporterId,
      userRows.map(({ id }) => id),
    ),
  );
}

function buildCursorCondition(cursor: string): SQL {
  const [localDate, startedAt, id] = decodeCursor(cursor, z.tuple([localDateSchema, z.iso.datetime(), idSchema]));
  return sql`(${inspections.localDate}, ${inspections.startedAt}, ${inspections.id}) < (${localDate}, ${startedAt}, ${id})`;
}

/** The sort key never changes after the start, so paging skips and repeats no row while inspections arrive. */
export async function listInspections(
  { tx, user }: Pick<RequestContext, 'tx' | 'user'>,
  { search, listingId, reporterId, status, fromDate, toDate, cursor, limit }: HistoryQuery,
): Promise<Page<InspectionSummary>> {
  const rows = await tx
    .select({ localDate: inspections.localDate, startedAt: inspections.startedAt, id: inspections.id })
    .from(inspections)
    .where(
      and(
        hasMinimumRole(user, 'manager') ? undefined : eq(inspections.reporterId, user.id),
        search ? await buildNameCondition(tx, search) : undefined,
        listingId ? eq(inspections.listingId, listingId) : undefined,
        reporterId ? eq(inspections.reporterId, reporterId) : undefined,
        status ? and(eq(inspections.status, status), isNull(inspections.discardedAt)) : undefined,
        fromDate ? gte(inspections.localDate, fromDate) : undefined,
        toDate ? lte(inspections.localDate, toDate) : undefined,
        cursor ? buildCursorCondition(cursor) : undefined,
      ),
    )
    .orderBy(desc(inspections.localDate), desc(inspections.startedAt), desc(inspections.id))
    .limit(limit + 1);
  return loadSummaryPage(
    tx,
    createPage(rows, limit, ({ localDate, startedAt, id }) => [localDate, startedAt, id]),
  );
}
