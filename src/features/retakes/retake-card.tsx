import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnnotatedPhoto, Button, Card, Inset, PhotoViewer, Row, Stack, Text, useLayout } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useIsReadOnly } from '@/lib/subscription';
import { InspectionBadge, RoomCheckBadge } from '@/lib/ui/status-badges';
import { useReferenceSource, useRetakeProgress } from '@/lib/upload-queue';

export function RetakeCard({ retake }: { retake: Schemas['RetakeRequest'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isTablet } = useLayout();
  const getSource = useReferenceSource();
  const isReadOnly = useIsReadOnly();
  const { remainingCount, isWaitingToUpload } = useRetakeProgress(retake);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const { room, listing, photo } = retake;
  const image = { ...photo, label: t('retakes.photoLabel', { room: room.name }) };
  const majorFindings = photo.findings
    .map((finding, index) => ({ ...finding, number: index + 1 }))
    .filter(({ severity }) => severity === 'major');
  const action = t('retakes.start', { count: remainingCount });

  return (
    <Card>
      <Row gap="lg" style={styles.summary}>
        <AnnotatedPhoto
          image={{ ...image, findings: majorFindings, source: getSource(photo.mediaKey, 'medium') }}
          onPress={() => setViewerIndex(0)}
          style={isTablet || photo.width > photo.height ? styles.widePhoto : styles.photo}
        />
        <Stack gap="xs" style={styles.text}>
          {isWaitingToUpload ? (
            <InspectionBadge status="waiting_to_upload" />
          ) : (
            <RoomCheckBadge status="retake_requested" />
          )}
          <Text role="heading" variant="subheading">
            {room.name}
          </Text>
          <Text variant="detail" color="muted">
            {listing.name}
          </Text>
          <Text variant="detail" color="muted">
            {format.formatPersonName(retake.requestedBy)} ·{' '}
            {format.formatRecentTime(retake.createdAt, listing.timezone)}
          </Text>
        </Stack>
      </Row>
      <Inset>{retake.reason}</Inset>
      {remainingCount > 0 ? (
        <Button
          size="medium"
          icon={Camera}
          label={action}
          accessibilityLabel={t('retakes.startLabel', { action, room: room.name, listing: listing.name })}
          disabled={isReadOnly}
          onPress={() => router.navigate(`/retakes/${retake.id}`)}
        />
      ) : (
        <Text variant="detail" color="muted" align="center">
          {t('retakes.waitingToUpload')}
        </Text>
      )}
      <PhotoViewer
        images={[{ ...image, source: getSource(photo.mediaKey, 'full') }]}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  photo: { width: 84 },
  widePhoto: { width: '38%' },
  text: { flex: 1 },
});
