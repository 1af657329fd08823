import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';

export function FlaggedCountBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();

  return <Badge tone="critical" icon={Flag} label={t('status.flaggedCount', { count })} />;
}
