import { getMeanLuminance } from '@/services/mean-luminance';
import type { ProcessedPhoto } from '@/services/photo-processor';

import { createBrowserPhotoFiles } from './browser-photo-files';
import { createFakeCaptureServices, type FakeCaptureServices } from '../fakes/fake-capture-services';

const THUMBNAIL_SIZE = 64;
// A phone needs at least this long for a photo, which is what absorbs a double tap.
const PROCESSING_DELAY_MS = 300;
const AIRPLANE_MODE_KEY = 'dev/airplane-mode';
const samples = require.context('../../server/dev/photos', true, /(clean|defect|too-dark)\.jpg$/);

async function processPhoto(uri: string): Promise<ProcessedPhoto> {
  await new Promise((resolve) => setTimeout(resolve, PROCESSING_DELAY_MS));
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const context = new OffscreenCanvas(THUMBNAIL_SIZE, THUMBNAIL_SIZE).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(bitmap, 0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const { data } = context.getImageData(0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  return { uri, width: bitmap.width, height: bitmap.height, meanLuminance: getMeanLuminance(new Uint8Array(data)) };
}

export function createBrowserCaptureServices(): FakeCaptureServices {
  const services = createFakeCaptureServices({
    photoFiles: createBrowserPhotoFiles(),
    getSampleUri: (samplePath) => samples<{ uri: string }>(`./${samplePath}`).uri,
    processPhoto,
  });

  // Airplane mode survives a page reload, which then acts as a cold launch without a connection.
  services.network.setOnline(sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'on');
  services.network.subscribe((isOnline) => sessionStorage.setItem(AIRPLANE_MODE_KEY, isOnline ? 'off' : 'on'));
  return services;
}
