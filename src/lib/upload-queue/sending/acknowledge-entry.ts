import { deleteEntries } from '../entries';
import { applyEntry } from '../local-inspections';
import type { QueueEntry } from '../records';
import { saveRecord } from '../storage/record-storage';
import type { UploadQueue } from '../upload-queue';

/** An earlier photo of the same shot is still queued only if it failed. Sent later, it would count as the latest. */
function isReplacedBy(entry: QueueEntry, laterEntry: QueueEntry): boolean {
  return (
    entry.type === 'uploadCheckPhoto' &&
    laterEntry.type === 'uploadCheckPhoto' &&
    entry.inspectionId === laterEntry.inspectionId &&
    entry.shot.id === laterEntry.shot.id &&
    entry.sequence < laterEntry.sequence
  );
}

/** `entry` is deleted last, so that after a termination it is sent again and the earlier steps are repeated. */
export function acknowledgeEntry(queue: UploadQueue, entry: QueueEntry): Promise<void> {
  return queue.runExclusive(async () => {
    const { entries, inspections, retakes } = queue.store.getState();

    const inspection = applyEntry(
      inspections.find(({ id }) => id === entry.inspectionId),
      entry,
    );
    if (inspection) await saveRecord(queue, 'inspections', inspection);

    const retake = entry.type === 'uploadCheckPhoto' && retakes.find(({ id }) => id === entry.retakeRequestId);
    if (retake) {
      await saveRecord(queue, 'retakes', { ...retake, retakenShotIds: [...retake.retakenShotIds, entry.shot.id] });
    }

    await deleteEntries(queue, [...entries.filter((other) => isReplacedBy(other, entry)), entry]);
  });
}
