import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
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
import { buildTurnoverQuery } from './turnover-status.ts';

const sortKeySchema = z.tuple([listingNameSchema, idSchema]);

function buildMatchCondition({ search }: ListingSearch): SQL {
  const isActive = isNull(listings.deletedAt);
  return search ? sql`${isActive} and ${buildSearchCondition(listings.searchText, search)}` : isActive;
}

function buildCursorCondition(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${listings.name}, ${listings.id}) > (${name}, ${id})`;
}

async function buildMatchingTurnoverQuery({ tx, clock }: RequestContext, query: ListingSearch): Promise<SQL> {
  const rows = await tx.selectDistinct({ timezone: listings.timezone }).from(listings);
  const timezones = rows.map(({ timezone }) => timezone);
  return buildTurnoverQuery(buildMatchCondition(query), timezones, clock.now());
}

export async function listListings(context: RequestContext, query: ListingQuery): Promise<Page<ListingSummary>> {
  const { tx, clock } = context;
  const conditions = [buildMatchCondition(query)];
  if (query.cursor) conditions.push(buildCursorCondition(query.cursor));
  if (query.turnoverStatus) {
    const turnovers = await buildMatchingTurnoverQuery(context, query);
    conditions.push(
      sql`${listings.id} in (select "listingId" from (${turnovers}) as turnovers where "turnoverStatus" = ${query.turnoverStatus})`,
    );
  }

  const { id, status, startedAt, submittedAt } = inspections;
  const last = tx
    .select({ id, status, startedAt, submittedAt })
    .from(inspections)
    .where(and(eq(inspections.listingId, listings.id), isNull(inspections.discardedAt)))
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
    })
    .from(listings)
    .innerJoin(referenceSnapshots, eq(referenceSnapshots.id, listings.currentSnapshotId))
    .leftJoinLateral(last, sql`true`)
    .where(and(...conditions))
    .orderBy(listings.name, listings.id)
    .limit(query.limit + 1);

  const { rows: turnovers } = await tx.execute<{
    listingId: string;
    turnoverStatus: TurnoverStatus;
    flaggedRoomCount: number;
  }>(
    buildTurnoverQuery(
      buildIdCondition(
        listings.id,
        rows.map((row) => row.id),
      ),
      rows.map((row) => row.timezone),
      clock.now(),
    ),
  );
  const summaries = rows.map(({ rooms, ...listing }) => {
    const turnover = turnovers.find(({ listingId }) => listingId === listing.id);
    return {
      ...listing,
      coverPhoto: getCoverPhoto(rooms),
      roomCount: rooms.length,
      isReferenceSetComplete: isReferenceSetComplete(rooms),
      turnoverStatus: turnover?.turnoverStatus ?? null,
      flaggedRoomCount: turnover?.flaggedRoomCount ?? 0,
    };
  });
  return createPage(summaries, query.limit, (listing) => [listing.name, listing.id]);
}

export async function countListings(context: RequestContext, query: ListingSearch): Promise<ListingCounts> {
  const turnovers = await buildMatchingTurnoverQuery(context, query);
  const rows = await context.tx
    .select({ turnoverStatus: sql<TurnoverStatus>`"turnoverStatus"`, listingCount: count() })
    .from(sql`(${turnovers}) as turnovers`)
    .groupBy(({ turnoverStatus }) => turnoverStatus);

  const all = await context.tx.$count(listings, buildMatchCondition(query));
  const counts = { all, retake: 0, needs_review: 0, in_progress: 0, ready: 0 };
  for (const { turnoverStatus, listingCount } of rows) counts[turnoverStatus] = listingCount;
  return counts;
}
