import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design';

export function NoUsersFound(): ReactElement {
  const { t } = useTranslation();

  return <EmptyState icon={SearchX} title={t('team.noResults.title')} description={t('team.noResults.description')} />;
}
