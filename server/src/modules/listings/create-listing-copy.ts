import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { buildIdCondition, getOnlyRow } from '../../db/query-helpers.ts';
import { copyJobs, listings, referenceShots, rooms, users, type SnapshotRoom } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { copyPhotos, type ListingScope } from '../media/photo-storage.ts';
import { getListingScope, insertListing } from './listing-records.ts';
import { insertFirstSnapshot, readSnapshotRooms } from './snapshots.ts';

async function copyRoom(
  context: TransactionContext,
  scope: ListingScope,
  { name, type, shots }: SnapshotRoom,
  sortOrder: number,
): Promise<void> {
  const { tx } = context;
  const roomId = randomUUID();
  await tx.insert(rooms).values({ ...scope, id: roomId, name, type, sortOrder });
  if (shots.length === 0) return;

  const shotIds = shots.map(({ id }) => id);
  const shotRecords = await tx.select().from(referenceShots).where(buildIdCondition(referenceShots.id, shotIds));
  const shotCopies = shotRecords.map((shotRecord) => {
    // The snapshot has these as they were when the copy was requested.
    const { caption, ignoreRegions } = getOnlyRow(shots.filter(({ id }) => id === shotRecord.id));
    return { ...shotRecord, ...scope, id: randomUUID(), roomId, caption, ignoreRegions, deletedAt: null };
  });
  await tx.insert(referenceShots).values(await copyPhotos(context, scope, shotCopies));
}

/** Returns the id of the new listing, or undefined if `name` is taken. */
export async function createListingCopy(
  context: TransactionContext,
  copyJobId: string,
  name: string,
): Promise<string | undefined> {
  const { tx } = context;
  const { source, creator, snapshotId } = getOnlyRow(
    await tx
      .select({ source: listings, creator: users, snapshotId: copyJobs.snapshotId })
      .from(copyJobs)
      .innerJoin(listings, eq(listings.id, copyJobs.listingId))
      .innerJoin(users, eq(users.id, copyJobs.createdBy))
      .where(eq(copyJobs.id, copyJobId)),
  );

  // addressNote is not copied: it describes the source unit, and may hold its door code.
  const values = { name, addressNote: null, timezone: source.timezone, copiedFromId: source.id };
  const listing = await insertListing(context, creator, values);
  if (!listing) return undefined;

  const sourceRooms = await readSnapshotRooms(tx, snapshotId);
  for (const [sortOrder, room] of sourceRooms.entries()) {
    await copyRoom(context, getListingScope(listing), room, sortOrder);
  }
  await insertFirstSnapshot(context, listing);
  return listing.id;
}
