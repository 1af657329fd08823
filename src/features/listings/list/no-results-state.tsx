import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design';

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('listings.noResults.title')}
      description={t('listings.noResults.description')}
      action={{ label: t('listings.noResults.action'), onPress: onClear }}
    />
  );
}
