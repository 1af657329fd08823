import type { BackgroundTask, CaptureServices } from '@/services/capture-services';
import type { PhotoProcessor } from '@/services/photo-processor';

import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './fake-network-status';
import type { FakePhotoFiles } from './fake-photo-files';

interface FakeBackgroundTask extends BackgroundTask {
  runTask(): Promise<void>;
}

export interface FakeCaptureServices extends CaptureServices {
  camera: FakeCamera;
  photoFiles: FakePhotoFiles;
  network: FakeNetworkStatus;
  backgroundTask: FakeBackgroundTask;
}

/** What differs between the browser and Node. */
interface Runtime extends PhotoProcessor {
  getSampleUri(samplePath: string): string;
  photoFiles: FakePhotoFiles;
}

function createFakeBackgroundTask(): FakeBackgroundTask {
  let registeredTask: (() => Promise<void>) | undefined;
  return {
    async register(runTask) {
      registeredTask = runTask;
    },
    runTask: async () => registeredTask?.(),
  };
}

export function createFakeCaptureServices({ getSampleUri, processPhoto, photoFiles }: Runtime): FakeCaptureServices {
  return {
    camera: createFakeCamera(getSampleUri),
    photoProcessor: { processPhoto },
    photoFiles,
    network: createFakeNetworkStatus(),
    backgroundTask: createFakeBackgroundTask(),
    keepAwake: { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() },
  };
}
