import { eq } from 'drizzle-orm';
import { listings } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { lockListing } from './listing-records.ts';

/** Idempotent. The listing's rooms, photos and inspections remain, and its name becomes available. */
export async function softDeleteListing({ tx, clock }: RequestContext, listingId: string): Promise<void> {
  const listing = await lockListing(tx, listingId);
  if (listing.deletedAt) return;

  await tx.update(listings).set({ deletedAt: clock.now() }).where(eq(listings.id, listingId));
}
