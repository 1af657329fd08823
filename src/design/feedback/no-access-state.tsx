import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

export function NoAccessState(): ReactElement {
  const { t } = useTranslation();

  return <EmptyState icon={Lock} title={t('design.noAccess.title')} description={t('design.noAccess.description')} />;
}
