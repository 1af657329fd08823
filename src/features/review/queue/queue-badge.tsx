import Flag from 'lucide-react-native/icons/flag';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design';
import type { Schemas } from '@/lib/api';
import { RoomCheckBadge } from '@/lib/ui/status-badges';

/** The most urgent fact about an inspection in the queue. */
export function QueueBadge({ inspection }: { inspection: Schemas['InspectionSummary'] }): ReactElement {
  const { t } = useTranslation();

  if (inspection.flaggedRoomCount > 0) {
    return (
      <Badge tone="critical" icon={Flag} label={t('review.queue.flagged', { count: inspection.flaggedRoomCount })} />
    );
  }
  if (inspection.status === 'needs_retake') return <RoomCheckBadge status="retake_requested" />;
  if (inspection.hasProblemReports) {
    return <Badge tone="warning" icon={MessageSquareWarning} label={t('review.queue.problemReported')} />;
  }
  // This badge reads "Not compared", which holds both for a failed comparison and for a running one.
  if (inspection.unresolvedRoomCount > 0) return <RoomCheckBadge status="error" />;
  if (inspection.isSnapshotOutdated) return <Badge tone="warning" label={t('review.queue.snapshotOutdated')} />;
  return <RoomCheckBadge status="passed" />;
}
