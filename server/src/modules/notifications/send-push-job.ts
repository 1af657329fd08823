import { and, eq } from 'drizzle-orm';
import type { PushData } from '../../adapters/push-sender/push-sender.ts';
import { withSystemTransaction } from '../../db/database.ts';
import { devices, users } from '../../db/schema/index.ts';
import type { Job } from '../../jobs/job.ts';
import { PUSH_TEXTS } from './push-texts.ts';

export const sendPushJob: Job<{ deviceId: string; userId: string; data: PushData }> = {
  name: 'send-push',
  queueOptions: { retryLimit: 4, retryDelay: 10, retryBackoff: true, expireInSeconds: 60 },
  async run({ database, pushSender }, { deviceId, userId, data }) {
    // Another user may have registered the device since the job was enqueued.
    const [device] = await withSystemTransaction(database, (tx) =>
      tx
        .select({ platform: devices.platform, deviceToken: devices.token, locale: users.locale })
        .from(devices)
        .innerJoin(users, eq(users.id, devices.userId))
        .where(and(eq(devices.id, deviceId), eq(users.id, userId), eq(users.active, true))),
    );
    if (!device) return;

    const { platform, deviceToken, locale } = device;
    const result = await pushSender.sendPush({ platform, deviceToken, ...PUSH_TEXTS[locale][data.type], data });
    if (result === 'invalid_token') {
      await withSystemTransaction(database, (tx) => tx.delete(devices).where(eq(devices.id, deviceId)));
    }
  },
};
