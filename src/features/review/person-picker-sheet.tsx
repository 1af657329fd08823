import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, SearchField, Sheet, SheetList, ToggleRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { QueryFallback, type QueryState } from '@/lib/ui/query-fallback';
import type { SearchState } from '@/lib/ui/use-search';

interface PersonPickerSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  query: QueryState & { isSuccess: boolean; items: (Schemas['Person'] & { email?: string })[]; loadMore: () => void };
  searchState: SearchState;
  /** Rendered above the first person. */
  header?: ReactElement;
  selectedId?: string;
  onSelect: (person: Schemas['Person']) => void;
}

export function PersonPickerSheet({
  title,
  isOpen,
  onClose,
  query,
  searchState: { searchText, setSearchText },
  header,
  selectedId,
  onSelect,
}: PersonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function selectPerson(person: Schemas['Person']): void {
    onClose();
    if (person.id !== selectedId) onSelect(person);
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={() => setSearchText('')} isScrollable={false}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('review.people.search')} />
      <SheetList
        ListHeaderComponent={header}
        data={query.items}
        keyExtractor={({ id }) => id}
        onEndReached={query.loadMore}
        renderItem={({ item }) => (
          <ToggleRow
            control="radio"
            title={format.formatPersonName(item)}
            detail={item.email}
            leading={<Avatar name={format.formatPersonName(item)} />}
            value={item.id === selectedId}
            onChange={() => selectPerson(item)}
          />
        )}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState icon={SearchX} title={t('review.people.noResults')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Sheet>
  );
}
