import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AuthenticatedUser, Transaction } from '../../db/database.ts';
import { listings } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { grantListingAccess } from '../accounts/listing-access.ts';
import type { ListingScope } from '../media/photo-storage.ts';

export type ListingRecord = Omit<typeof listings.$inferSelect, 'searchText'>;
type ListingValues = Pick<ListingRecord, 'name' | 'addressNote' | 'timezone' | 'copiedFromId'>;

export function getListingScope(listing: ListingRecord): ListingScope {
  return { orgId: listing.orgId, listingId: listing.id };
}

/** Serializes the edits of one listing. The lock does not block inserting inspections, which only read its key. */
export async function lockListing(tx: Transaction, listingId: string): Promise<ListingRecord> {
  const [listing] = await tx.select().from(listings).where(eq(listings.id, listingId)).for('no key update');
  if (!listing) throw new NotFoundError('listingId', listingId);
  return listing;
}

export async function lockActiveListing(tx: Transaction, listingId: string): Promise<ListingRecord> {
  const listing = await lockListing(tx, listingId);
  if (listing.deletedAt) throw new ConflictError('listing_deleted', `listingId=${listingId} is deleted`);
  return listing;
}

/**
 * Returns undefined if the name is taken. The caller must insert the snapshot with id `currentSnapshotId` in the same
 * transaction.
 */
export async function insertListing(
  { tx, clock }: TransactionContext,
  creator: AuthenticatedUser,
  values: ListingValues,
): Promise<ListingRecord | undefined> {
  // The id is generated here because a scoped Manager cannot read the row back until the access row exists.
  const listing: ListingRecord = {
    ...values,
    id: randomUUID(),
    orgId: creator.orgId,
    currentSnapshotId: randomUUID(),
    createdBy: creator.id,
    createdAt: clock.now(),
    deletedAt: null,
  };
  const { rowCount } = await tx.insert(listings).values(listing).onConflictDoNothing();
  if (rowCount === 0) return undefined;

  if (!creator.scopeAll) await grantListingAccess(tx, { ...getListingScope(listing), userId: creator.id });
  return listing;
}
