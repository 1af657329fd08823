import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList, SearchField } from '@/design';
import { useOpenRetakeCount } from '@/features/retakes/use-open-retake-count';
import { UnsentPhotosCallout } from '@/features/uploads/unsent-photos-callout';
import { useApiPages, useApiQuery, type Schemas } from '@/lib/api';
import { SubscriptionBanner } from '@/lib/subscription';
import { matchesSearch } from '@/lib/ui/matches-search';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { InspectionBadge } from '@/lib/ui/status-badges';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';
import { useLocalInspections, useStoredListings } from '@/lib/upload-queue';

import { ConnectionCallout } from '../connection-callout';
import { Greeting } from './greeting';
import { ListingRow, type ListingItem } from './listing-row';
import { NoListingsState } from './no-listings-state';
import { NoResultsState } from './no-results-state';
import { PendingWorkCard } from './pending-work-card';
import { TurnoverChips } from './turnover-chips';

interface ListingListProps {
  selectedListingId?: string;
  onSelect: (listingId: string) => void;
}

const POLL_INTERVAL_MS = 20_000;
const WAITING_ROW_PROPS = { badge: <InspectionBadge status="waiting_to_upload" />, hasChevron: false };

export function ListingList({ selectedListingId, onSelect }: ListingListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [turnoverStatus, setTurnoverStatus] = useState<Schemas['TurnoverStatus']>();
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const refetchInterval = useIsFocused() && POLL_INTERVAL_MS;

  const listingsQuery = useApiPages('listListings', { query: { search, turnoverStatus } }, { refetchInterval });
  const totalCountsQuery = useApiQuery('countListings', { query: {} }, { refetchInterval });
  const searchCountsQuery = useApiQuery('countListings', { query: { search } }, { placeholderData: keepPreviousData });
  const retakeCount = useOpenRetakeCount({ enabled: true });
  const storedListings = useStoredListings();
  const waitingListingIds = useLocalInspections()
    .filter(({ status }) => status === 'waiting_to_upload')
    .map(({ listing }) => listing.id);

  // errorUpdateCount, unlike error, is not reset while a refetch is in flight.
  const hasNeverLoaded = listingsQuery.errorUpdateCount > 0 && listingsQuery.dataUpdatedAt === 0;
  const isStored = hasNeverLoaded && storedListings.length > 0;
  const items: ListingItem[] = isStored
    ? storedListings.filter(({ name }) => matchesSearch(name, searchText))
    : listingsQuery.items;
  const isFiltered = Boolean(searchText || search || turnoverStatus);
  const hasFilters = isFiltered || items.length > 0 || !listingsQuery.isFetched;

  function clearFilters(): void {
    setSearchText('');
    setTurnoverStatus(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (!isStored && (!listingsQuery.data || listingsQuery.isPlaceholderData))
      return <QueryFallback query={listingsQuery} />;
    return isFiltered ? <NoResultsState onClear={clearFilters} /> : <NoListingsState />;
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <ListingRow
          listing={item}
          isSelected={item.id === selectedListingId}
          onPress={() => onSelect(item.id)}
          {...(waitingListingIds.includes(item.id) && WAITING_ROW_PROPS)}
        />
      )}
      header={
        <>
          <Greeting counts={totalCountsQuery.data} retakeCount={retakeCount} />
          <SubscriptionBanner />
          {items.length > 0 && <ConnectionCallout query={listingsQuery} isStored={isStored} />}
          <UnsentPhotosCallout />
          <PendingWorkCard retakeCount={retakeCount} />
          {hasFilters && (
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('listings.search')} />
          )}
          {hasFilters && !isStored && (
            <TurnoverChips counts={searchCountsQuery.data} value={turnoverStatus} onChange={setTurnoverStatus} />
          )}
        </>
      }
      empty={renderEmptyState()}
      onRefresh={() => Promise.all([listingsQuery.refetch(), totalCountsQuery.refetch()])}
      onEndReached={listingsQuery.loadMore}
      isLoadingMore={listingsQuery.isFetchingNextPage}
    />
  );
}
