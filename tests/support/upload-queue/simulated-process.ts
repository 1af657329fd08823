import { openQueue, type OpenQueue } from '@/lib/upload-queue/open-queue';
import type { QueueServices } from '@/lib/upload-queue/upload-queue';

interface SimulatedProcess {
  /** Undefined while the queue is loading, and after termination. */
  getQueue(): OpenQueue | undefined;
  terminate(): void;
}

/** Opens a queue in a process that is terminated when it attempts more than `writeLimit` storage and file writes. */
export function startProcess(services: QueueServices, writeLimit: number): SimulatedProcess {
  const { keyValueStorage, photoFiles } = services;
  const controller = new AbortController();
  const { signal } = controller;
  let writeCount = 0;
  let queue: OpenQueue | undefined;

  function limitWrites<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ): (...parameters: Parameters) => Promise<void> {
    return (...parameters) => {
      writeCount += 1;
      if (writeCount > writeLimit) controller.abort();
      // In a terminated process, neither the write nor any code after it runs.
      return signal.aborted ? new Promise(() => undefined) : write(...parameters);
    };
  }

  const limitedServices = {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      setItem: limitWrites(keyValueStorage.setItem),
      removeItem: limitWrites(keyValueStorage.removeItem),
    },
    photoFiles: {
      ...photoFiles,
      moveFile: limitWrites(photoFiles.moveFile),
      deleteFile: limitWrites(photoFiles.deleteFile),
    },
  };
  void openQueue({ userId: 'marta', services: limitedServices, signal }).then((openedQueue) => {
    queue = openedQueue;
  });

  return { getQueue: () => (signal.aborted ? undefined : queue), terminate: () => controller.abort() };
}
