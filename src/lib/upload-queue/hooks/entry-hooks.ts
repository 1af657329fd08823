import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';

import type { QueueEntry } from '../records';
import { getLocalUri } from '../storage/file-paths';
import { countPhotos, hasUserWork, isFailed } from '../upload-state';
import { useQueueState, useUploadQueue } from './upload-queue-provider';

interface QueuedReferenceShot {
  id: string;
  caption: string;
  uri: string;
  width: number;
  height: number;
  replacesShotId?: string;
  isFailed: boolean;
}

export function useUnsentPhotoCount(): number {
  return useQueueState((state) => countPhotos(state.entries));
}

/** Also true for a queued note or submission, which has no photo. */
export function useHasUnsentWork(): boolean {
  return useQueueState((state) => state.entries.some(hasUserWork));
}

/** An uploaded entry stays until the listing has been fetched again, so that its shot never disappears from a screen. */
function useEntriesUntilRefetch(): QueueEntry[] {
  const entries = useQueueState((state) => state.entries);
  const isFetching = useIsFetching({ queryKey: ['getListing'] }) > 0;
  const [entriesBeforeFetch, setEntriesBeforeFetch] = useState(entries);
  if (!isFetching && entries !== entriesBeforeFetch) setEntriesBeforeFetch(entries);

  return [...new Map([...entriesBeforeFetch, ...entries].map((entry) => [entry.id, entry])).values()];
}

export function useQueuedReferenceShots(roomId: string): QueuedReferenceShot[] {
  const queue = useUploadQueue();
  const entries = useEntriesUntilRefetch();

  return entries.flatMap((entry) => {
    if (entry.type !== 'uploadReferenceShot' || entry.room.id !== roomId || !entry.photoSize) return [];
    const { id, caption, replacesShotId, photoSize } = entry;
    return { id, caption, replacesShotId, ...photoSize, uri: getLocalUri(queue, id), isFailed: isFailed(entry) };
  });
}
