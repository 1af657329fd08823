import type { Schemas } from '@/lib/api';

import {
  deleteClosedRetakes,
  getRemainingRetakeShots,
  getRetakeEntries,
  storeRetakes,
} from '../snapshots/stored-retakes';
import type { UploadQueue } from '../upload-queue';
import { useQueueState } from './upload-queue-provider';
import { useStoreEffect } from './use-store-effect';

type RetakeRequest = Schemas['RetakeRequest'];

interface RetakeProgress {
  nextShot: Schemas['SnapshotShot'] | undefined;
  remainingCount: number;
  isWaitingToUpload: boolean;
}

async function replaceRetakes(queue: UploadQueue, openRetakes: RetakeRequest[]): Promise<void> {
  await storeRetakes(queue, openRetakes);
  await deleteClosedRetakes(queue, openRetakes);
}

function storeRetake(queue: UploadQueue, retake: RetakeRequest): Promise<void> {
  return storeRetakes(queue, [retake]);
}

/** `openRetakes` must keep its identity between renders, as a query's data does. */
export function useStoreRetakes(openRetakes: RetakeRequest[] | undefined): void {
  useStoreEffect(openRetakes, replaceRetakes);
}

export function useStoreOpenedRetake(retake: RetakeRequest): void {
  const isStored = useQueueState((state) => state.retakes.some(({ id }) => id === retake.id));
  useStoreEffect(isStored ? undefined : retake, storeRetake);
}

/** Oldest first. */
export function useStoredRetakes(): RetakeRequest[] {
  const retakes = useQueueState((state) => state.retakes);
  return [...retakes].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export function useRetakeProgress(retake: RetakeRequest): RetakeProgress {
  const entries = useQueueState((state) => state.entries);
  const retakes = useQueueState((state) => state.retakes);
  const remainingShots = getRemainingRetakeShots({ entries, retakes }, retake);

  return {
    nextShot: remainingShots[0],
    remainingCount: remainingShots.length,
    isWaitingToUpload: remainingShots.length === 0 && getRetakeEntries(entries, retake.id).length > 0,
  };
}
