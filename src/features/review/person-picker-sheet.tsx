import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, SearchField, Sheet, SheetList, ToggleRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { QueryFallback, type QueryState } from '@/lib/ui/query-fallback';

interface PersonPickerSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  query: QueryState & { isSuccess: boolean; items: Schemas['Person'][]; loadMore: () => void };
  search: string;
  onSearchChange: (search: string) => void;
  selectedId?: string;
  onSelect: (person: Schemas['Person']) => void;
}

export function PersonPickerSheet({
  title,
  isOpen,
  onClose,
  query,
  search,
  onSearchChange,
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
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={() => onSearchChange('')} isScrollable={false}>
      <SearchField value={search} onChangeText={onSearchChange} placeholder={t('review.people.search')} />
      <SheetList
        data={query.items}
        keyExtractor={({ id }) => id}
        onEndReached={query.loadMore}
        renderItem={({ item }) => (
          <ToggleRow
            control="radio"
            title={format.formatPersonName(item)}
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
