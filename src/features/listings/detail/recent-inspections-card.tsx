import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useCurrentUser } from '@/lib/session';
import { InspectionBadge } from '@/lib/ui/status-badges';
import { useLocalInspections, type SnapshotListing } from '@/lib/upload-queue';

interface RecentInspectionsCardProps {
  listing: SnapshotListing;
  serverListing: Schemas['Listing'] | undefined;
}

/** Lists this phone's unfinished inspections, whose local status is newer than the server's, and then the rest. */
export function RecentInspectionsCard({ listing, serverListing }: RecentInspectionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useCurrentUser();
  const localInspections = useLocalInspections().filter((inspection) => inspection.listing.id === listing.id);
  const serverInspections = serverListing
    ? [...serverListing.runningInspections, ...serverListing.recentInspections]
    : [];

  const rows = [
    ...localInspections.map(({ id, status, startedAt }) => ({
      id,
      status,
      name: user.displayName,
      time: startedAt,
      onPress: () => router.navigate(`/inspections/${id}/run`),
    })),
    ...serverInspections
      .filter(({ id }) => !localInspections.some((inspection) => inspection.id === id))
      .map(({ id, status, reporter, startedAt, submittedAt, canOpen }) => ({
        id,
        status,
        name: format.formatPersonName(reporter),
        time: submittedAt ?? startedAt,
        onPress: canOpen ? () => router.navigate(`/inspections/${id}`) : undefined,
      })),
  ];
  if (rows.length === 0) return null;

  return (
    <Card variant="rows" title={t('listings.detail.recentInspections')}>
      {rows.map(({ id, status, name, time, onPress }) => (
        <ListRow
          key={id}
          title={name}
          detail={`${format.formatDay(time, listing.timezone)}, ${format.formatTime(time, listing.timezone)}`}
          leading={<Avatar name={name} />}
          badge={<InspectionBadge status={status} />}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
