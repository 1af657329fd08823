import { AppState } from 'react-native';

import { reportUnexpectedError } from './report-error';
import { startSender, type Sender } from './sending/sender';
import { prefetchReferences } from './snapshots/reference-photos';
import { refreshSavedListings } from './snapshots/stored-listings';
import { deleteUnusedData } from './storage/cleanup';
import { getReferenceDirectory } from './storage/file-paths';
import { loadRecords } from './storage/record-storage';
import { createUploadQueue, type UploadQueue } from './upload-queue';

export interface OpenQueue extends UploadQueue {
  sender: Sender;
}

async function refreshSnapshots(queue: UploadQueue): Promise<void> {
  await refreshSavedListings(queue).catch((error: unknown) => reportUnexpectedError(queue.services, error));
  await prefetchReferences(queue);
}

async function refreshNetworkStatus({ services, store }: UploadQueue): Promise<void> {
  store.setState({ isOnline: await services.network.isOnline() });
}

function restartOnReconnect(queue: OpenQueue): () => void {
  return queue.services.network.subscribe((isOnline) => {
    // Android repeats the event whenever the signal strength changes.
    const hasReconnected = isOnline && !queue.store.getState().isOnline;
    queue.store.setState({ isOnline });
    if (hasReconnected) {
      queue.sender.restart();
      void refreshSnapshots(queue);
    }
  });
}

/** A request that was in flight when the system suspended the app may never complete. */
function restartOnForeground(queue: OpenQueue): () => void {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      queue.sender.restart();
      void refreshNetworkStatus(queue);
      void prefetchReferences(queue);
    }
  });
  return () => subscription.remove();
}

/** Loads the queue of `userId` and sends it until `signal` is aborted. */
export async function openQueue(options: Pick<UploadQueue, 'userId' | 'services' | 'signal'>): Promise<OpenQueue> {
  const { services, signal } = options;
  const loadedQueue = createUploadQueue(options, await loadRecords(options));
  const mediaKeys = await services.photoFiles.listFileNames(getReferenceDirectory(loadedQueue));
  loadedQueue.store.setState({ storedMediaKeys: new Set(mediaKeys) });
  await deleteUnusedData(loadedQueue).catch((error: unknown) => reportUnexpectedError(services, error));

  const queue = { ...loadedQueue, sender: startSender(loadedQueue) };
  if (!signal.aborted) {
    signal.addEventListener('abort', restartOnReconnect(queue));
    signal.addEventListener('abort', restartOnForeground(queue));
    void refreshNetworkStatus(queue);
    void refreshSnapshots(queue);
  }
  return queue;
}
