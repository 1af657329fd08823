import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorState, Screen } from '@/design';
import { useCurrentUser } from '@/lib/session';
import { useServices } from '@/services';

import { closeActiveQueue, getActiveQueue } from '../active-queue';
import type { OpenQueue } from '../open-queue';
import { reportUnexpectedError } from '../report-error';
import type { QueueState } from '../upload-queue';
import { useRefetchAfterUpload } from './use-refetch-after-upload';

const UploadQueueContext = createContext<OpenQueue | null>(null);

/** Renders `children` once the signed-in user's queue is loaded. */
export function UploadQueueProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const userId = useCurrentUser().id;
  const [queue, setQueue] = useState<OpenQueue | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;

    let isMounted = true;
    getActiveQueue(services, userId).then(
      (openedQueue) => isMounted && setQueue(openedQueue),
      (error: unknown) => {
        reportUnexpectedError(services, error);
        setHasFailed(true);
      },
    );
    return () => {
      isMounted = false;
      closeActiveQueue();
    };
  }, [services, userId, hasFailed]);

  useRefetchAfterUpload(queue);

  if (queue?.userId !== userId) {
    return <Screen header="none">{hasFailed && <ErrorState onRetry={() => setHasFailed(false)} />}</Screen>;
  }
  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): OpenQueue {
  const queue = use(UploadQueueContext);
  if (queue === null) {
    throw new Error('useUploadQueue was called outside UploadQueueProvider');
  }
  return queue;
}

/** `selector` must return a primitive or a value from the state, never a new object. */
export function useQueueState<Value>(selector: (state: QueueState) => Value): Value {
  return useStore(useUploadQueue().store, selector);
}
