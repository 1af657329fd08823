import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import { getMeanLuminance } from '../mean-luminance';
import type { LocalPhoto, PhotoProcessor } from '../photo-processor';

const JPEG_QUALITY = 0.8;
// Hermes has no JIT: jpeg-js needs milliseconds at this size and seconds at full size.
const LUMINANCE_LONG_EDGE = 64;

async function saveJpeg(image: ImageRef, maxLongEdge: number): Promise<LocalPhoto> {
  const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
  const context = ImageManipulator.manipulate(image);
  context.resize({ width: Math.round(image.width * scale), height: Math.round(image.height * scale) });
  const resizedImage = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await resizedImage
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => resizedImage.release());
  return { uri, width, height };
}

async function measureLuminance(image: ImageRef): Promise<number> {
  const thumbnail = await saveJpeg(image, LUMINANCE_LONG_EDGE);
  const thumbnailFile = new File(thumbnail.uri);
  const bytes = await thumbnailFile.bytes();
  thumbnailFile.delete();
  return getMeanLuminance(decode(bytes, { useTArray: true }).data);
}

export const devicePhotoProcessor: PhotoProcessor = {
  async processPhoto(uri, maxLongEdge) {
    // Loading applies the EXIF orientation, so the rendered image has the upright dimensions.
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync().finally(() => context.release());
    try {
      const photo = await saveJpeg(image, maxLongEdge);
      return { ...photo, meanLuminance: await measureLuminance(image) };
    } finally {
      image.release();
      new File(uri).delete();
    }
  },
};
