import type { Schemas } from '@/lib/api';

import { getLocalInspections } from '../local-inspections';
import { reportUnexpectedError } from '../report-error';
import { getShots } from '../snapshot-listing';
import { getReferencePath } from '../storage/file-paths';
import type { QueueState, UploadQueue } from '../upload-queue';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Returns the photos of each inspection, retake and listing that the user may still work on, most urgent first. */
function getRequiredPhotoSets(state: QueueState): Schemas['StoredPhoto'][][] {
  const openInspections = getLocalInspections(state).filter(
    ({ id, status }) => status === 'in_progress' || state.entries.some(({ inspectionId }) => inspectionId === id),
  );
  return [
    ...openInspections.map(({ listing }) => getShots(listing.snapshot)),
    ...state.retakes.map(({ room, photo }) => [...room.shots, photo]),
    ...state.listings.map(({ snapshot }) => getShots(snapshot)),
  ];
}

async function downloadReference(queue: UploadQueue, mediaKey: string): Promise<void> {
  const { services, store, signal } = queue;
  const bytes = await services.apiClient.getMedia(
    { path: { mediaKey }, query: { size: 'medium' } },
    { signal, timeoutMs: DOWNLOAD_TIMEOUT_MS },
  );
  await queue.runExclusive(async () => {
    await services.photoFiles.writeFile(getReferencePath(queue, mediaKey), bytes);
    store.setState((state) => ({ storedMediaKeys: new Set(state.storedMediaKeys).add(mediaKey) }));
  });
}

/** Downloads the missing photos one at a time, which leaves bandwidth for uploads. Rejects at the first failure. */
export async function downloadReferences(queue: UploadQueue, photos: Schemas['StoredPhoto'][]): Promise<void> {
  for (const { mediaKey } of photos) {
    if (queue.store.getState().storedMediaKeys.has(mediaKey)) continue;

    const download =
      queue.downloads.get(mediaKey) ??
      downloadReference(queue, mediaKey).finally(() => queue.downloads.delete(mediaKey));
    queue.downloads.set(mediaKey, download);
    await download;
  }
}

/** Never rejects: the camera falls back to the server's copy, and the next reconnection tries again. */
export async function prefetchReferences(queue: UploadQueue): Promise<void> {
  for (const photos of getRequiredPhotoSets(queue.store.getState())) {
    await downloadReferences(queue, photos).catch((error: unknown) => reportUnexpectedError(queue.services, error));
  }
}

/** Call inside `queue.runExclusive`. */
export async function deleteUnusedReferences(queue: UploadQueue): Promise<void> {
  const state = queue.store.getState();
  const requiredKeys = new Set(getRequiredPhotoSets(state).flatMap((photos) => photos.map(({ mediaKey }) => mediaKey)));
  const storedKeys = [...state.storedMediaKeys];

  queue.store.setState({ storedMediaKeys: new Set(storedKeys.filter((mediaKey) => requiredKeys.has(mediaKey))) });
  for (const mediaKey of storedKeys) {
    if (!requiredKeys.has(mediaKey)) await queue.services.photoFiles.deleteFile(getReferencePath(queue, mediaKey));
  }
}
