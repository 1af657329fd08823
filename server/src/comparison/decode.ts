import sharp from 'sharp';
import type { Size } from './geometry.ts';

/** Long edge, in pixels, at which photos are aligned and compared. */
const WORKING_LONG_EDGE = 384;

export interface RgbImage extends Size {
  /** Interleaved 8-bit sRGB. */
  data: Uint8Array;
}

export async function decodePhoto(bytes: Uint8Array): Promise<RgbImage> {
  const { data, info } = await sharp(bytes)
    .resize(WORKING_LONG_EDGE, WORKING_LONG_EDGE, { fit: 'inside' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
