import type { PushData } from '../../adapters/push-sender/push-sender.ts';
import { withSystemTransaction } from '../../db/database.ts';
import { buildIdCondition } from '../../db/query-helpers.ts';
import { devices } from '../../db/schema/index.ts';
import type { Job } from '../../jobs/job.ts';
import { sendPushJob } from './send-push-job.ts';

export interface PushRequest {
  userIds: string[];
  data: PushData;
}

/** Enqueues one job per device, so that retrying one delivery repeats no other. */
export const notifyUsersJob: Job<PushRequest> = {
  name: 'notify-users',
  queueOptions: { retryLimit: 4, retryDelay: 5, retryBackoff: true, expireInSeconds: 30 },
  async run({ database, jobQueue }, { userIds, data }) {
    await withSystemTransaction(database, async (tx) => {
      const recipients = await tx
        .select({ deviceId: devices.id, userId: devices.userId })
        .from(devices)
        .where(buildIdCondition(devices.userId, userIds));
      for (const recipient of recipients) {
        await jobQueue.enqueueJob(tx, sendPushJob, { ...recipient, data });
      }
    });
  },
};
