import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../camera';

export function DeviceCameraView({ ref, caption, isTorchOn, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) {
        throw new Error('takePhoto was called while CameraView is unmounted');
      }
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.95, shutterSound: false });
      return uri;
    },
  }));

  // Without `ratio`, Android crops the preview but not the photo. The default `autofocus` is continuous.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={caption}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
