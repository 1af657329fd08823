import type { QueueEntry } from '../records';
import type { UploadQueue } from '../upload-queue';
import type { Outcome } from './outcome';
import { getBackoffMs, getGroupId, getNextEntries, MAX_BACKOFF_MS } from './schedule';
import { sendEntry } from './send-entry';

// Leaves a connection to the server free for the screens: iOS opens as few as 4.
const MAX_CONCURRENT_REQUESTS = 3;
const EARLIEST_TIME = Number.MIN_SAFE_INTEGER;

export interface Sender {
  /** Aborts the requests in flight, clears every backoff and sends again. */
  restart(): void;
  /** Resolves once no request is in flight: the queue is empty, or every group is waiting. */
  waitUntilIdle(): Promise<void>;
}

/** Sends the queue's entries until `queue.signal` is aborted. All times are `performance.now()` values. */
export function startSender(queue: UploadQueue): Sender {
  const controllersByGroupId = new Map<string, AbortController>();
  const attempts = new Set<Promise<void>>();
  const schedulesByGroupId = new Map<string, { failureCount: number; dueAt: number }>();
  let pausedUntil = EARLIEST_TIME;
  let restartCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleGroup(groupId: string, outcome: Outcome): void {
    const now = performance.now();
    if (outcome.result === 'acknowledged') {
      schedulesByGroupId.set(groupId, { failureCount: 0, dueAt: now });
    } else {
      const failureCount = (schedulesByGroupId.get(groupId)?.failureCount ?? 0) + 1;
      schedulesByGroupId.set(groupId, { failureCount, dueAt: now + getBackoffMs(failureCount) });
    }
    if (outcome.result === 'pause') pausedUntil = now + MAX_BACKOFF_MS;
    queue.store.setState('reason' in outcome ? { retryReason: outcome.reason } : { retryReason: null, isOnline: true });
  }

  function startAttempt(entry: QueueEntry): void {
    const groupId = getGroupId(entry);
    const initialRestartCount = restartCount;
    const controller = new AbortController();
    controllersByGroupId.set(groupId, controller);

    const attempt = sendEntry(queue, entry, controller).then((outcome) => {
      controllersByGroupId.delete(groupId);
      attempts.delete(attempt);
      // An attempt that a restart aborted does not increase the backoff.
      if (restartCount === initialRestartCount) scheduleGroup(groupId, outcome);
      sendDueEntries();
    });
    attempts.add(attempt);
  }

  function sendDueEntries(): void {
    clearTimeout(timer);
    if (queue.signal.aborted) return;

    // The group that has waited longest goes first, so a backlog does not delay the current inspection.
    const candidates = getNextEntries(queue.store.getState().entries)
      .filter((entry) => !controllersByGroupId.has(getGroupId(entry)))
      .map((entry) => ({ entry, dueAt: schedulesByGroupId.get(getGroupId(entry))?.dueAt ?? EARLIEST_TIME }))
      .sort((first, second) => first.dueAt - second.dueAt)
      .slice(0, MAX_CONCURRENT_REQUESTS - controllersByGroupId.size);

    for (const { entry, dueAt } of candidates) {
      const delayMs = Math.max(dueAt, pausedUntil) - performance.now();
      if (delayMs > 0) {
        timer = setTimeout(sendDueEntries, Math.ceil(delayMs));
        return;
      }
      startAttempt(entry);
    }
  }

  function restart(): void {
    restartCount += 1;
    controllersByGroupId.forEach((controller) => controller.abort());
    schedulesByGroupId.clear();
    pausedUntil = EARLIEST_TIME;
    queue.store.setState({ retryReason: null });
    sendDueEntries();
  }

  async function waitUntilIdle(): Promise<void> {
    while (attempts.size > 0) await Promise.all(attempts);
  }

  queue.store.subscribe((state, previousState) => {
    if (state.entries !== previousState.entries) sendDueEntries();
  });
  queue.signal.addEventListener('abort', () => {
    clearTimeout(timer);
    controllersByGroupId.forEach((controller) => controller.abort());
  });
  sendDueEntries();

  return { restart, waitUntilIdle };
}
