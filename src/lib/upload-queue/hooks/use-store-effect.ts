import { useEffect } from 'react';

import { reportUnexpectedError } from '../report-error';
import { prefetchReferences } from '../snapshots/reference-photos';
import type { UploadQueue } from '../upload-queue';
import { useUploadQueue } from './upload-queue-provider';

/** Calls `storeData` whenever a query's `data` changes, then downloads the reference photos that became necessary. */
export function useStoreEffect<Data>(
  data: Data | undefined,
  storeData: (queue: UploadQueue, data: Data) => Promise<void>,
): void {
  const queue = useUploadQueue();

  useEffect(() => {
    if (data === undefined) return;
    storeData(queue, data).then(
      () => prefetchReferences(queue),
      (error: unknown) => reportUnexpectedError(queue.services, error),
    );
  }, [queue, data, storeData]);
}
