import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services';

import type { Records } from './records';

export type QueueServices = Pick<
  Services,
  'apiClient' | 'keyValueStorage' | 'photoFiles' | 'network' | 'crashReporter' | 'createUuid'
>;

export type RetryReason = 'connection' | 'captive_portal' | 'server' | 'unauthorized' | 'subscription_canceled';

export interface QueueState extends Records {
  /** The media keys of the reference photos that are on the phone. */
  storedMediaKeys: ReadonlySet<string>;
  /** The sent fraction of each entry whose request is in flight. */
  progressByEntryId: Partial<Record<string, number>>;
  /** Why the latest request must be repeated. Null once a request gets a final answer. */
  retryReason: RetryReason | null;
  isOnline: boolean;
}

/** One user's queue. The functions in this directory take it as their first parameter. */
export interface UploadQueue {
  userId: string;
  services: QueueServices;
  store: StoreApi<QueueState>;
  /** Aborted when the queue closes. Every request observes it, so none is sent with the next user's token. */
  signal: AbortSignal;
  /** The reference downloads in flight, by media key. */
  downloads: Map<string, Promise<void>>;
  /** Runs `task` after all earlier tasks. Every change to the records and files runs in one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createUploadQueue(
  options: Pick<UploadQueue, 'userId' | 'services' | 'signal'>,
  records: Records,
): UploadQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    ...options,
    store: createStore<QueueState>(() => ({
      ...records,
      storedMediaKeys: new Set(),
      progressByEntryId: {},
      retryReason: null,
      isOnline: true,
    })),
    downloads: new Map(),
    runExclusive(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
