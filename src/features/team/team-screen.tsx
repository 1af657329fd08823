import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Screen, ScreenList, SearchField, Text } from '@/design';
import { useApiPages } from '@/lib/api';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { StaleDataCallout } from '@/lib/ui/stale-data-callout';
import { useRefetchOnFocus } from '@/lib/ui/use-refetch-on-focus';
import { useSearch } from '@/lib/ui/use-search';
import { NoUsersFound } from './no-users-found';
import { UserRow } from './user-row';

const ROLE_FILTERS = ['all', 'reporter', 'manager'] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearch();
  const [roleFilter, setRoleFilter] = useState<(typeof ROLE_FILTERS)[number]>('all');
  const query = useApiPages('listUsers', { query: { search, role: roleFilter === 'all' ? undefined : roleFilter } });
  useRefetchOnFocus(query);

  return (
    <Screen header="tab" title={t('team.title')}>
      <ScreenList
        header={
          <>
            {query.items.length > 0 && <StaleDataCallout query={query} />}
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('team.search')} />
            <ChipRow>
              {ROLE_FILTERS.map((filter) => (
                <Chip
                  key={filter}
                  label={t(`team.filters.${filter}`)}
                  isSelected={filter === roleFilter}
                  onPress={() => setRoleFilter(filter)}
                />
              ))}
            </ChipRow>
          </>
        }
        data={query.items}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <UserRow user={item} />}
        empty={query.isSuccess ? <NoUsersFound /> : <QueryFallback query={query} />}
        footer={
          query.items.length > 0 && (
            <Text variant="caption" color="muted" align="center">
              {t('team.consoleNote')}
            </Text>
          )
        }
        onRefresh={query.refetch}
        onEndReached={query.loadMore}
        isLoadingMore={query.isFetchingNextPage}
      />
    </Screen>
  );
}
