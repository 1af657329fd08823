import { eq } from 'drizzle-orm';
import { transformBox } from '../../comparison/geometry.ts';
import { referenceShots } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { getListingScope, lockActiveListing } from './listing-records.ts';
import { getPromotionTarget, type Promotion } from './shot-records.ts';
import { publishSnapshot } from './snapshots.ts';

/** Each photo becomes a new shot with the old one's caption, position and ignore regions, and no additional reference. */
export async function replaceReferenceShots(context: RequestContext, { listingId, photos }: Promotion): Promise<void> {
  const { tx, clock } = context;
  const listing = await lockActiveListing(tx, listingId);
  const now = clock.now();

  for (const { referenceShotId, mediaKey, width, height, transform, capturedBy, capturedAt } of photos) {
    const shot = await getPromotionTarget(tx, listingId, referenceShotId);
    await tx.update(referenceShots).set({ deletedAt: now }).where(eq(referenceShots.id, shot.id));
    await tx.insert(referenceShots).values({
      ...getListingScope(listing),
      roomId: shot.roomId,
      caption: shot.caption,
      sortOrder: shot.sortOrder,
      ignoreRegions: shot.ignoreRegions.map((box) => transformBox(box, transform)).filter((box) => box !== null),
      mediaKey,
      width,
      height,
      capturedBy,
      capturedAt,
      uploadedAt: now,
    });
  }
  await publishSnapshot(context, listing);
}
