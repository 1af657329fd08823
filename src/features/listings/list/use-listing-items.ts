import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiPages, useApiQuery, type Schemas } from '@/lib/api';
import { matchesSearch } from '@/lib/ui/matches-search';
import { useStoredListings, type StoredListing } from '@/lib/upload-queue';

export type ListingItem = Schemas['ListingSummary'] | StoredListing;

interface ListingItems {
  items: ListingItem[];
  /** Whether `items` are the listings stored on this phone, because the server's could not be loaded. */
  isStored: boolean;
  query: ReturnType<typeof useApiPages<'listListings'>>;
  totalCounts: Schemas['ListingCounts'] | undefined;
  searchCounts: Schemas['ListingCounts'] | undefined;
  refetch: () => Promise<unknown>;
}

const POLL_INTERVAL_MS = 20_000;

/** Unlike `isError`, this stays true while a refetch is in flight. */
function hasOnlyFailed(query: { errorUpdateCount: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdateCount > 0 && query.dataUpdatedAt === 0;
}

export function useListingItems(
  search: string | undefined,
  turnoverStatus: Schemas['TurnoverStatus'] | undefined,
): ListingItems {
  const refetchInterval = useIsFocused() && POLL_INTERVAL_MS;
  const query = useApiPages('listListings', { query: { search, turnoverStatus } }, { refetchInterval });
  const totalCountsQuery = useApiQuery('countListings', { query: {} }, { refetchInterval });
  const searchCountsQuery = useApiQuery(
    'countListings',
    { query: { search } },
    { refetchInterval, placeholderData: keepPreviousData },
  );
  const storedListings = useStoredListings();

  // Stored listings have no turnover status, so they cannot answer a status filter.
  const isUnavailable = query.dataUpdatedAt === 0 && (hasOnlyFailed(query) || hasOnlyFailed(totalCountsQuery));
  const isStored = isUnavailable && storedListings.length > 0 && turnoverStatus === undefined;

  return {
    items: isStored ? storedListings.filter(({ name }) => matchesSearch(name, search ?? '')) : query.items,
    isStored,
    query,
    totalCounts: totalCountsQuery.data,
    searchCounts: searchCountsQuery.data,
    refetch: () =>
      Promise.all([query, totalCountsQuery, searchCountsQuery].map(({ refetch }) => refetch({ cancelRefetch: false }))),
  };
}
