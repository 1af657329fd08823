import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen, ScreenList, SearchField } from '@/design';
import { useApiPages, useApiQuery } from '@/lib/api';
import { SubscriptionBanner } from '@/lib/subscription';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';
import { ListingReporterRow } from './listing-reporter-row';
import { NoUsersFound } from './no-users-found';

export function ListingReportersScreen(): ReactElement {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const { data: listing } = useApiQuery('getListing', { path: { listingId } });
  const reporters = useApiPages('listListingUsers', { path: { listingId }, query: { search, role: 'reporter' } });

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
        data={reporters.items}
        keyExtractor={(reporter) => reporter.id}
        renderItem={({ item }) => <ListingReporterRow listingId={listingId} reporter={item} />}
        empty={reporters.isSuccess ? emptyState : <QueryFallback query={reporters} />}
        onRefresh={reporters.refetch}
        onEndReached={reporters.loadMore}
        isLoadingMore={reporters.isFetchingNextPage}
      />
    </Screen>
  );
}
