// The screens and the background task can run in one process. They share one queue, so that storage has one writer.
import { getSessionUser, restoreSession, useSessionStore } from '@/lib/session';
import type { Services } from '@/services';

import { openQueue, type OpenQueue } from './open-queue';
import { reportUnexpectedError } from './report-error';
import type { QueueServices } from './upload-queue';

let activeQueue: { controller: AbortController; queue: Promise<OpenQueue> } | undefined;

export function closeActiveQueue(): void {
  activeQueue?.controller.abort();
  activeQueue = undefined;
}

/** Opens the signed-in user's queue unless it is open. It closes as soon as that user's session ends. */
export function getActiveQueue(services: QueueServices, userId: string): Promise<OpenQueue> {
  if (!activeQueue) {
    const controller = new AbortController();
    const unsubscribe = useSessionStore.subscribe(() => {
      if (getSessionUser()?.id !== userId) closeActiveQueue();
    });
    controller.signal.addEventListener('abort', unsubscribe);
    activeQueue = { controller, queue: openQueue({ userId, services, signal: controller.signal }) };
  }
  return activeQueue.queue;
}

/** Call at module scope in the entry point. */
export function registerBackgroundUpload(services: Services): void {
  async function sendQueuedEntries(): Promise<void> {
    await restoreSession(services);
    const user = getSessionUser();
    if (user) {
      const queue = await getActiveQueue(services, user.id);
      queue.sender.restart();
      await queue.sender.waitUntilIdle();
    }
  }

  services.backgroundTask.register(sendQueuedEntries).catch((error: unknown) => reportUnexpectedError(services, error));
}
