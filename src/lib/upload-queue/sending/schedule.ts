import type { QueueEntry } from '../records';
import { isFailed } from '../upload-state';

const INITIAL_BACKOFF_MS = 1_000;
export const MAX_BACKOFF_MS = 60_000;

/** Entries of one group are sent in order, one at a time. Groups are independent. */
export function getGroupId(entry: QueueEntry): string {
  return entry.type === 'uploadReferenceShot' ? entry.room.id : entry.inspectionId;
}

/** A group's oldest entry of the lowest rank is its head. A failed head blocks the group until the user resolves it. */
function getRank(entry: QueueEntry): number {
  switch (entry.type) {
    case 'startInspection':
      return 0;
    // The server needs every shot before the submission, including a photo that was shot again after submitting.
    case 'uploadCheckPhoto':
      return isFailed(entry) ? 1 : 0;
    case 'submitInspection':
      return 2;
    default:
      return isFailed(entry) ? 3 : 0;
  }
}

/** Returns the entry that each group sends next. */
export function getNextEntries(entries: QueueEntry[]): QueueEntry[] {
  const headsByGroupId = new Map<string, QueueEntry>();
  for (const entry of entries) {
    const groupId = getGroupId(entry);
    const head = headsByGroupId.get(groupId);
    if (!head || getRank(entry) < getRank(head)) headsByGroupId.set(groupId, entry);
  }
  return [...headsByGroupId.values()].filter((entry) => !isFailed(entry));
}

/** The jitter keeps a hotel's phones from retrying together after an outage. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
