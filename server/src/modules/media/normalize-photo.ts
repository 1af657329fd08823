import pLimit from 'p-limit';
import sharp from 'sharp';
import { UnprocessableError } from '../../http/errors.ts';

const MAX_PIXEL_COUNT = 64_000_000;
const MAX_LONG_EDGE = 2048;
/** Optimized Huffman tables would save 5% of the size, but take half as long again and buffer the whole image. */
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
const MIN_MEAN_LUMA = 0.08;
/** The phone measures luma with another resampler; a photo that it accepted must not be rejected here. */
const LUMA_TOLERANCE = 0.005;
const LUMA_SAMPLE_SIZE = 64;
/** JPEG, PNG and WebP, in hex. Checked first, so that an upload never reaches sharp's other parsers, such as SVG. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// sharp runs on libuv's 4 threads, which token verification and file access need too. A burst of uploads that took
// them all would delay every other request.
const limitConcurrency = pLimit(2);

// Every photo is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

interface NormalizedPhoto {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Re-encodes an upload as an upright sRGB JPEG of at most MAX_LONG_EDGE pixels, without metadata or trailing data. */
export async function normalizePhoto(bytes: Buffer): Promise<NormalizedPhoto> {
  assertSupportedFormat(bytes);
  await assertPixelCount(bytes);
  return limitConcurrency(() => encodePhoto(bytes));
}

async function encodePhoto(bytes: Buffer): Promise<NormalizedPhoto> {
  const { data, info } = await sharp(bytes)
    .autoOrient()
    .resize(MAX_LONG_EDGE, MAX_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptError);

  await assertBrightness(data);
  return { bytes: data, width: info.width, height: info.height };
}

function assertSupportedFormat(bytes: Buffer): void {
  if (bytes.length === 0) throw new UnprocessableError('photo_empty', 'photo has 0 bytes');
  if (!SUPPORTED_SIGNATURE.test(bytes.toString('hex', 0, 12))) {
    throw new UnprocessableError('photo_unsupported_format', 'photo is not a JPEG, PNG or WebP file');
  }
}

async function assertPixelCount(bytes: Buffer): Promise<void> {
  // metadata() reads the header only.
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwCorruptError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new UnprocessableError(
      'photo_too_many_pixels',
      `photo has ${width}x${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
}

async function assertBrightness(jpeg: Buffer): Promise<void> {
  const meanLuma = await measureMeanLuma(jpeg);
  if (meanLuma < MIN_MEAN_LUMA - LUMA_TOLERANCE) {
    throw new UnprocessableError(
      'photo_too_dark',
      `photo has meanLuma=${meanLuma.toFixed(3)}; the minimum is ${MIN_MEAN_LUMA}`,
    );
  }
}

/** Returns the mean of gamma-encoded Rec. 601 luma, from 0 to 1. */
async function measureMeanLuma(jpeg: Buffer): Promise<number> {
  const rgb = await sharp(jpeg)
    .resize(LUMA_SAMPLE_SIZE, LUMA_SAMPLE_SIZE, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  let lumaSum = 0;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    lumaSum += 0.299 * rgb.readUInt8(offset) + 0.587 * rgb.readUInt8(offset + 1) + 0.114 * rgb.readUInt8(offset + 2);
  }
  return lumaSum / LUMA_SAMPLE_SIZE ** 2 / 255;
}

function throwCorruptError(error: Error): never {
  throw new UnprocessableError('photo_corrupt', `photo is truncated or damaged: ${error.message}`);
}
