import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { referenceShots, type SnapshotShot } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { lockActiveListing } from './listing-records.ts';
import type { ShotParams, ShotUpdate } from './schemas.ts';
import { buildCurrentShotCondition, type ShotRecord } from './shot-records.ts';
import { publishSnapshot } from './snapshots.ts';

async function getCurrentShot(tx: Transaction, { listingId, roomId, shotId }: ShotParams): Promise<ShotRecord> {
  const [shot] = await tx
    .select()
    .from(referenceShots)
    .where(and(buildCurrentShotCondition(listingId), eq(referenceShots.roomId, roomId), eq(referenceShots.id, shotId)));
  if (!shot) throw new NotFoundError('shotId', shotId);
  return shot;
}

export async function updateReferenceShot(
  context: RequestContext,
  input: ShotParams & ShotUpdate,
): Promise<SnapshotShot> {
  const { tx } = context;
  const listing = await lockActiveListing(tx, input.listingId);
  const shot = await getCurrentShot(tx, input);

  const { caption = shot.caption, ignoreRegions = shot.ignoreRegions } = input;
  await tx.update(referenceShots).set({ caption, ignoreRegions }).where(eq(referenceShots.id, shot.id));
  await publishSnapshot(context, listing);
  return { ...shot, caption, ignoreRegions };
}

export async function deleteReferenceShot(context: RequestContext, params: ShotParams): Promise<void> {
  const { tx, clock } = context;
  const listing = await lockActiveListing(tx, params.listingId);
  const shot = await getCurrentShot(tx, params);

  await tx.update(referenceShots).set({ deletedAt: clock.now() }).where(eq(referenceShots.id, shot.id));
  await publishSnapshot(context, listing);
}
