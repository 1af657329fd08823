// What the user can do with an entry that the server keeps refusing.
import type { LocalPhoto } from '@/services/photo-processor';

import { deleteEntries, enqueueOperation } from './entries';
import type { OpenQueue } from './open-queue';
import type { QueueEntry } from './records';
import { saveRecord } from './storage/record-storage';
import type { UploadQueue } from './upload-queue';
import { isFailed } from './upload-state';

/** Returns the failed ones among `entries` to the queue, and sends it without waiting for any backoff. */
export async function retryEntries(queue: OpenQueue, entries: QueueEntry[]): Promise<void> {
  const entryIds = new Set(entries.map(({ id }) => id));
  await queue.runExclusive(async () => {
    for (const entry of queue.store.getState().entries.filter(isFailed)) {
      if (entryIds.has(entry.id)) await saveRecord(queue, 'entries', { ...entry, refusalCount: 0, refusalCode: null });
    }
  });
  queue.sender.restart();
}

export async function replacePhoto(queue: UploadQueue, entry: QueueEntry, photo: LocalPhoto): Promise<void> {
  await enqueueOperation(queue, entry, photo);
  await queue.runExclusive(() => deleteEntries(queue, [entry]));
}

/** Returns the other entries that the server would refuse without `entry`. */
export function getDependentEntries(entries: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const siblings = entries.filter(({ id, inspectionId }) => id !== entry.id && inspectionId === entry.inspectionId);
  switch (entry.type) {
    case 'startInspection':
      return siblings;
    case 'uploadCheckPhoto':
      return siblings.filter(({ type }) => type === 'submitInspection');
    default:
      return [];
  }
}

export function removeEntry(queue: UploadQueue, entry: QueueEntry): Promise<void> {
  return queue.runExclusive(() =>
    deleteEntries(queue, [...getDependentEntries(queue.store.getState().entries, entry), entry]),
  );
}
