import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList, SearchField } from '@/design';
import { useOpenRetakeCount } from '@/features/retakes/use-open-retake-count';
import { UnsentPhotosCallout } from '@/features/uploads/unsent-photos-callout';
import type { Schemas } from '@/lib/api';
import { SubscriptionBanner } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';
import { InspectionBadge } from '@/lib/ui/status-badges';
import { useSearch } from '@/lib/ui/use-search';
import { useLocalInspections } from '@/lib/upload-queue';

import { Greeting } from './greeting';
import { ListingRow } from './listing-row';
import { NoListingsState } from './no-listings-state';
import { NoResultsState } from './no-results-state';
import { PendingWorkCard } from './pending-work-card';
import { TurnoverChips } from './turnover-chips';
import { useListingItems } from './use-listing-items';

interface ListingListProps {
  selectedListingId?: string;
  onSelect: (listingId: string) => void;
}

const WAITING_ROW_PROPS = { badge: <InspectionBadge status="waiting_to_upload" />, hasChevron: false };

export function ListingList({ selectedListingId, onSelect }: ListingListProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearch();
  const [turnoverStatus, setTurnoverStatus] = useState<Schemas['TurnoverStatus']>();
  const { items, isStored, isLoadingMore, query, totalCounts, searchCounts, refetch } = useListingItems(
    search,
    turnoverStatus,
  );
  const retakeCount = useOpenRetakeCount({ enabled: true });
  const waitingListingIds = useLocalInspections()
    .filter(({ status }) => status === 'waiting_to_upload')
    .map(({ listing }) => listing.id);

  const queryState = { error: query.error, refetch };
  const isFiltered = Boolean(searchText || search || turnoverStatus);
  const hasFilters = isFiltered || items.length > 0 || !query.isFetched;

  function clearFilters(): void {
    setSearchText('');
    setTurnoverStatus(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (!isStored && (!query.data || query.isPlaceholderData)) return <QueryFallback query={queryState} />;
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
          <Greeting counts={totalCounts} retakeCount={retakeCount} />
          <SubscriptionBanner />
          {items.length > 0 && <StaleDataCallout query={queryState} isStored={isStored} />}
          <UnsentPhotosCallout />
          <PendingWorkCard retakeCount={retakeCount} />
          {hasFilters && (
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('listings.search')} />
          )}
          {hasFilters && !isStored && (
            <TurnoverChips counts={searchCounts} value={turnoverStatus} onChange={setTurnoverStatus} />
          )}
        </>
      }
      empty={renderEmptyState()}
      onRefresh={refetch}
      onEndReached={query.loadMore}
      isLoadingMore={isLoadingMore}
    />
  );
}
