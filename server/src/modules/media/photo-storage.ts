import { randomUUID } from 'node:crypto';
import { mediaObjects } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import type { StoredPhoto, UploadedPhoto } from './schemas.ts';

export interface ListingScope {
  orgId: string;
  listingId: string;
}

function createMediaKey(): string {
  return `${randomUUID()}.jpg`;
}

/** Writes the bytes before the row, so a committed row always has its bytes. */
export async function storePhoto(
  { tx, mediaStore }: TransactionContext,
  { orgId, listingId }: ListingScope,
  { bytes, width, height }: UploadedPhoto,
): Promise<StoredPhoto> {
  const mediaKey = createMediaKey();
  await mediaStore.writeObject(mediaKey, bytes);
  await tx.insert(mediaObjects).values({ key: mediaKey, orgId, listingId });
  return { mediaKey, width, height };
}

/** Returns `photos`, which must not be empty, each with the mediaKey of an independent copy in the given listing. */
export async function copyPhotos<Photo extends StoredPhoto>(
  { tx, mediaStore }: TransactionContext,
  { orgId, listingId }: ListingScope,
  photos: Photo[],
): Promise<Photo[]> {
  const copies = await Promise.all(
    photos.map(async (photo) => {
      const mediaKey = createMediaKey();
      await mediaStore.copyObject(photo.mediaKey, mediaKey);
      return { ...photo, mediaKey };
    }),
  );
  await tx.insert(mediaObjects).values(copies.map(({ mediaKey }) => ({ key: mediaKey, orgId, listingId })));
  return copies;
}
