import { randomUUID } from 'node:crypto';
import { and, eq, max } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { referenceShots, rooms, type SnapshotRoom } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { MAX_ROOMS_PER_LISTING } from './limits.ts';
import { getListingScope, lockActiveListing, type ListingRecord } from './listing-records.ts';
import type { ListingParams, RoomInput, RoomOrder, RoomParams } from './schemas.ts';
import { buildCurrentShotCondition } from './shot-records.ts';
import { publishSnapshot, readSnapshotRooms } from './snapshots.ts';

async function getCurrentRoom(tx: Transaction, listing: ListingRecord, roomId: string): Promise<SnapshotRoom> {
  const currentRooms = await readSnapshotRooms(tx, listing.currentSnapshotId);
  const room = currentRooms.find(({ id }) => id === roomId);
  if (!room) throw new NotFoundError('roomId', roomId);
  return room;
}

export async function createRoom(
  context: RequestContext,
  { listingId, name, type }: ListingParams & RoomInput,
): Promise<SnapshotRoom> {
  const { tx } = context;
  const listing = await lockActiveListing(tx, listingId);
  const currentRooms = await readSnapshotRooms(tx, listing.currentSnapshotId);
  if (currentRooms.length >= MAX_ROOMS_PER_LISTING) {
    throw new ConflictError(
      'room_limit_reached',
      `listingId=${listingId} has the maximum of ${MAX_ROOMS_PER_LISTING} rooms`,
    );
  }

  const { lastSortOrder } = getOnlyRow(
    await tx
      .select({ lastSortOrder: max(rooms.sortOrder) })
      .from(rooms)
      .where(eq(rooms.listingId, listingId)),
  );
  const id = randomUUID();
  await tx.insert(rooms).values({ ...getListingScope(listing), id, name, type, sortOrder: (lastSortOrder ?? -1) + 1 });
  await publishSnapshot(context, listing);
  return { id, name, type, shots: [] };
}

export async function updateRoom(
  context: RequestContext,
  { listingId, roomId, name, type }: RoomParams & RoomInput,
): Promise<SnapshotRoom> {
  const { tx } = context;
  const listing = await lockActiveListing(tx, listingId);
  const room = await getCurrentRoom(tx, listing, roomId);

  await tx.update(rooms).set({ name, type }).where(eq(rooms.id, room.id));
  await publishSnapshot(context, listing);
  return { ...room, name, type };
}

export async function deleteRoom(context: RequestContext, { listingId, roomId }: RoomParams): Promise<void> {
  const { tx, clock } = context;
  const listing = await lockActiveListing(tx, listingId);
  const room = await getCurrentRoom(tx, listing, roomId);

  const deletedAt = clock.now();
  await tx.update(rooms).set({ deletedAt }).where(eq(rooms.id, room.id));
  await tx
    .update(referenceShots)
    .set({ deletedAt })
    .where(and(buildCurrentShotCondition(listingId), eq(referenceShots.roomId, room.id)));
  await publishSnapshot(context, listing);
}

export async function reorderRooms(
  context: RequestContext,
  { listingId, roomIds }: ListingParams & RoomOrder,
): Promise<void> {
  const { tx } = context;
  const listing = await lockActiveListing(tx, listingId);
  const currentRooms = await readSnapshotRooms(tx, listing.currentSnapshotId);
  if (roomIds.length !== currentRooms.length || currentRooms.some(({ id }) => !roomIds.includes(id))) {
    throw new ConflictError('room_order_outdated', `roomIds must name each room of listingId=${listingId} once`);
  }

  for (const [sortOrder, roomId] of roomIds.entries()) {
    await tx.update(rooms).set({ sortOrder }).where(eq(rooms.id, roomId));
  }
  await publishSnapshot(context, listing);
}
