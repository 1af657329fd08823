import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/design';
import { useSubscriptionStatus } from './subscription-provider';

export function SubscriptionBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();

  switch (status) {
    case 'active':
      return null;
    case 'past_due':
      return (
        <Callout
          tone="warning"
          title={t('common.subscription.pastDueTitle')}
          message={t('common.subscription.pastDueMessage')}
        />
      );
    case 'canceled':
      return (
        <Callout
          tone="critical"
          icon={Lock}
          title={t('common.subscription.canceledTitle')}
          message={t('common.subscription.canceledMessage')}
        />
      );
  }
}
