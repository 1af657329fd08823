import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { additionalReferences, referenceShots } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { MAX_ADDITIONAL_REFERENCES_PER_SHOT } from './limits.ts';
import { getListingScope, lockActiveListing } from './listing-records.ts';
import type { AdditionalReference } from './schemas.ts';
import { buildCurrentShotCondition, getPromotionTarget, type Promotion } from './shot-records.ts';

/** Omits those of a replaced or deleted shot, which apply only to the inspections that pinned that shot. */
export function listAdditionalReferences(tx: Transaction, listingId: string): Promise<AdditionalReference[]> {
  return tx
    .select(getTableColumns(additionalReferences))
    .from(additionalReferences)
    .innerJoin(referenceShots, eq(referenceShots.id, additionalReferences.referenceShotId))
    .where(
      and(
        eq(additionalReferences.listingId, listingId),
        isNull(additionalReferences.deletedAt),
        buildCurrentShotCondition(listingId),
      ),
    )
    .orderBy(additionalReferences.createdAt, additionalReferences.id);
}

/** Skips a photo that its shot already has as an additional reference. */
export async function addAdditionalReferences(
  { tx, user, clock }: RequestContext,
  { listingId, photos }: Promotion,
): Promise<void> {
  const listing = await lockActiveListing(tx, listingId);

  for (const { referenceShotId, mediaKey, width, height, transform } of photos) {
    const shot = await getPromotionTarget(tx, listingId, referenceShotId);
    const listingReferences = await listAdditionalReferences(tx, listingId);
    const shotReferences = listingReferences.filter((reference) => reference.referenceShotId === shot.id);
    if (shotReferences.some((reference) => reference.mediaKey === mediaKey)) continue;
    if (shotReferences.length >= MAX_ADDITIONAL_REFERENCES_PER_SHOT) {
      throw new ConflictError(
        'additional_reference_limit_reached',
        `referenceShotId=${shot.id} has the maximum of ${MAX_ADDITIONAL_REFERENCES_PER_SHOT} additional references`,
      );
    }

    await tx.insert(additionalReferences).values({
      ...getListingScope(listing),
      referenceShotId,
      mediaKey,
      width,
      height,
      transform,
      createdBy: user.id,
      createdAt: clock.now(),
    });
  }
}

export async function deleteAdditionalReference(
  { tx, clock }: RequestContext,
  { listingId, additionalReferenceId }: { listingId: string; additionalReferenceId: string },
): Promise<void> {
  const { rowCount } = await tx
    .update(additionalReferences)
    .set({ deletedAt: clock.now() })
    .where(
      and(
        eq(additionalReferences.listingId, listingId),
        eq(additionalReferences.id, additionalReferenceId),
        isNull(additionalReferences.deletedAt),
      ),
    );
  if (rowCount === 0) throw new NotFoundError('additionalReferenceId', additionalReferenceId);
}
