import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { decode } from 'jpeg-js';

import { getMeanLuminance } from '@/services/mean-luminance';
import type { ProcessedPhoto } from '@/services/photo-processor';

import { createFakeCaptureServices, type FakeCaptureServices } from '@dev/fakes/fake-capture-services';
import { createFakePhotoFiles } from '@dev/fakes/fake-photo-files';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../server/dev/photos');
const measuredPhotos = new Map<string, ProcessedPhoto>();

function measurePhoto(uri: string): ProcessedPhoto {
  const { width, height, data } = decode(readFileSync(fileURLToPath(uri)), { useTArray: true });
  return { uri, width, height, meanLuminance: getMeanLuminance(data) };
}

export function createNodeCaptureServices(): FakeCaptureServices {
  return createFakeCaptureServices({
    photoFiles: createFakePhotoFiles(),
    getSampleUri: (samplePath) => pathToFileURL(path.join(SAMPLE_DIRECTORY, samplePath)).href,
    async processPhoto(uri) {
      const photo = measuredPhotos.get(uri) ?? measurePhoto(uri);
      measuredPhotos.set(uri, photo);
      return photo;
    },
  });
}
