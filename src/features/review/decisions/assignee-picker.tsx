import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiPages, type Schemas } from '@/lib/api';
import { useSearch } from '@/lib/ui/use-search';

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
  const searchState = useSearch();
  const query = useApiPages(
    'listRetakeAssignees',
    { path: { inspectionId }, query: { search: searchState.search } },
    { enabled: sheetProps.isOpen },
  );

  return (
    <PersonPickerSheet title={t('review.retake.assignee')} query={query} searchState={searchState} {...sheetProps} />
  );
}
