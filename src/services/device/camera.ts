import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraService } from '../camera';
import { DeviceCameraView } from './device-camera-view';
import { subscribeToRotation } from './rotation';

export const deviceCamera: CameraService = {
  CameraView: DeviceCameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
  subscribeToRotation,
};
