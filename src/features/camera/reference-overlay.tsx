import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoProps } from '@/design';

import type { Size } from './viewfinder-layout';

interface ReferenceOverlayProps {
  source: PhotoProps['source'];
  size: Size;
  opacity: number;
  isRotated: boolean;
}

export function ReferenceOverlay({ source, size, opacity, isRotated }: ReferenceOverlayProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('camera.overlay')}
      style={[styles.overlay, size, { opacity }, isRotated && styles.rotated]}
    >
      <Image
        accessibilityIgnoresInvertColors
        alt=""
        source={source}
        recyclingKey={source?.uri}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  rotated: { transform: [{ rotate: '90deg' }] },
});
