import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FindingBox, useElementSize, ZoomView } from '@/design';
import type { Schemas } from '@/lib/api';
import { MediaImage } from '@/lib/media';

import { AlignedReference, type Reference } from './aligned-reference';
import { WipeView, type WipeMode } from './wipe-view';

interface CompareViewportProps {
  caption: string;
  reference: Reference;
  photo: Schemas['CheckPhoto'];
  mode: WipeMode;
}

export function CompareViewport({ caption, reference, photo, mode }: CompareViewportProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, onLayout } = useElementSize();
  const scale = Math.min(width / photo.width, height / photo.height);
  const frame = { width: photo.width * scale, height: photo.height * scale };

  return (
    <View testID="compare-viewport" onLayout={onLayout} style={styles.viewport}>
      {scale > 0 && (
        <ZoomView key={photo.id}>
          <WipeView
            mode={mode}
            width={frame.width}
            photo={
              <MediaImage
                mediaKey={photo.mediaKey}
                mediaSize="full"
                label={t('review.photo.photoLabel', { caption })}
                aspectRatio={photo.width / photo.height}
                cornerRadius={0}
              />
            }
            reference={
              <AlignedReference
                reference={reference}
                label={t('review.photo.referenceLabel', { caption })}
                frame={frame}
              />
            }
          >
            {photo.findings.map((finding, index) => (
              <FindingBox key={finding.id} box={finding} severity={finding.severity} number={index + 1} />
            ))}
          </WipeView>
        </ZoomView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
