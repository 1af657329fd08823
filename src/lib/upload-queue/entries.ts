import type { LocalPhoto } from '@/services/photo-processor';

import type { Operation, QueueEntry } from './records';
import { getPhotoPath } from './storage/file-paths';
import { deleteRecord, saveRecord } from './storage/record-storage';
import type { UploadQueue } from './upload-queue';

/** Resolves once the operation and its photo would survive termination. It never waits for the network. */
export function enqueueOperation(queue: UploadQueue, operation: Operation, photo?: LocalPhoto): Promise<void> {
  const id = queue.services.createUuid();
  const createdAt = new Date().toISOString();

  return queue.runExclusive(async () => {
    // The file precedes the entry, so that no entry lacks its file.
    if (photo) await queue.services.photoFiles.moveFile(photo.uri, getPhotoPath(queue, id));
    await saveRecord(queue, 'entries', {
      ...operation,
      id,
      sequence: (queue.store.getState().entries.at(-1)?.sequence ?? 0) + 1,
      createdAt,
      photoSize: photo ? { width: photo.width, height: photo.height } : null,
      refusalCount: 0,
      refusalCode: null,
    });
  });
}

/** Call inside `queue.runExclusive`. */
export async function deleteEntries(queue: UploadQueue, entries: QueueEntry[]): Promise<void> {
  for (const entry of entries) {
    await deleteRecord(queue, 'entries', entry.id);
    if (entry.photoSize) await queue.services.photoFiles.deleteFile(getPhotoPath(queue, entry.id));
  }
}
