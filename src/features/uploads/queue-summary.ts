import type { TFunction } from 'i18next';

import { countPhotos, hasUserWork, isFailed, type QueueEntry } from '@/lib/upload-queue';

export function isVisibleEntry(entry: QueueEntry): boolean {
  return isFailed(entry) || hasUserWork(entry);
}

export function getQueueHeadline(t: TFunction, entries: QueueEntry[]): string {
  const failedEntries = entries.filter(isFailed);
  const state = failedEntries.length > 0 ? 'failed' : 'waiting';
  const countedEntries = state === 'failed' ? failedEntries : entries;
  const photoCount = countPhotos(countedEntries);

  return photoCount > 0
    ? t(`uploads.${state}.photos`, { count: photoCount })
    : t(`uploads.${state}.items`, { count: countedEntries.length });
}
