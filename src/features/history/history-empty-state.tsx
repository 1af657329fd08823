import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design';
import { useIsManager } from '@/lib/session';

interface HistoryEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function HistoryEmptyState({ isFiltered, onClearFilters }: HistoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();

  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('history.noResultsTitle')}
      description={t('history.noResultsDescription')}
      action={{ label: t('history.clearAll'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon={History}
      title={t('history.emptyTitle')}
      description={isManager ? t('history.emptyAll') : t('history.emptyOwn')}
    />
  );
}
