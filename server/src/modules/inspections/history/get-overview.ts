import { and, between, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { dailyInspectionCounts, inspections, listings, retakeRequests, rooms } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import type { Overview, OverviewQuery } from './schemas.ts';

const MOST_FLAGGED_ROOM_COUNT = 5;

const isSubmitted = isNotNull(inspections.submittedAt);
const wasFlagged = sql`${inspections.everFlaggedRoomIds} <> '{}'`;

function countInspectionsPerDay(tx: Transaction, { fromDate, toDate }: OverviewQuery): Promise<Overview['days']> {
  const date = sql<string>`day::date`;
  const { localDate, submittedCount, flaggedCount } = dailyInspectionCounts;
  return tx
    .select({
      date,
      inspectionCount: sql<number>`coalesce(${submittedCount}, 0)`,
      firstTimePassCount: sql<number>`coalesce(${submittedCount} - ${flaggedCount}, 0)`,
    })
    .from(sql`generate_series(${fromDate}::timestamp, ${toDate}::timestamp, '1 day') as day`)
    .leftJoin(dailyInspectionCounts, eq(localDate, date))
    .orderBy(date);
}

function listMostFlaggedRooms(tx: Transaction, query: OverviewQuery): Promise<Overview['mostFlaggedRooms']> {
  const flags = tx
    .select({ roomId: sql<string>`unnest(${inspections.everFlaggedRoomIds})`.as('flagged_room_id') })
    .from(inspections)
    .where(and(between(inspections.localDate, query.fromDate, query.toDate), isSubmitted, wasFlagged))
    .as('flags');
  const topRooms = tx
    .select({ roomId: flags.roomId, flaggedCount: count().as('flagged_count') })
    .from(flags)
    .groupBy(sql`${flags.roomId}`)
    .orderBy(desc(count()), sql`${flags.roomId}`)
    .limit(MOST_FLAGGED_ROOM_COUNT)
    .as('top_rooms');

  return tx
    .select({ roomId: rooms.id, roomName: rooms.name, listingName: listings.name, flaggedCount: topRooms.flaggedCount })
    .from(topRooms)
    .innerJoin(rooms, eq(rooms.id, topRooms.roomId))
    .innerJoin(listings, eq(listings.id, rooms.listingId))
    .orderBy(desc(topRooms.flaggedCount), listings.name);
}

export async function getOverview({ tx }: RequestContext, query: OverviewQuery): Promise<Overview> {
  return {
    days: await countInspectionsPerDay(tx, query),
    openRetakeCount: await tx.$count(retakeRequests, eq(retakeRequests.status, 'open')),
    mostFlaggedRooms: await listMostFlaggedRooms(tx, query),
  };
}
