import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';
import type { Schemas } from '@/lib/api';
import { FlaggedCountBadge } from '@/lib/ui/flagged-count-badge';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

interface QueueBadgeProps {
  inspection: Schemas['InspectionSummary'];
  category: Schemas['ReviewCategory'];
}

/** The main reason why `inspection` is in `category`. */
export function QueueBadge({ inspection, category }: QueueBadgeProps): ReactElement {
  const { t } = useTranslation();

  if (inspection.flaggedRoomCount > 0) {
    return <FlaggedCountBadge count={inspection.flaggedRoomCount} />;
  }
  if (category === 'waiting_for_retake') return <RoomCheckBadge status="retake_requested" />;
  if (inspection.hasProblemReports) {
    return <Badge tone="warning" icon={MessageSquareWarning} label={t('review.queue.problemReported')} />;
  }
  // This badge reads "Not compared", which holds both for a failed comparison and for a running one.
  if (inspection.unresolvedRoomCount > 0) return <RoomCheckBadge status="error" />;
  if (inspection.isSnapshotOutdated) return <Badge tone="warning" label={t('review.queue.snapshotOutdated')} />;
  return <RoomCheckBadge status="passed" />;
}
