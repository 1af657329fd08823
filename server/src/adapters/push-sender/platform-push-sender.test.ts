import { expect, it } from 'vitest';
import { createPlatformPushSender } from './platform-push-sender.ts';
import { DEVICE_PLATFORMS } from './push-sender.ts';

it.each(DEVICE_PLATFORMS)('skips %s when it has no credentials', async (platform) => {
  const result = await createPlatformPushSender({}).sendPush({
    platform,
    deviceToken: 'device-token',
    title: 'Room flagged',
    body: 'An inspection needs your decision.',
    data: { type: 'inspection_flagged', inspectionId: 'inspection-1' },
  });

  expect(result).toBe('skipped');
});
