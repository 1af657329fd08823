import { isAccessError } from '@/lib/api';

import type { SnapshotListing, StoredListing } from '../records';
import { toSnapshotListing } from '../snapshot-listing';
import { deleteRecord, saveRecord } from '../storage/record-storage';
import type { UploadQueue } from '../upload-queue';
import { deleteUnusedReferences } from './reference-photos';

function saveListing(queue: UploadQueue, listing: SnapshotListing, isSavedOffline: boolean): Promise<void> {
  const lastUsedAt = new Date().toISOString();
  return saveRecord(queue, 'listings', { ...toSnapshotListing(listing), isSavedOffline, lastUsedAt });
}

function getSavedListings({ store }: UploadQueue): StoredListing[] {
  return store.getState().listings.filter(({ isSavedOffline }) => isSavedOffline);
}

function isListingSaved(queue: UploadQueue, listingId: string): boolean {
  return getSavedListings(queue).some(({ id }) => id === listingId);
}

/** Stores `listing` as the last one opened. It stays saved for offline, or not, unless `isSavedOffline` is given. */
export function storeListing(queue: UploadQueue, listing: SnapshotListing, isSavedOffline?: boolean): Promise<void> {
  return queue.runExclusive(async () => {
    await saveListing(queue, listing, isSavedOffline ?? isListingSaved(queue, listing.id));
    for (const other of queue.store.getState().listings) {
      if (other.id !== listing.id && !other.isSavedOffline) await deleteRecord(queue, 'listings', other.id);
    }
    await deleteUnusedReferences(queue);
  });
}

/** Updates each saved listing's snapshot, and deletes those that the user can no longer access. */
export async function refreshSavedListings(queue: UploadQueue): Promise<void> {
  const { services, signal } = queue;

  for (const { id } of getSavedListings(queue)) {
    const listing = await services.apiClient
      .getListing({ path: { listingId: id } }, { signal })
      .catch((error: unknown) => {
        if (isAccessError(error)) return null;
        throw error;
      });
    await queue.runExclusive(async () => {
      if (!listing) await deleteRecord(queue, 'listings', id);
      else if (isListingSaved(queue, id)) await saveListing(queue, listing, true);
    });
  }
  await queue.runExclusive(() => deleteUnusedReferences(queue));
}
