import { z } from 'zod';
import { DEVICE_PLATFORMS } from '../../adapters/push-sender/push-sender.ts';

export const deviceTokenBodySchema = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[!-~]+$/, 'Invalid token: expected printable ASCII characters')
    .meta({ description: 'The FCM registration token or the APNs device token.' }),
});

export const deviceRegistrationSchema = deviceTokenBodySchema.extend({ platform: z.enum(DEVICE_PLATFORMS) });

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
