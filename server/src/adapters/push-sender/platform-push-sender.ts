import { JWT } from 'google-auth-library';
import { createApnsPushSender, type ApnsCredentials } from './apns-push-sender.ts';
import { createFcmPushSender } from './fcm-push-sender.ts';
import type { DevicePlatform, PushSender } from './push-sender.ts';

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const APNS_ORIGINS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };

export interface PlatformPushSenderOptions {
  /** `project_id`, `client_email` and `private_key` of the Firebase service account file. */
  fcm?: { projectId: string; clientEmail: string; privateKey: string };
  apns?: ApnsCredentials & { environment: keyof typeof APNS_ORIGINS };
}

/** Routes each message to FCM or APNs, and skips a platform that has no credentials. */
export function createPlatformPushSender({ fcm, apns }: PlatformPushSenderOptions): PushSender {
  const senders: Record<DevicePlatform, PushSender | undefined> = {
    android:
      fcm &&
      createFcmPushSender({
        origin: FCM_ORIGIN,
        projectId: fcm.projectId,
        authClient: new JWT({
          email: fcm.clientEmail,
          key: fcm.privateKey,
          scopes: FCM_SCOPE,
          forceRefreshOnFailure: true,
        }),
      }),
    ios: apns && createApnsPushSender(APNS_ORIGINS[apns.environment], apns),
  };

  return {
    async sendPush(message) {
      return (await senders[message.platform]?.sendPush(message)) ?? 'skipped';
    },
  };
}
