import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiPages, type Schemas } from '@/lib/api';
import { useDebouncedValue } from '@/lib/ui/use-debounced-value';

import { PersonPickerSheet } from '../person-picker-sheet';

interface AssigneePickerProps {
  inspectionId: string;
  isOpen: boolean;
  onClose: () => void;
  selectedId: string;
  onSelect: (person: Schemas['Person']) => void;
}

export function AssigneePicker({ inspectionId, ...sheetProps }: AssigneePickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const query = useApiPages(
    'listRetakeAssignees',
    { path: { inspectionId }, query: { search: debouncedSearch } },
    { enabled: sheetProps.isOpen },
  );

  return (
    <PersonPickerSheet
      title={t('review.retake.assignee')}
      query={query}
      search={search}
      onSearchChange={setSearch}
      {...sheetProps}
    />
  );
}
