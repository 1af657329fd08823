import sharp from 'sharp';
import type { Size } from './geometry.ts';

/** Photos are aligned and compared at about this many pixels, the resolution that the model was trained at. */
const WORKING_PIXEL_COUNT = 76800;
/** The model requires width and height to be multiples of this. */
const SIZE_MULTIPLE = 16;
const MAX_ASPECT_RATIO = 3;

export interface RgbImage extends Size {
  /** Interleaved 8-bit sRGB. */
  data: Uint8Array;
}

/** Decodes a normalized photo at the working resolution. */
export async function decodePhoto(bytes: Uint8Array): Promise<RgbImage> {
  const photo = sharp(bytes);
  const size = getWorkingSize(await photo.metadata());
  const data = await photo
    .resize({ ...size, fit: 'fill', kernel: 'cubic' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return { ...size, data };
}

/** Rotates clockwise by a multiple of 90 degrees. */
export async function rotateImage(image: RgbImage, degrees: number): Promise<RgbImage> {
  if (degrees === 0) return image;
  const { data, info } = await sharp(image.data, { raw: { width: image.width, height: image.height, channels: 3 } })
    .rotate(degrees)
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

function getWorkingSize({ width, height }: Size): Size {
  const aspectRatio = Math.min(Math.max(width / height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return {
    width: Math.round(Math.sqrt(WORKING_PIXEL_COUNT * aspectRatio) / SIZE_MULTIPLE) * SIZE_MULTIPLE,
    height: Math.round(Math.sqrt(WORKING_PIXEL_COUNT / aspectRatio) / SIZE_MULTIPLE) * SIZE_MULTIPLE,
  };
}
