import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnotatedPhoto, useElementSize, ZoomView } from '@/design';
import type { Schemas } from '@/lib/api';
import { useMediaSource } from '@/lib/media';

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
  const getMediaSource = useMediaSource();
  const { width, height, onLayout } = useElementSize();
  const scale = Math.min(width / photo.width, height / photo.height);
  const frame = { width: photo.width * scale, height: photo.height * scale };
  const image = {
    ...photo,
    source: getMediaSource(photo.mediaKey, 'full'),
    label: t('review.photo.photoLabel', { caption }),
  };

  return (
    <View testID="compare-viewport" onLayout={onLayout} style={styles.viewport}>
      {scale > 0 && (
        <ZoomView key={photo.id}>
          <WipeView
            mode={mode}
            width={frame.width}
            photo={<AnnotatedPhoto image={image} style={styles.photo} />}
            reference={
              <AlignedReference
                reference={reference}
                label={t('review.photo.referenceLabel', { caption })}
                frame={frame}
              />
            }
          />
        </ZoomView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  photo: { borderRadius: 0 },
});
