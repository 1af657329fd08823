import { and, eq } from 'drizzle-orm';
import { getClockOffsetMs } from '../../clock.ts';
import { referenceShots, rooms, type SnapshotShot } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { storePhoto } from '../media/photo-storage.ts';
import { MAX_SHOTS_PER_ROOM } from './limits.ts';
import { getListingScope, lockListing } from './listing-records.ts';
import type { ShotParams, ShotUpload } from './schemas.ts';
import type { ShotRecord } from './shot-records.ts';
import { publishSnapshot } from './snapshots.ts';

/** `roomShots` includes deleted shots, so a queued replacement finds its position after its target was replaced. */
function getSortOrder(roomShots: ShotRecord[], replacesShotId: string | undefined): number {
  const replacedShot = roomShots.find(({ id }) => id === replacesShotId);
  return replacedShot?.sortOrder ?? Math.max(-1, ...roomShots.map(({ sortOrder }) => sortOrder)) + 1;
}

/** Idempotent on shotId. A shot queued before its room or listing was deleted is still stored and acknowledged. */
export async function uploadReferenceShot(
  context: RequestContext,
  input: ShotParams & ShotUpload,
): Promise<SnapshotShot> {
  const { tx, user, clock } = context;
  const { listingId, roomId, shotId } = input;
  const listing = await lockListing(tx, listingId);
  const [room] = await tx
    .select()
    .from(rooms)
    .where(and(eq(rooms.listingId, listingId), eq(rooms.id, roomId)));
  if (!room) throw new NotFoundError('roomId', roomId);

  const roomShots = await tx
    .select()
    .from(referenceShots)
    .where(and(eq(referenceShots.listingId, listingId), eq(referenceShots.roomId, roomId)));
  const existingShot = roomShots.find(({ id }) => id === shotId);
  if (existingShot) return existingShot;

  const uploadedAt = clock.now();
  const sortOrder = getSortOrder(roomShots, input.replacesShotId);
  const currentShots = roomShots.filter(({ deletedAt }) => deletedAt === null);
  const replacedShot = currentShots.find((shot) => shot.sortOrder === sortOrder);
  if (replacedShot) {
    await tx.update(referenceShots).set({ deletedAt: uploadedAt }).where(eq(referenceShots.id, replacedShot.id));
  } else if (currentShots.length >= MAX_SHOTS_PER_ROOM) {
    throw new ConflictError('shot_limit_reached', `roomId=${roomId} has the maximum of ${MAX_SHOTS_PER_ROOM} shots`);
  }

  const scope = getListingScope(listing);
  const storedPhoto = await storePhoto(context, scope, input.photo);
  const [shot] = await tx
    .insert(referenceShots)
    .values({
      ...scope,
      ...storedPhoto,
      id: shotId,
      roomId,
      caption: input.caption,
      sortOrder,
      capturedBy: user.id,
      capturedAt: input.capturedAt,
      uploadedAt,
      clockOffsetMs: getClockOffsetMs(clock, input.deviceTime),
      deletedAt: room.deletedAt,
    })
    .onConflictDoNothing()
    .returning();
  if (!shot) throw new ConflictError('id_conflict', `shotId=${shotId} belongs to another room`);

  await publishSnapshot(context, listing);
  return shot;
}
