import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Screen, ScreenList, SearchField, Text } from '@/design';
import { useApiPages } from '@/lib/api';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';
import { NoUsersFound } from './no-users-found';
import { UserRow } from './user-row';

const ROLE_FILTERS = ['all', 'reporter', 'manager'] as const;

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<(typeof ROLE_FILTERS)[number]>('all');
  const search = useDebouncedValue(searchText);
  const users = useApiPages('listUsers', { query: { search, role: roleFilter === 'all' ? undefined : roleFilter } });

  return (
    <Screen header="tab" title={t('team.title')}>
      <ScreenList
        header={
          <>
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
        data={users.items}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <UserRow user={item} />}
        empty={users.isSuccess ? <NoUsersFound /> : <QueryFallback query={users} />}
        footer={
          users.items.length > 0 && (
            <Text variant="caption" color="muted" align="center">
              {t('team.consoleNote')}
            </Text>
          )
        }
        onRefresh={users.refetch}
        onEndReached={users.loadMore}
        isLoadingMore={users.isFetchingNextPage}
      />
    </Screen>
  );
}
