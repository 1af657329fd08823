import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Inset, PhotoViewer, Row, Stack, Text, Touchable } from '@/design';
import { PROBLEM_KIND_STYLES } from '@/features/inspections/problems/problem-kinds';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { MediaImage, useMediaSource } from '@/lib/media';

interface ProblemReportItemProps {
  inspection: Schemas['Inspection'];
  report: Schemas['ProblemReport'];
}

export function ProblemReportItem({ inspection, report }: ProblemReportItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getMediaSource = useMediaSource();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const { kind, note, photo } = report;
  const roomName = inspection.roomChecks.find(({ roomId }) => roomId === report.roomId)?.name;
  const title = `${t(`inspections.problem.kinds.${kind}`)} · ${roomName}`;

  return (
    <Stack gap="sm">
      <Row gap="md">
        <IconTile {...PROBLEM_KIND_STYLES[kind]} />
        <View style={styles.text}>
          <Text weight="medium">{title}</Text>
          <Text variant="detail" color="muted">
            {format.formatPersonName(report.reportedBy)} ·{' '}
            {format.formatTime(report.reportedAt, inspection.listing.timezone)}
          </Text>
        </View>
        {photo && (
          <>
            <Touchable aria-label={t('review.problems.photoLabel', { title })} onPress={() => setViewerIndex(0)}>
              <MediaImage mediaKey={photo.mediaKey} size={56} />
            </Touchable>
            <PhotoViewer
              images={[{ ...photo, source: getMediaSource(photo.mediaKey, 'full'), label: title }]}
              index={viewerIndex}
              onIndexChange={setViewerIndex}
            />
          </>
        )}
      </Row>
      {note !== '' && <Inset>{note}</Inset>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
