import { useState } from 'react';

import type { PhotoSource } from '@/design';
import { useMediaSource, type MediaSize } from '@/lib/media';

import type { SnapshotListing, StoredListing } from '../records';
import { getShots } from '../snapshot-listing';
import { downloadReferences } from '../snapshots/reference-photos';
import { storeListing } from '../snapshots/stored-listings';
import { getReferencePath } from '../storage/file-paths';
import { useQueueState, useUploadQueue } from './upload-queue-provider';
import { useStoreEffect } from './use-store-effect';

interface OfflineSave {
  /** `saved` only while every reference photo is on the phone. */
  status: 'unsaved' | 'saving' | 'saved';
  /** Rejects if a reference photo cannot be downloaded. */
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useStoreOpenedListing(listing: SnapshotListing | undefined): void {
  useStoreEffect(listing, storeListing);
}

export function useStoredListings(): StoredListing[] {
  const listings = useQueueState((state) => state.listings);
  return [...listings].sort((first, second) => first.name.localeCompare(second.name, undefined, { numeric: true }));
}

export function useStoredListing(listingId: string): StoredListing | undefined {
  return useQueueState((state) => state.listings.find(({ id }) => id === listingId));
}

export function useOfflineSave(listing: SnapshotListing): OfflineSave {
  const queue = useUploadQueue();
  const [isSaving, setIsSaving] = useState(false);
  const shots = getShots(listing.snapshot);
  const isMarked = useStoredListing(listing.id)?.isSavedOffline;
  const hasEveryPhoto = useQueueState((state) => shots.every(({ mediaKey }) => state.storedMediaKeys.has(mediaKey)));

  function save(): Promise<void> {
    setIsSaving(true);
    return storeListing(queue, listing, true)
      .then(() => downloadReferences(queue, shots))
      .finally(() => setIsSaving(false));
  }

  const idleStatus = isMarked && hasEveryPhoto ? 'saved' : 'unsaved';
  return { status: isSaving ? 'saving' : idleStatus, save, remove: () => storeListing(queue, listing, false) };
}

/** Returns a function that builds a reference photo's source: the file on the phone if present, else the server's. */
export function useReferenceSource(): (mediaKey: string, size: MediaSize) => PhotoSource {
  const queue = useUploadQueue();
  const storedMediaKeys = useQueueState((state) => state.storedMediaKeys);
  const getMediaSource = useMediaSource();

  return (mediaKey, size) =>
    storedMediaKeys.has(mediaKey)
      ? { uri: queue.services.photoFiles.getUri(getReferencePath(queue, mediaKey)) }
      : getMediaSource(mediaKey, size);
}
