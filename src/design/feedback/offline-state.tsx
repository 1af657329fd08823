import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={WifiOff}
      title={t('design.offline.title')}
      description={t('design.offline.description')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
