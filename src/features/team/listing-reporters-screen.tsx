import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen, ScreenList, SearchField } from '@/design';
import { useApiPages, useApiQuery } from '@/lib/api';
import { SubscriptionBanner } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useSearch } from '@/lib/ui/use-search';
import { ListingReporterRow } from './listing-reporter-row';
import { NoUsersFound } from './no-users-found';

export function ListingReportersScreen(): ReactElement {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { searchText, setSearchText, search } = useSearch();
  const { data: listing } = useApiQuery('getListing', { path: { listingId } });
  const query = useApiPages('listListingUsers', { path: { listingId }, query: { search, role: 'reporter' } });

  const emptyState = search ? (
    <NoUsersFound />
  ) : (
    <EmptyState icon={Users} title={t('team.reporters.emptyTitle')} description={t('team.consoleNote')} />
  );

  return (
    <Screen header="back" title={t('team.reporters.title')}>
      <ScreenList
        header={
          <>
            <SubscriptionBanner />
            {listing && <Card title={listing.name} description={t('team.reporters.description')} />}
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('team.search')} />
          </>
        }
        data={query.items}
        keyExtractor={(reporter) => reporter.id}
        renderItem={({ item }) => <ListingReporterRow listingId={listingId} reporter={item} />}
        empty={query.isSuccess ? emptyState : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        onEndReached={query.loadMore}
        isLoadingMore={query.isFetchingNextPage}
      />
    </Screen>
  );
}
