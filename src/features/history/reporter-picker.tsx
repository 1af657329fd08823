import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '@/features/review/person-picker-sheet';
import { useApiPages, type Schemas } from '@/lib/api';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';

interface ReporterPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (person: Schemas['Person']) => void;
}

export function ReporterPicker(sheetProps: ReporterPickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const query = useApiPages('listUsers', { query: { search: debouncedSearch } }, { enabled: sheetProps.isOpen });

  return (
    <PersonPickerSheet
      title={t('history.person')}
      query={query}
      search={search}
      onSearchChange={setSearch}
      {...sheetProps}
    />
  );
}
