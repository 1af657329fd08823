import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenList, SearchField, Spinner } from '@/design';
import { InspectionStatusBadge } from '@/features/review/inspection-status-badge';
import { InspectionPanes } from '@/features/review/lists/inspection-panes';
import { InspectionRow } from '@/features/review/lists/inspection-row';
import { useInspectionSelection } from '@/features/review/lists/use-inspection-selection';
import { useApiPages } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useIsManager } from '@/lib/session';
import { SubscriptionBanner } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';
import { useSearch } from '@/lib/ui/use-search';

import { HistoryEmptyState } from './history-empty-state';
import type { HistoryFilter } from './history-filter';
import { HistoryFilterBar } from './history-filter-bar';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isManager = useIsManager();
  const isFocused = useIsFocused();
  const selection = useInspectionSelection();
  const { searchText, setSearchText, search } = useSearch();
  const [filter, setFilter] = useState<HistoryFilter>({});

  const params = { search, status: filter.status, reporterId: filter.reporter?.id, ...filter.dateRange };
  // A tab stays mounted, so enabling the query on focus is what reloads the list when the user returns.
  const query = useApiPages('listInspections', { query: params }, { enabled: isFocused });

  function clearFilters(): void {
    setSearchText('');
    setFilter({});
  }

  return (
    <InspectionPanes selection={selection}>
      <Screen header="tab" title={t('history.title')} actions={query.isPlaceholderData && <Spinner />}>
        <ScreenList
          data={query.items}
          keyExtractor={({ id }) => id}
          getSectionTitle={({ localDate }) => format.formatLocalDate(localDate)}
          renderItem={({ item }) => (
            <InspectionRow
              inspection={item}
              timeLabel={format.formatTime(item.startedAt, item.listing.timezone)}
              badge={<InspectionStatusBadge inspection={item} />}
              selection={selection}
            />
          )}
          header={
            <>
              <SubscriptionBanner />
              {query.items.length > 0 && <StaleDataCallout query={query} />}
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={isManager ? t('history.searchAll') : t('history.searchOwn')}
              />
              <HistoryFilterBar filter={filter} onChange={setFilter} />
            </>
          }
          empty={
            query.isSuccess && !query.isPlaceholderData ? (
              <HistoryEmptyState isFiltered={Object.values(params).some(Boolean)} onClearFilters={clearFilters} />
            ) : (
              <QueryFallback query={query} />
            )
          }
          onRefresh={query.refetch}
          onEndReached={query.loadMore}
          isLoadingMore={query.isFetchingNextPage}
        />
      </Screen>
    </InspectionPanes>
  );
}
