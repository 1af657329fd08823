import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design';
import type { QueryState } from '@/lib/ui/query-fallback';

interface ConnectionCalloutProps {
  query: QueryState;
  /** Whether the screen shows the phone's stored copy instead of an earlier response. */
  isStored: boolean;
}

/** Explains why the displayed data is not current after `query` has failed. */
export function ConnectionCallout({ query, isStored }: ConnectionCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error) return null;

  return (
    <Callout
      tone="neutral"
      icon={WifiOff}
      title={t('listings.offline.title')}
      message={isStored ? t('listings.offline.stored') : t('listings.offline.stale')}
      action={{ label: t('listings.offline.retry'), onPress: () => void query.refetch() }}
    />
  );
}
