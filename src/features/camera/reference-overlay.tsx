import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoProps } from '@/design';
import { useServices } from '@/services';
import type { RotationDirection } from '@/services/camera';

import type { Size } from './viewfinder-layout';

interface ReferenceOverlayProps {
  source: PhotoProps['source'];
  size: Size;
  opacity: number;
  isRotated: boolean;
}

export function ReferenceOverlay({ source, size, opacity, isRotated }: ReferenceOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [phoneRotation, setPhoneRotation] = useState<RotationDirection>('counterclockwise');

  useEffect(() => (isRotated ? camera.subscribeToRotation(setPhoneRotation) : undefined), [camera, isRotated]);

  // The overlay rotates in the opposite direction, which keeps it upright.
  const transform = [{ rotate: phoneRotation === 'clockwise' ? '-90deg' : '90deg' }];

  return (
    <View
      accessible
      role="img"
      aria-label={t('camera.overlay')}
      style={[styles.overlay, size, { opacity }, isRotated && { transform }]}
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
});
