import { useApiQuery, type Schemas } from '@/lib/api';
import type { QueryState } from '@/lib/ui/query-fallback';
import { useStoredListing, useStoreOpenedListing, type StoredListing } from '@/lib/upload-queue';

interface ListingQuery extends QueryState {
  /** The server's listing or, until that has loaded, the copy stored on this phone. */
  data: Schemas['Listing'] | StoredListing | undefined;
  serverListing: Schemas['Listing'] | undefined;
}

export function useListing(listingId: string): ListingQuery {
  const { data: serverListing, error, refetch } = useApiQuery('getListing', { path: { listingId } });
  const storedListing = useStoredListing(listingId);
  useStoreOpenedListing(serverListing);

  return { data: serverListing ?? storedListing, serverListing, error, refetch };
}
