import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, spacing, Stack, Text } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';

import { ReferencePhoto } from '../reference-photo';

interface CoverCardProps {
  rooms: Schemas['SnapshotRoom'][];
  serverListing: Schemas['Listing'] | undefined;
}

export const COVER_ASPECT_RATIO = 2.1;

export function CoverCard({ rooms, serverListing }: CoverCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lastInspection = serverListing?.recentInspections[0];
  const hasPhoto = rooms.some((room) => room.shots.length > 0);
  if (!hasPhoto && !serverListing?.addressNote) return null;

  return (
    <Card style={styles.card}>
      {hasPhoto && <ReferencePhoto rooms={rooms} aspectRatio={COVER_ASPECT_RATIO} cornerRadius={0} />}
      {serverListing && (
        <Stack gap="xxs" style={styles.summary}>
          {serverListing.addressNote ? (
            <Row>
              <Icon icon={MapPin} size={16} color="muted" />
              <Text selectable weight="medium" style={styles.addressNote}>
                {serverListing.addressNote}
              </Text>
            </Row>
          ) : null}
          <Text variant="detail" color="muted">
            {lastInspection
              ? t('listings.detail.lastInspected', {
                  day: format.formatDayInSentence(
                    lastInspection.submittedAt ?? lastInspection.startedAt,
                    serverListing.timezone,
                  ),
                  name: format.formatPersonName(lastInspection.reporter),
                })
              : t('listings.detail.neverInspected')}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  addressNote: { flex: 1 },
});
