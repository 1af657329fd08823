import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SearchField, SheetList, ToggleRow } from '@/design';
import { useApiQuery } from '@/lib/api';
import { QueryFallback } from '@/lib/ui/query-fallback';

import { getTimezoneCity, searchTimezones } from './timezones';

interface TimezoneListProps {
  value: string;
  onSelect: (timezoneId: string) => void;
}

export function TimezoneList({ value, onSelect }: TimezoneListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useApiQuery('listTimezones', {}, { staleTime: 'static' });

  return (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('listings.timezone.search')} />
      <SheetList
        data={searchTimezones(query.data?.items ?? [], search, value)}
        keyExtractor={(timezone) => timezone.id}
        renderItem={({ item }) => (
          <ToggleRow
            control="radio"
            title={getTimezoneCity(item.id)}
            detail={`${item.name} · ${item.country}`}
            value={item.id === value}
            onChange={() => onSelect(item.id)}
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={Globe}
              title={t('listings.timezone.noResultsTitle')}
              description={t('listings.timezone.noResultsDescription')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </>
  );
}
