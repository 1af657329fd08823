import { gaxios, type AuthClient } from 'google-auth-library';
import { z } from 'zod';
import type { PushMessage, PushSender } from './push-sender.ts';

const REQUEST_TIMEOUT_MS = 10_000;

// The app creates this channel before it asks for the notification permission.
const ANDROID_CHANNEL_ID = 'default';

const errorResponseSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
      }),
    ),
  }),
});

interface FcmPushSenderOptions {
  origin: string;
  projectId: string;
  authClient: AuthClient;
}

/**
 * Android displays `notification` itself while the app is in the background. In both states, expo-notifications parses
 * the JSON in `data.body` into `content.data`.
 */
function createFcmMessage({ deviceToken, title, body, data }: PushMessage): object {
  return {
    token: deviceToken,
    notification: { title, body },
    data: { body: JSON.stringify(data) },
    android: { priority: 'HIGH', notification: { channel_id: ANDROID_CHANNEL_ID } },
  };
}

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) {
    return false;
  }
  const details = errorResponseSchema.safeParse(error.response?.data).data?.error.details ?? [];
  const errorCodes = details.map(({ errorCode }) => errorCode);
  // FCM also reports a malformed payload as INVALID_ARGUMENT, with a violation that names the field.
  const isPayloadValid = details
    .flatMap((detail) => detail.fieldViolations)
    .every(({ field }) => field === 'message.token');
  return errorCodes.includes('UNREGISTERED') || (errorCodes.includes('INVALID_ARGUMENT') && isPayloadValid);
}

export function createFcmPushSender({ origin, projectId, authClient }: FcmPushSenderOptions): PushSender {
  return {
    async sendPush(message) {
      try {
        await authClient.request({
          method: 'POST',
          url: `${origin}/v1/projects/${projectId}/messages:send`,
          data: { message: createFcmMessage(message) },
          timeout: REQUEST_TIMEOUT_MS,
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) {
          return 'invalid_token';
        }
        throw error;
      }
    },
  };
}
