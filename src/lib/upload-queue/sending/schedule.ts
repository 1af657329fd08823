import type { QueueEntry } from '../records';
import { isFailed } from '../upload-state';

const INITIAL_BACKOFF_MS = 1_000;
export const MAX_BACKOFF_MS = 60_000;

/** Entries of one group are sent in order, one at a time. Groups are independent. */
export function getGroupId(entry: QueueEntry): string {
  return entry.type === 'uploadReferenceShot' ? entry.room.id : entry.inspectionId;
}

function findNextEntry(group: QueueEntry[]): QueueEntry | undefined {
  const failedTypes = group.filter(isFailed).map(({ type }) => type);
  if (failedTypes.includes('startInspection')) return undefined;

  // The submission goes last, even after a photo that replaces a failed one: the server needs every shot first.
  const sendableEntries = group.filter((entry) => !isFailed(entry));
  const nextEntry = sendableEntries.find(({ type }) => type !== 'submitInspection');
  return nextEntry ?? (failedTypes.includes('uploadCheckPhoto') ? undefined : sendableEntries[0]);
}

/** Returns the entry that each group sends next. */
export function getNextEntries(entries: QueueEntry[]): QueueEntry[] {
  const groups = new Map<string, QueueEntry[]>();
  for (const entry of entries) {
    const group = groups.get(getGroupId(entry));
    if (group) group.push(entry);
    else groups.set(getGroupId(entry), [entry]);
  }
  return [...groups.values()].flatMap((group) => findNextEntry(group) ?? []);
}

/** The jitter keeps a hotel's phones from retrying together after an outage. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
