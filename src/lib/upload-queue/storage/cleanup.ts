import { differenceInDays } from 'date-fns/differenceInDays';

import { deleteUnusedReferences } from '../snapshots/reference-photos';
import type { UploadQueue } from '../upload-queue';
import { getPhotoDirectory, getPhotoPath } from './file-paths';
import { deleteRecord, listRecordIds } from './record-storage';

const SNAPSHOT_RETENTION_DAYS = 7;

function isExpired({ lastUsedAt }: { lastUsedAt: string }): boolean {
  return differenceInDays(new Date(), lastUsedAt) >= SNAPSHOT_RETENTION_DAYS;
}

async function deleteUnusedRecords(queue: UploadQueue): Promise<void> {
  const { entries, inspections, listings, retakes } = queue.store.getState();
  const queuedInspectionIds = new Set(entries.map((entry) => entry.inspectionId));

  for (const inspection of inspections.filter(({ id }) => !queuedInspectionIds.has(id))) {
    if (inspection.status !== 'in_progress' || isExpired(inspection)) {
      await deleteRecord(queue, 'inspections', inspection.id);
    }
  }
  for (const retake of retakes.filter(({ inspectionId }) => !queuedInspectionIds.has(inspectionId))) {
    if (isExpired(retake)) await deleteRecord(queue, 'retakes', retake.id);
  }
  for (const listing of listings.filter(({ isSavedOffline }) => !isSavedOffline)) {
    if (isExpired(listing)) await deleteRecord(queue, 'listings', listing.id);
  }
}

/** A file has no entry if the app was terminated between the two writes that add or delete a photo. */
async function deleteOrphanedPhotos(queue: UploadQueue): Promise<void> {
  const { photoFiles } = queue.services;
  const directory = getPhotoDirectory(queue);
  const entryIds = await listRecordIds(queue, 'entries');
  const queuedPaths = new Set(entryIds.map((id) => getPhotoPath(queue, id)));

  for (const fileName of await photoFiles.listFileNames(directory)) {
    const path = `${directory}/${fileName}`;
    if (!queuedPaths.has(path)) await photoFiles.deleteFile(path);
  }
}

export function deleteUnusedData(queue: UploadQueue): Promise<void> {
  return queue.runExclusive(async () => {
    await deleteUnusedRecords(queue);
    await deleteUnusedReferences(queue);
    await deleteOrphanedPhotos(queue);
  });
}
