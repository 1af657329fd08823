import sharp from 'sharp';
import { MediaNotFoundError } from '../../adapters/media-store/media-store.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { PhotoSize } from './schemas.ts';

const LONG_EDGES = { thumbnail: 320, medium: 1024 };

export function resizePhoto(
  bytes: Buffer,
  { longEdge, quality }: { longEdge: number; quality: number },
): Promise<Buffer> {
  return sharp(bytes)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

/** A reduced size is created at its first request and cached in the media store. */
export async function readPhoto(
  { mediaStore, logger }: Pick<AppDependencies, 'mediaStore' | 'logger'>,
  mediaKey: string,
  size: PhotoSize,
): Promise<Buffer> {
  if (size === 'full') return mediaStore.readObject(mediaKey);

  const resizedKey = mediaKey.replace('.jpg', `.${size}.jpg`);
  try {
    return await mediaStore.readObject(resizedKey);
  } catch (error) {
    if (!(error instanceof MediaNotFoundError)) throw error;
  }

  const bytes = await resizePhoto(await mediaStore.readObject(mediaKey), { longEdge: LONG_EDGES[size], quality: 80 });
  // A full store must not prevent viewing the photos that it already holds.
  await mediaStore
    .writeObject(resizedKey, bytes)
    .catch((error: unknown) => logger.warn({ err: error, resizedKey }, 'resized photo was not cached'));
  return bytes;
}

/** Maps the key of a cached size to the mediaKey of its photo, and a mediaKey to itself. */
export function getOriginalKey(objectKey: string): string {
  return objectKey.replace(/\.\w+\.jpg$/, '.jpg');
}
