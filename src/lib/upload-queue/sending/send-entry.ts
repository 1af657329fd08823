import type { QueueEntry } from '../records';
import { reportUnexpectedError } from '../report-error';
import { getPhotoPath } from '../storage/file-paths';
import { saveRecord } from '../storage/record-storage';
import type { UploadQueue } from '../upload-queue';
import { acknowledgeEntry } from './acknowledge-entry';
import { classifyError, type Outcome } from './outcome';
import { getExpectedId, sendRequest } from './send-request';

// Counted from the latest progress event. A limit on the whole request would never let a slow link finish a photo.
const IDLE_TIMEOUT_MS = 60_000;

function setProgress({ store }: UploadQueue, entryId: string, progress: number | undefined): void {
  const progressByEntryId = { ...store.getState().progressByEntryId, [entryId]: progress };
  if (progress === undefined) delete progressByEntryId[entryId];
  store.setState({ progressByEntryId });
}

async function requestOutcome(queue: UploadQueue, entry: QueueEntry, controller: AbortController): Promise<Outcome> {
  // React Native reports a missing file as a network error, which would be retried forever.
  if (entry.photoSize && !queue.services.photoFiles.hasFile(getPhotoPath(queue, entry.id))) {
    return { result: 'refused', code: 'file_missing' };
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  function handleProgress(progress: number): void {
    if (controller.signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    setProgress(queue, entry.id, progress);
  }
  controller.signal.addEventListener('abort', () => {
    clearTimeout(timer);
    setProgress(queue, entry.id, undefined);
  });

  try {
    handleProgress(0);
    const options = { signal: controller.signal, timeoutMs: 0, onUploadProgress: handleProgress };
    const { id } = await sendRequest(queue, entry, options);
    return id === getExpectedId(entry) ? { result: 'acknowledged' } : { result: 'retry', reason: 'server' };
  } catch (error) {
    reportUnexpectedError(queue.services, error);
    return classifyError(error);
  } finally {
    // Stops the timer, and discards any progress event that axios delivers after the response.
    controller.abort();
  }
}

function recordRefusal(queue: UploadQueue, entryId: string, refusalCode: string): Promise<void> {
  return queue.runExclusive(async () => {
    const entry = queue.store.getState().entries.find(({ id }) => id === entryId);
    if (entry) await saveRecord(queue, 'entries', { ...entry, refusalCount: entry.refusalCount + 1, refusalCode });
  });
}

/** Makes one attempt and persists its outcome. Never rejects. */
export async function sendEntry(queue: UploadQueue, entry: QueueEntry, controller: AbortController): Promise<Outcome> {
  try {
    const outcome = await requestOutcome(queue, entry, controller);
    if (outcome.result === 'acknowledged') await acknowledgeEntry(queue, entry);
    if (outcome.result === 'refused') await recordRefusal(queue, entry.id, outcome.code);
    return outcome;
  } catch (storageError) {
    reportUnexpectedError(queue.services, storageError);
    return classifyError(storageError);
  }
}
