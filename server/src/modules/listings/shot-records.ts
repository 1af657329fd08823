import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { referenceShots } from '../../db/schema/index.ts';
import { ConflictError } from '../../http/errors.ts';
import type { StoredPhoto } from '../media/schemas.ts';

export type ShotRecord = typeof referenceShots.$inferSelect;

/** A check photo that a Manager keeps as a reference of its shot. */
interface PromotedPhoto extends StoredPhoto {
  referenceShotId: string;
  /** Homography from the shot's reference to this photo. */
  transform: number[];
  capturedBy: string;
  capturedAt: Date;
}

export interface Promotion {
  listingId: string;
  photos: PromotedPhoto[];
}

/** Matches the shots of the listing that were neither deleted nor replaced. */
export function buildCurrentShotCondition(listingId: string): SQL | undefined {
  return and(eq(referenceShots.listingId, listingId), isNull(referenceShots.deletedAt));
}

export async function getPromotionTarget(tx: Transaction, listingId: string, shotId: string): Promise<ShotRecord> {
  const [shot] = await tx
    .select()
    .from(referenceShots)
    .where(and(buildCurrentShotCondition(listingId), eq(referenceShots.id, shotId)));
  if (!shot) throw new ConflictError('photo_not_eligible', `referenceShotId=${shotId} was deleted or replaced`);
  return shot;
}
