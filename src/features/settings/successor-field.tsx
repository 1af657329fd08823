import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Callout, PickerField, SearchField, Sheet, SheetList, ToggleRow } from '@/design';
import { NoUsersFound } from '@/features/team/no-users-found';
import { useApiPages, type Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import { QueryFallback } from '@/lib/ui/query-fallback';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';

interface SuccessorFieldProps {
  successor: Schemas['User'] | undefined;
  onChange: (successor: Schemas['User'] | undefined) => void;
}

export function SuccessorField({ successor, onChange }: SuccessorFieldProps): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const users = useApiPages('listUsers', { query: { search, active: 'true' } }, { enabled: isOpen });
  const candidates = users.items.filter((user) => user.id !== currentUser.id && user.deletionRequestedAt === null);

  function selectSuccessor(user: Schemas['User'] | undefined): void {
    onChange(user);
    setIsOpen(false);
  }

  return (
    <>
      {successor ? (
        <Callout tone="info" message={t('settings.deletion.successor.promotion', { name: successor.displayName })} />
      ) : (
        <Callout tone="warning" message={t('settings.deletion.successor.warning')} />
      )}
      <PickerField
        label={t('settings.deletion.successor.label')}
        value={successor?.displayName ?? t('settings.deletion.successor.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.deletion.successor.label')}
        isScrollable={false}
      >
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('team.search')} />
        <SheetList
          ListHeaderComponent={
            <ToggleRow
              control="radio"
              title={t('settings.deletion.successor.none')}
              value={successor === undefined}
              onChange={() => selectSuccessor(undefined)}
            />
          }
          data={candidates}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => (
            <ToggleRow
              control="radio"
              leading={<Avatar name={item.displayName} />}
              title={item.displayName}
              detail={item.email}
              value={item.id === successor?.id}
              onChange={() => selectSuccessor(item)}
            />
          )}
          ListEmptyComponent={users.isSuccess ? <NoUsersFound /> : <QueryFallback query={users} />}
          onEndReached={users.loadMore}
        />
      </Sheet>
    </>
  );
}
