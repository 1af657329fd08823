import type { AnnotatedImage, PhotoSource } from '@/design';
import { LIMITS, type Schemas } from '@/lib/api';
import { useQueuedReferenceShots, useReferenceSource } from '@/lib/upload-queue';

export const MAX_SHOT_COUNT = LIMITS.SnapshotRoom.shots.maxItems;

export type ShotItem = AnnotatedImage & { id: string; previewSource: PhotoSource } & (
    { uploadState: 'done'; shot: Schemas['SnapshotShot'] } | { uploadState: 'queued' | 'failed' }
  );

/** Returns a room's shots as they will be after the upload queue has drained. */
export function useShotItems(room: Schemas['SnapshotRoom']): ShotItem[] {
  const getReferenceSource = useReferenceSource();
  const queuedShots = useQueuedReferenceShots(room.id);

  const items = room.shots.map((shot): ShotItem => ({
    id: shot.id,
    label: shot.caption,
    width: shot.width,
    height: shot.height,
    source: getReferenceSource(shot.mediaKey, 'full'),
    previewSource: getReferenceSource(shot.mediaKey, 'medium'),
    uploadState: 'done',
    shot,
  }));

  for (const { id, caption, uri, width, height, replacesShotId, isFailed } of queuedShots) {
    const item: ShotItem = {
      id,
      label: caption,
      width,
      height,
      source: { uri },
      previewSource: { uri },
      uploadState: isFailed ? 'failed' : 'queued',
    };
    // The server already lists a queued shot's own id if only the response to its upload was lost.
    const index = room.shots.findIndex((shot) => shot.id === replacesShotId || shot.id === id);
    if (index === -1) items.push(item);
    else items[index] = item;
  }
  return items;
}
