import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField, SheetList } from '@/design';
import { useApiPages } from '@/lib/api';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useSearch } from '@/lib/ui/use-search';

import { ListingRow } from './listing-row';
import { NoResultsState } from './no-results-state';

export function CopySourceList({ onSelect }: { onSelect: (listingId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearch();
  const query = useApiPages('listListings', { query: { search } });

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('listings.search')} />
      <SheetList
        data={query.items}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => (
          <ListingRow
            listing={item}
            detail={t('listings.roomCount', { count: item.roomCount })}
            badge={null}
            hasChevron
            onPress={() => onSelect(item.id)}
          />
        )}
        onEndReached={query.loadMore}
        ListEmptyComponent={
          query.data ? <NoResultsState onClear={() => setSearchText('')} /> : <QueryFallback query={query} />
        }
      />
    </>
  );
}
