import type { UploadQueue } from '../upload-queue';

export function getPhotoDirectory({ userId }: UploadQueue): string {
  return `upload-queue/${userId}/photos`;
}

export function getPhotoPath(queue: UploadQueue, entryId: string): string {
  return `${getPhotoDirectory(queue)}/${entryId}.jpg`;
}

export function getReferenceDirectory({ userId }: UploadQueue): string {
  return `upload-queue/${userId}/references`;
}

export function getReferencePath(queue: UploadQueue, mediaKey: string): string {
  return `${getReferenceDirectory(queue)}/${mediaKey}`;
}

/** The result changes when the app is updated, so it is never persisted. */
export function getLocalUri(queue: UploadQueue, entryId: string): string {
  return queue.services.photoFiles.getUri(getPhotoPath(queue, entryId));
}
