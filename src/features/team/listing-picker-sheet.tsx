import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, EmptyState, Row, SearchField, Sheet, SheetList, Stack, ToggleRow } from '@/design';
import { useApiPages } from '@/lib/api';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useSearch } from '@/lib/ui/use-search';
import { describeScope } from './describe-scope';
import type { AccessDraft } from './use-access-draft';

interface ListingPickerSheetProps {
  userId: string;
  draft: AccessDraft;
  isOpen: boolean;
  onClose: () => void;
}

export function ListingPickerSheet({ userId, draft, isOpen, onClose }: ListingPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearch();
  const [isChosenOnly, setIsChosenOnly] = useState(false);
  const query = useApiPages(
    'listUserListings',
    { path: { userId }, query: { search, isChosen: isChosenOnly ? 'true' : undefined } },
    { enabled: isOpen },
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('team.access.chooseListings')}
      isScrollable={false}
      footer={
        <Button label={`${t('common.done')} · ${describeScope(t, draft)}`} variant="inverted" onPress={onClose} />
      }
    >
      <Stack gap="sm">
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('team.access.searchListings')} />
        <Row wrap>
          <Chip label={t('team.access.showAll')} isSelected={!isChosenOnly} onPress={() => setIsChosenOnly(false)} />
          <Chip label={t('team.access.showChosen')} isSelected={isChosenOnly} onPress={() => setIsChosenOnly(true)} />
        </Row>
      </Stack>
      <SheetList
        data={query.items}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => (
          <ToggleRow
            control="checkbox"
            title={item.name}
            value={draft.isListingChosen(item)}
            onChange={(isChosen) => draft.setListingChosen(item, isChosen)}
          />
        )}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState icon={SearchX} title={t('team.access.noListings')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onEndReached={query.loadMore}
      />
    </Sheet>
  );
}
