import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { CaptureServices } from '../capture-services';
import { deviceBackgroundTask } from './background-task';
import { deviceCamera } from './camera';
import { deviceNetworkStatus } from './network-status';
import { devicePhotoFiles } from './photo-files';
import { devicePhotoProcessor } from './photo-processor';

export function createDeviceCaptureServices(): CaptureServices {
  return {
    camera: deviceCamera,
    photoProcessor: devicePhotoProcessor,
    photoFiles: devicePhotoFiles,
    network: deviceNetworkStatus,
    backgroundTask: deviceBackgroundTask,
    keepAwake: { activate: () => activateKeepAwakeAsync(), deactivate: () => deactivateKeepAwake() },
  };
}
