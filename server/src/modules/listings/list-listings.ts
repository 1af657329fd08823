import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { buildIdCondition, buildSearchCondition } from '../../db/query-helpers.ts';
import { inspections, listings, referenceSnapshots } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { getCoverPhoto, isReferenceSetComplete } from './reference-set.ts';
import {
  listingNameSchema,
  type ListingCounts,
  type ListingQuery,
  type ListingSearch,
  type ListingSummary,
  type TurnoverStatus,
} from './schemas.ts';
import { buildTurnoverStatus, flaggedRoomCount, isUndiscardedInspectionOfListing } from './turnover-status.ts';

const sortKeySchema = z.tuple([listingNameSchema, idSchema]);

function buildMatchCondition({ search }: ListingSearch): SQL {
  const isActive = isNull(listings.deletedAt);
  return search ? sql`${isActive} and ${buildSearchCondition(listings.searchText, search)}` : isActive;
}

function buildCursorCondition(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${listings.name}, ${listings.id}) > (${name}, ${id})`;
}

async function loadSummaries(
  tx: Transaction,
  listingIds: string[],
  turnoverStatus: SQL<TurnoverStatus | null>,
): Promise<ListingSummary[]> {
  const { id, status, startedAt, submittedAt } = inspections;
  const last = tx
    .select({ id, status, startedAt, submittedAt })
    .from(inspections)
    .where(isUndiscardedInspectionOfListing)
    .orderBy(desc(inspections.localDate), desc(inspections.startedAt))
    .limit(1)
    .as('last_inspection');
  const rows = await tx
    .select({
      id: listings.id,
      name: listings.name,
      timezone: listings.timezone,
      rooms: referenceSnapshots.rooms,
      lastInspection: { id: last.id, status: last.status, startedAt: last.startedAt, submittedAt: last.submittedAt },
      turnoverStatus,
      flaggedRoomCount,
    })
    .from(listings)
    .innerJoin(referenceSnapshots, eq(referenceSnapshots.id, listings.currentSnapshotId))
    .leftJoinLateral(last, sql`true`)
    .where(buildIdCondition(listings.id, listingIds))
    .orderBy(listings.name, listings.id);

  return rows.map(({ rooms, ...listing }) => ({
    ...listing,
    coverPhoto: getCoverPhoto(rooms),
    roomCount: rooms.length,
    isReferenceSetComplete: isReferenceSetComplete(rooms),
  }));
}

export async function listListings(context: RequestContext, query: ListingQuery): Promise<Page<ListingSummary>> {
  const turnoverStatus = await buildTurnoverStatus(context);
  const conditions = [buildMatchCondition(query)];
  if (query.cursor) conditions.push(buildCursorCondition(query.cursor));
  if (query.turnoverStatus) conditions.push(eq(turnoverStatus, query.turnoverStatus));

  // The page is selected first so that the joins run for its rows only, not for every row that matches.
  const rows = await context.tx
    .select({ id: listings.id })
    .from(listings)
    .where(and(...conditions))
    .orderBy(listings.name, listings.id)
    .limit(query.limit + 1);
  const listingIds = rows.map(({ id }) => id);

  const summaries = await loadSummaries(context.tx, listingIds, turnoverStatus);
  return createPage(summaries, query.limit, ({ name, id }) => [name, id]);
}

export async function countListings(context: RequestContext, query: ListingSearch): Promise<ListingCounts> {
  const turnoverStatus = await buildTurnoverStatus(context);
  const rows = await context.tx
    .select({ status: turnoverStatus.as('turnover_status'), listingCount: count() })
    .from(listings)
    .where(buildMatchCondition(query))
    .groupBy(({ status }) => status);

  const counts = { all: 0, retake: 0, needs_review: 0, in_progress: 0, ready: 0 };
  for (const { status, listingCount } of rows) {
    counts.all += listingCount;
    if (status) counts[status] = listingCount;
  }
  return counts;
}
