import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '@/features/review/person-picker-sheet';
import { useApiPages, type Schemas } from '@/lib/api';
import { useSearch } from '@/lib/ui/use-search';

interface ReporterPickerProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (person: Schemas['Person']) => void;
}

export function ReporterPicker(sheetProps: ReporterPickerProps): ReactElement {
  const { t } = useTranslation();
  const searchState = useSearch();
  const query = useApiPages('listUsers', { query: { search: searchState.search } }, { enabled: sheetProps.isOpen });

  return <PersonPickerSheet title={t('history.person')} query={query} searchState={searchState} {...sheetProps} />;
}
