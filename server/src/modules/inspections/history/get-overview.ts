import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { and, between, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { inspections, listings, retakeRequests, rooms } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import type { Overview, OverviewQuery } from './schemas.ts';

const MOST_FLAGGED_ROOM_COUNT = 5;

const wasFlagged = sql`${inspections.everFlaggedRoomIds} <> '{}'`;

function buildRangeCondition({ fromDate, toDate }: OverviewQuery): SQL | undefined {
  return and(between(inspections.localDate, fromDate, toDate), isNotNull(inspections.submittedAt));
}

async function countByDate(tx: Transaction, condition: SQL | undefined): Promise<Map<string, number>> {
  const rows = await tx
    .select({ date: inspections.localDate, inspectionCount: count() })
    .from(inspections)
    .where(condition)
    .groupBy(inspections.localDate);
  return new Map(rows.map(({ date, inspectionCount }) => [date, inspectionCount]));
}

async function countInspectionsPerDay(tx: Transaction, query: OverviewQuery): Promise<Overview['days']> {
  const inspectionCounts = await countByDate(tx, buildRangeCondition(query));
  const flaggedCounts = await countByDate(tx, and(buildRangeCondition(query), wasFlagged));

  return eachDayOfInterval({ start: parseISO(query.fromDate), end: parseISO(query.toDate) }).map((day) => {
    const date = lightFormat(day, 'yyyy-MM-dd');
    const inspectionCount = inspectionCounts.get(date) ?? 0;
    return { date, inspectionCount, firstTimePassCount: inspectionCount - (flaggedCounts.get(date) ?? 0) };
  });
}

function listMostFlaggedRooms(tx: Transaction, query: OverviewQuery): Promise<Overview['mostFlaggedRooms']> {
  const flags = tx
    .select({ roomId: sql<string>`unnest(${inspections.everFlaggedRoomIds})`.as('flagged_room_id') })
    .from(inspections)
    .where(and(buildRangeCondition(query), wasFlagged))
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
