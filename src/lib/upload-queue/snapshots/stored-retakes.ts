import type { Schemas } from '@/lib/api';

import type { QueueEntry, Records } from '../records';
import { deleteRecord, saveRecord } from '../storage/record-storage';
import type { UploadQueue } from '../upload-queue';
import { deleteUnusedReferences } from './reference-photos';

type RetakeRequest = Schemas['RetakeRequest'];
type CheckPhotoEntry = Extract<QueueEntry, { type: 'uploadCheckPhoto' }>;

/** A response can predate an acknowledgement, so the shots that the stored record knows about count too. */
function getRetakenShotIds(storedRetakes: RetakeRequest[], retake: RetakeRequest): string[] {
  const storedShotIds = storedRetakes.find(({ id }) => id === retake.id)?.retakenShotIds ?? [];
  return [...new Set([...retake.retakenShotIds, ...storedShotIds])];
}

export function storeRetakes(queue: UploadQueue, retakes: RetakeRequest[]): Promise<void> {
  return queue.runExclusive(async () => {
    for (const retake of retakes) {
      const retakenShotIds = getRetakenShotIds(queue.store.getState().retakes, retake);
      await saveRecord(queue, 'retakes', { ...retake, retakenShotIds, lastUsedAt: new Date().toISOString() });
    }
  });
}

export function deleteClosedRetakes(queue: UploadQueue, openRetakes: RetakeRequest[]): Promise<void> {
  return queue.runExclusive(async () => {
    for (const { id } of queue.store.getState().retakes) {
      if (!openRetakes.some((retake) => retake.id === id)) await deleteRecord(queue, 'retakes', id);
    }
    await deleteUnusedReferences(queue);
  });
}

export function getRetakeEntries(entries: QueueEntry[], retakeRequestId: string): CheckPhotoEntry[] {
  return entries
    .filter((entry) => entry.type === 'uploadCheckPhoto')
    .filter((entry) => entry.retakeRequestId === retakeRequestId);
}

export function getRemainingRetakeShots(
  { entries, retakes }: Pick<Records, 'entries' | 'retakes'>,
  retake: RetakeRequest,
): Schemas['SnapshotShot'][] {
  const queuedShotIds = getRetakeEntries(entries, retake.id).map(({ shot }) => shot.id);
  const capturedShotIds = [...getRetakenShotIds(retakes, retake), ...queuedShotIds];
  return retake.room.shots.filter(({ id }) => !capturedShotIds.includes(id));
}
