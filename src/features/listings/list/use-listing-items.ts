import { keepPreviousData } from '@tanstack/react-query';

import { useApiPages, useApiQuery, type Schemas } from '@/lib/api';
import { matchesSearch } from '@/lib/ui/matches-search';
import { useRefetchOnFocus } from '@/lib/ui/use-refetch-on-focus';
import { useStoredListings, type StoredListing } from '@/lib/upload-queue';

import { usePollInterval } from '../use-poll-interval';

export type ListingItem = Schemas['ListingSummary'] | StoredListing;

interface ListingItems {
  items: ListingItem[];
  /** Whether `items` are the listings stored on this phone, because the server's have not loaded. */
  isStored: boolean;
  /** Whether a request in flight can add to `items`. */
  isLoadingMore: boolean;
  query: ReturnType<typeof useApiPages<'listListings'>>;
  totalCounts: Schemas['ListingCounts'] | undefined;
  searchCounts: Schemas['ListingCounts'] | undefined;
  refetch: () => Promise<unknown>;
}

/** Unlike `isError`, this stays true while a refetch is in flight. */
function hasOnlyFailed(query: { errorUpdateCount: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdateCount > 0 && query.dataUpdatedAt === 0;
}

export function useListingItems(
  search: string | undefined,
  turnoverStatus: Schemas['TurnoverStatus'] | undefined,
): ListingItems {
  const refetchInterval = usePollInterval();
  const query = useApiPages('listListings', { query: { search, turnoverStatus } }, { refetchInterval });
  const totalCountsQuery = useApiQuery('countListings', { query: {} }, { refetchInterval });
  const searchCountsQuery = useApiQuery(
    'countListings',
    { query: { search } },
    { refetchInterval, placeholderData: keepPreviousData },
  );
  const storedListings = useStoredListings();
  useRefetchOnFocus(query);
  useRefetchOnFocus(totalCountsQuery);
  useRefetchOnFocus(searchCountsQuery);

  const storedMatches = storedListings.filter(({ name }) => matchesSearch(name, search ?? ''));
  const isUnavailable = query.dataUpdatedAt === 0 && (hasOnlyFailed(query) || hasOnlyFailed(totalCountsQuery));
  // On a stalled connection the request fails only at its timeout, so stored listings do not wait for the failure.
  const needsStoredListings = isUnavailable ? storedListings.length > 0 : query.isPending && storedMatches.length > 0;
  // Stored listings have no turnover status, so a status filter cannot apply to them.
  const isStored = needsStoredListings && turnoverStatus === undefined;

  return {
    items: isStored ? storedMatches : query.items,
    isStored,
    isLoadingMore: isStored ? !isUnavailable : query.isFetchingNextPage,
    query,
    totalCounts: totalCountsQuery.data,
    searchCounts: searchCountsQuery.data,
    refetch: () =>
      Promise.all([query, totalCountsQuery, searchCountsQuery].map(({ refetch }) => refetch({ cancelRefetch: false }))),
  };
}
