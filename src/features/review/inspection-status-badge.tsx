import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';
import type { Schemas } from '@/lib/api';
import { InspectionBadge } from '@/lib/ui/status-badges';
import { useIsWaitingToUpload } from '@/lib/upload-queue';

interface InspectionStatusBadgeProps {
  inspection: Pick<Schemas['Inspection'], 'id' | 'status' | 'discardedAt'>;
}

export function InspectionStatusBadge({ inspection }: InspectionStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isWaitingToUpload = useIsWaitingToUpload(inspection.id);

  if (isWaitingToUpload) return <InspectionBadge status="waiting_to_upload" />;
  if (inspection.discardedAt) return <Badge label={t('review.summary.discarded')} tone="neutral" />;
  return <InspectionBadge status={inspection.status} />;
}
