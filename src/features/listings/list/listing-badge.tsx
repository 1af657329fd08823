import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';
import type { Schemas } from '@/lib/api';
import { FlaggedCountBadge } from '@/lib/ui/flagged-count-badge';
import { TurnoverBadge } from '@/lib/ui/status-badges';

export function ListingBadge({ listing }: { listing: Schemas['ListingSummary'] }): ReactElement | null {
  const { t } = useTranslation();
  const { turnoverStatus, flaggedRoomCount, isReferenceSetComplete } = listing;

  if (turnoverStatus === 'needs_review' && flaggedRoomCount > 0) {
    return <FlaggedCountBadge count={flaggedRoomCount} />;
  }
  if (turnoverStatus) return <TurnoverBadge status={turnoverStatus} />;
  return isReferenceSetComplete ? null : <Badge tone="neutral" label={t('listings.incomplete')} />;
}
