import { eq } from 'drizzle-orm';
import { isUniqueViolation } from '../../db/query-helpers.ts';
import { listings } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { getListing } from './get-listing.ts';
import { createNameTakenError } from './listing-names.ts';
import { insertListing, lockActiveListing } from './listing-records.ts';
import type { Listing, ListingInput, ListingParams } from './schemas.ts';
import { insertFirstSnapshot } from './snapshots.ts';

export async function createListing(
  context: RequestContext,
  { name, addressNote, timezone }: ListingInput,
): Promise<Listing> {
  const values = { name, addressNote: addressNote || null, timezone, copiedFromId: null };
  const listing = await insertListing(context, context.user, values);
  if (!listing) throw createNameTakenError([name]);

  await insertFirstSnapshot(context, listing);
  return getListing(context, listing.id);
}

export async function updateListing(
  context: RequestContext,
  { listingId, name, addressNote, timezone }: ListingParams & ListingInput,
): Promise<Listing> {
  await lockActiveListing(context.tx, listingId);
  try {
    await context.tx
      .update(listings)
      .set({ name, addressNote: addressNote || null, timezone })
      .where(eq(listings.id, listingId));
  } catch (error) {
    throw isUniqueViolation(error, 'listings_name_key') ? createNameTakenError([name]) : error;
  }
  return getListing(context, listingId);
}
