import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, PickerField, ToggleRow } from '@/design';
import { PersonPickerSheet } from '@/features/review/person-picker-sheet';
import { useApiPages, type Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import { useSearch } from '@/lib/ui/use-search';

interface SuccessorFieldProps {
  successor: Schemas['Person'] | undefined;
  onChange: (successor: Schemas['Person'] | undefined) => void;
}

export function SuccessorField({ successor, onChange }: SuccessorFieldProps): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const searchState = useSearch();
  const query = useApiPages(
    'listUsers',
    { query: { search: searchState.search, active: 'true' } },
    { enabled: isOpen },
  );
  const candidates = query.items.filter((user) => user.id !== currentUser.id && user.deletionRequestedAt === null);

  function clearSuccessor(): void {
    onChange(undefined);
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
      <PersonPickerSheet
        title={t('settings.deletion.successor.label')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        query={{ ...query, items: candidates }}
        searchState={searchState}
        header={
          <ToggleRow
            control="radio"
            title={t('settings.deletion.successor.none')}
            value={successor === undefined}
            onChange={clearSuccessor}
          />
        }
        selectedId={successor?.id}
        onSelect={onChange}
      />
    </>
  );
}
