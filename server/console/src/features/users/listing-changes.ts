// A change is a listing whose isChosen differs from its saved value. The picker holds only changes, never the whole
// selection, because that can have thousands of listings.
import type { Schemas } from '../../api/types.ts';

type Listing = Schemas['UserListing'];

export function isListingChosen(changes: Listing[], savedListing: Listing): boolean {
  return (changes.find(({ id }) => id === savedListing.id) ?? savedListing).isChosen;
}

export function setListingsChosen(changes: Listing[], savedListings: Listing[], isChosen: boolean): Listing[] {
  const listingIds = new Set(savedListings.map(({ id }) => id));
  return [
    ...changes.filter(({ id }) => !listingIds.has(id)),
    ...savedListings.filter((listing) => listing.isChosen !== isChosen).map((listing) => ({ ...listing, isChosen })),
  ];
}

export function countChosenListings(changes: Listing[], savedCount: number): number {
  return changes.reduce((count, { isChosen }) => count + (isChosen ? 1 : -1), savedCount);
}

/** Returns, in their saved state, the listings that `changes` adds and that `savedListings` lacks. */
export function listUnsavedAdditions(changes: Listing[], savedListings: Listing[]): Listing[] {
  const listingIds = new Set(savedListings.map(({ id }) => id));
  return changes
    .filter(({ id, isChosen }) => isChosen && !listingIds.has(id))
    .map((change) => ({ ...change, isChosen: false }));
}
