import { getLocalUri } from '../storage/file-paths';
import { countPhotos, isFailed } from '../upload-state';
import { useQueueState, useUploadQueue } from './upload-queue-provider';

export interface QueuedReferenceShot {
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

export function useQueuedReferenceShots(roomId: string): QueuedReferenceShot[] {
  const queue = useUploadQueue();
  const entries = useQueueState((state) => state.entries);

  return entries.flatMap((entry) => {
    if (entry.type !== 'uploadReferenceShot' || entry.room.id !== roomId || !entry.photoSize) return [];
    const { id, caption, replacesShotId, photoSize } = entry;
    return { id, caption, replacesShotId, ...photoSize, uri: getLocalUri(queue, id), isFailed: isFailed(entry) };
  });
}
