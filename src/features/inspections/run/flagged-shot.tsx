import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnnotatedPhoto, FindingMarker, PhotoViewer, Row, Stack, Text } from '@/design';
import { useReferenceSource } from '@/lib/upload-queue';

import type { RunShot } from '../inspection-run';
import { getFindingLocation } from './finding-location';
import { useShotSource } from './use-shot-source';

/** The reference beside the new photo, with the findings boxed and listed. */
export function FlaggedShot({ shot }: { shot: RunShot }): ReactNode {
  const { t } = useTranslation();
  const getShotSource = useShotSource();
  const getReferenceSource = useReferenceSource();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { reference } = shot;
  const result = shot.photo?.result;
  if (!result) return null;

  const images = [
    { ...reference, source: getReferenceSource(reference.mediaKey, 'medium'), label: t('inspections.run.reference') },
    { ...result, source: getShotSource(shot, 'medium'), label: t('inspections.run.yourPhoto') },
  ];

  return (
    <Stack gap="sm">
      <Text variant="detail" color="muted">
        {reference.caption}
      </Text>
      <Row>
        {images.map((image, index) => (
          <AnnotatedPhoto
            key={image.label}
            image={image}
            tag={image.label}
            onPress={() => setViewerIndex(index)}
            style={styles.fill}
          />
        ))}
      </Row>
      {result.findings.map((finding, index) => (
        <Row key={finding.id} accessible>
          <FindingMarker number={index + 1} severity={finding.severity} />
          <Text style={styles.fill}>
            <Text weight="medium">{t(`inspections.findings.${finding.label}`)}</Text>
            {finding.label !== 'view_mismatch' && (
              <Text
                variant="detail"
                color="muted"
              >{` · ${t(`inspections.locations.${getFindingLocation(finding)}`)}`}</Text>
            )}
          </Text>
        </Row>
      ))}
      <PhotoViewer images={images} index={viewerIndex} onIndexChange={setViewerIndex} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
