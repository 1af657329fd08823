import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design';
import { isConnectionError } from '@/lib/api';

import type { QueryState } from './query-fallback';

interface StaleDataCalloutProps {
  query: QueryState;
  /** Whether the screen shows the phone's stored copy instead of an earlier response. */
  isStored?: boolean;
}

/** Explains why the displayed data is not current after `query` has failed. */
export function StaleDataCallout({ query, isStored }: StaleDataCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error) return null;
  const isOffline = isConnectionError(query.error);

  return (
    <Callout
      tone="neutral"
      icon={isOffline ? WifiOff : undefined}
      title={isOffline ? t('common.staleData.offlineTitle') : t('common.staleData.errorTitle')}
      message={isStored ? t('common.staleData.stored') : t('common.staleData.outdated')}
      action={{ label: t('common.staleData.retry'), onPress: () => void query.refetch() }}
    />
  );
}
