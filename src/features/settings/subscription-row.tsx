import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, type Tone } from '@/design';
import { useSubscriptionStatus } from '@/lib/subscription';
import type { SubscriptionState } from '@/services/core-services';

const STATUS_TONES: Record<SubscriptionState, Tone> = { active: 'positive', past_due: 'warning', canceled: 'critical' };

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();

  return (
    <ListRow
      leading={<IconTile icon={CreditCard} tone={STATUS_TONES[status]} />}
      title={t(`settings.subscription.statuses.${status}`)}
      detail={t('settings.subscription.managed')}
    />
  );
}
