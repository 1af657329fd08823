import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { buildIdCondition, buildSearchCondition } from '../../db/query-helpers.ts';
import { inspections, listings, referenceSnapshots } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { buildCursorCondition, createPage, nameSortKeySchema, type Page } from '../../http/pagination.ts';
import { getCoverPhoto, isReferenceSetComplete } from './reference-set.ts';
import type { ListingCounts, ListingQuery, ListingSearch, ListingSummary, TurnoverStatus } from './schemas.ts';
import { buildFlaggedRoomCount, buildTurnoverStatus, isUndiscardedInspectionOfListing } from './turnover-status.ts';

function buildMatchCondition({ search }: ListingSearch): SQL {
  const isActive = isNull(listings.deletedAt);
  return search ? sql`${isActive} and ${buildSearchCondition(listings.searchText, search)}` : isActive;
}

async function loadSummaries(
  { tx, user }: RequestContext,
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
      flaggedRoomCount: buildFlaggedRoomCount(user),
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
  const condition = and(
    buildMatchCondition(query),
    buildCursorCondition(query.cursor, { columns: [listings.name, listings.id], sortKeySchema: nameSortKeySchema }),
    query.turnoverStatus ? eq(turnoverStatus, query.turnoverStatus) : undefined,
  );

  // The page is selected first so that the joins run for its rows only, not for every row that matches.
  const rows = await context.tx
    .select({ id: listings.id })
    .from(listings)
    .where(condition)
    .orderBy(listings.name, listings.id)
    .limit(query.limit + 1);
  const listingIds = rows.map(({ id }) => id);

  const pageStatus = query.turnoverStatus ? sql<TurnoverStatus>`${query.turnoverStatus}::text` : turnoverStatus;
  const summaries = await loadSummaries(context, listingIds, pageStatus);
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
