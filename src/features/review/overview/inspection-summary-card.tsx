import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow, spacing, useAnnouncement } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { InspectionStatusBadge } from '../inspection-status-badge';
import { useListingTime } from '../use-listing-time';

function describeStatus(t: TFunction, { status, discardedAt, flaggedRoomCount }: Schemas['Inspection']): string {
  if (discardedAt) return t('review.summary.discarded');
  const label = t(`status.inspection.${status}`);
  return flaggedRoomCount > 0 ? `${label}, ${t('status.flaggedCount', { count: flaggedRoomCount })}` : label;
}

export function InspectionSummaryCard({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTime = useListingTime(inspection.listing);
  const { reporter, startedAt, submittedAt, approvedBy, approvedAt } = inspection;
  const badge = <InspectionStatusBadge inspection={inspection} />;
  useAnnouncement(describeStatus(t, inspection));

  return (
    <Card variant="rows" style={styles.card}>
      <ListRow
        title={format.formatPersonName(reporter)}
        detail={t(submittedAt ? 'review.summary.submitted' : 'review.summary.started', {
          time: formatTime(submittedAt ?? startedAt),
        })}
        leading={<Avatar name={format.formatPersonName(reporter)} />}
        badge={!approvedBy && badge}
      />
      {approvedBy && approvedAt !== null && (
        <ListRow
          title={format.formatPersonName(approvedBy)}
          detail={t(approvedBy.id === reporter.id ? 'review.summary.selfApproved' : 'review.summary.approved', {
            time: formatTime(approvedAt),
          })}
          leading={<Avatar name={format.formatPersonName(approvedBy)} />}
          badge={badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
});
