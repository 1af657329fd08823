import type { QueueEntry } from './records';
import type { QueueState } from './upload-queue';

const MAX_REFUSAL_COUNT = 3;

/** A photo is `done` once its entry has left the queue. */
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

export function isFailed(entry: QueueEntry): boolean {
  return entry.refusalCount >= MAX_REFUSAL_COUNT;
}

/** False for `startInspection` and `discardInspection`, which contain no user input. */
export function hasUserWork({ type }: QueueEntry): boolean {
  return type !== 'startInspection' && type !== 'discardInspection';
}

export function countPhotos(entries: QueueEntry[]): number {
  return entries.filter((entry) => entry.photoSize !== null).length;
}

/** Returns why the queued entries are not reaching the server, or null if they are. */
export function getWaitReason({ isOnline, retryReason }: QueueState): QueueState['retryReason'] | 'offline' {
  return isOnline ? retryReason : 'offline';
}
