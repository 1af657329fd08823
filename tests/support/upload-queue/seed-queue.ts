import type { QueueEntry } from '@/lib/upload-queue';
import { loadRecords, saveRecord } from '@/lib/upload-queue/storage/record-storage';
import { createUploadQueue, type QueueServices } from '@/lib/upload-queue/upload-queue';

import { createCurrentUser } from '../fixtures/accounts';
import { enqueuePhoto } from './queue-harness';

const PHOTOS_PER_INSPECTION = 10;

/** Leaves photos in the default test user's stored queue, as an earlier launch would have. */
export async function seedQueue(
  services: QueueServices,
  photoCount: number,
  refusal?: Pick<QueueEntry, 'refusalCount' | 'refusalCode'>,
): Promise<void> {
  const options = { userId: createCurrentUser().id, services, signal: new AbortController().signal };
  const queue = createUploadQueue(options, await loadRecords(options));

  for (let index = 0; index < photoCount; index += 1) {
    await enqueuePhoto(queue, { inspectionId: `inspection-${Math.floor(index / PHOTOS_PER_INSPECTION) + 1}` });
  }
  for (const entry of refusal ? queue.store.getState().entries : []) {
    await saveRecord(queue, 'entries', { ...entry, ...refusal });
  }
}
