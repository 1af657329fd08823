import type { LocalPhoto } from '@/services/photo-processor';

import type { NamedEntity, Operation, QueueEntry } from './records';
import { toSnapshotListing } from './snapshot-listing';
import { getPhotoPath } from './storage/file-paths';
import { deleteRecord, saveRecord } from './storage/record-storage';
import type { UploadQueue } from './upload-queue';

function toNamedEntity({ id, name }: NamedEntity): NamedEntity {
  return { id, name };
}

/** Callers pass whole listings and rooms, which would multiply the size of an entry. Android stores 6 MB in all. */
function omitExcessFields(operation: Operation): Operation {
  if (operation.type === 'startInspection') return { ...operation, listing: toSnapshotListing(operation.listing) };

  const listing = toNamedEntity(operation.listing);
  return 'room' in operation
    ? { ...operation, listing, room: toNamedEntity(operation.room) }
    : { ...operation, listing };
}

/** Resolves once the operation and its photo would survive termination. It never waits for the network. */
export function enqueueOperation(queue: UploadQueue, operation: Operation, photo?: LocalPhoto): Promise<void> {
  const id = queue.services.createUuid();
  const createdAt = new Date().toISOString();

  return queue.runExclusive(async () => {
    // The file precedes the entry, so that no entry lacks its file.
    if (photo) await queue.services.photoFiles.moveFile(photo.uri, getPhotoPath(queue, id));
    await saveRecord(queue, 'entries', {
      ...omitExcessFields(operation),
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
