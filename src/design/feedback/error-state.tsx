import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CircleAlert}
      title={t('design.error.title')}
      description={t('design.error.description')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
