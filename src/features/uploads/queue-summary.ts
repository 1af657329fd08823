import type { TFunction } from 'i18next';

import { countPhotos, isFailed, type QueueEntry } from '@/lib/upload-queue';

/** A start or a discard holds none of the user's work, so it is shown only when it needs their attention. */
export function isVisibleEntry(entry: QueueEntry): boolean {
  return isFailed(entry) || (entry.type !== 'startInspection' && entry.type !== 'discardInspection');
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
