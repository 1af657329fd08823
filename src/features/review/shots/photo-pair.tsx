import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnotatedPhoto, Photo } from '@/design';
import type { Schemas } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useMediaSource } from '@/lib/media';

interface PhotoPairProps {
  shot: Schemas['ShotCheck'];
  photo: Schemas['CheckPhoto'] | null;
  timezone: string;
  onPress?: () => void;
}

/** The reference that `photo` was compared with, beside `photo` and its findings. */
export function PhotoPair({ shot, photo, timezone, onPress }: PhotoPairProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getMediaSource = useMediaSource();
  const { caption } = shot;
  const reference = photo?.matchedReference ?? shot;
  const { width, height } = photo ?? shot;

  return (
    <View style={styles.pair}>
      <View style={styles.cell}>
        <AnnotatedPhoto
          image={{
            ...reference,
            source: getMediaSource(reference.mediaKey, 'medium'),
            label: t('review.photo.referenceLabel', { caption }),
          }}
          aspectRatio={width / height}
          tag={photo?.matchedReference ? t('review.photo.remembered') : t('review.photo.reference')}
          onPress={onPress}
        />
      </View>
      <View style={styles.cell}>
        {photo ? (
          <AnnotatedPhoto
            key={photo.id}
            image={{
              ...photo,
              source: getMediaSource(photo.mediaKey, 'medium'),
              label: t('review.photo.photoLabel', { caption }),
            }}
            tag={`${format.formatDay(photo.capturedAt, timezone)} ${format.formatTime(photo.capturedAt, timezone)}`}
            onPress={onPress}
          />
        ) : (
          <Photo source={null} aspectRatio={width / height} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
});
