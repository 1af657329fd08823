import { useApiQuery, type Schemas } from '@/lib/api';
import type { QueryState } from '@/lib/ui/query-fallback';
import { useRefetchOnFocus } from '@/lib/ui/use-refetch-on-focus';
import { useStoredListing, useStoreOpenedListing, type StoredListing } from '@/lib/upload-queue';

import { usePollInterval } from './use-poll-interval';

interface ListingQuery extends QueryState {
  /** The server's listing or, until that has loaded, the copy stored on this phone. */
  data: Schemas['Listing'] | StoredListing | undefined;
  serverListing: Schemas['Listing'] | undefined;
}

export function useListing(listingId: string): ListingQuery {
  const {
    data: serverListing,
    error,
    refetch,
  } = useApiQuery('getListing', { path: { listingId } }, { refetchInterval: usePollInterval() });
  const storedListing = useStoredListing(listingId);
  useStoreOpenedListing(serverListing);
  useRefetchOnFocus({ refetch });

  return { data: serverListing ?? storedListing, serverListing, error, refetch };
}
