import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { listings, referenceShots, referenceSnapshots, rooms, type SnapshotRoom } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { getListingScope, type ListingRecord } from './listing-records.ts';
import { buildCurrentShotCondition } from './shot-records.ts';

export async function readSnapshotRooms(tx: Transaction, snapshotId: string): Promise<SnapshotRoom[]> {
  return getOnlyRow(await tx.select().from(referenceSnapshots).where(eq(referenceSnapshots.id, snapshotId))).rooms;
}

async function buildSnapshotRooms(tx: Transaction, listingId: string): Promise<SnapshotRoom[]> {
  const roomRows = await tx
    .select({ id: rooms.id, name: rooms.name, type: rooms.type })
    .from(rooms)
    .where(and(eq(rooms.listingId, listingId), isNull(rooms.deletedAt)))
    .orderBy(rooms.sortOrder);
  const { roomId, id, caption, mediaKey, width, height, ignoreRegions } = referenceShots;
  const shotRows = await tx
    .select({ roomId, shot: { id, caption, mediaKey, width, height, ignoreRegions } })
    .from(referenceShots)
    .where(buildCurrentShotCondition(listingId))
    .orderBy(referenceShots.sortOrder);

  return roomRows.map((room) => ({
    ...room,
    shots: shotRows.filter((row) => row.roomId === room.id).map((row) => row.shot),
  }));
}

/** Completes `insertListing`, after the listing's rooms and shots have been inserted. */
export async function insertFirstSnapshot({ tx }: TransactionContext, listing: ListingRecord): Promise<void> {
  await tx.insert(referenceSnapshots).values({
    ...getListingScope(listing),
    id: listing.currentSnapshotId,
    rooms: await buildSnapshotRooms(tx, listing.id),
    createdAt: listing.createdAt,
  });
}

/** Ends every edit of the rooms or shots of a locked listing. An edit that changed nothing outdates no inspection. */
export async function publishSnapshot({ tx, clock }: TransactionContext, listing: ListingRecord): Promise<void> {
  const snapshotRooms = await buildSnapshotRooms(tx, listing.id);
  if (isDeepStrictEqual(snapshotRooms, await readSnapshotRooms(tx, listing.currentSnapshotId))) return;

  const id = randomUUID();
  await tx
    .insert(referenceSnapshots)
    .values({ ...getListingScope(listing), id, rooms: snapshotRooms, createdAt: clock.now() });
  await tx.update(listings).set({ currentSnapshotId: id }).where(eq(listings.id, listing.id));
}
