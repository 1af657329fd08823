import type { TransactionContext } from '../../dependencies.ts';
import { notifyUsersJob, type PushRequest } from './notify-users-job.ts';

/** Notifies every device of `request.userIds` after the commit. A delivery failure does not affect the caller. */
export async function enqueuePush({ tx, jobQueue }: TransactionContext, request: PushRequest): Promise<void> {
  await jobQueue.enqueueJob(tx, notifyUsersJob, request);
}
