export const DEVICE_PLATFORMS = ['ios', 'android'] as const;

export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

/** The object that the app receives as `notification.request.content.data`. */
export type PushData =
  | { type: 'retake_requested'; retakeRequestId: string; inspectionId: string }
  | { type: 'inspection_flagged'; inspectionId: string };

export interface PushMessage {
  platform: DevicePlatform;
  deviceToken: string;
  title: string;
  body: string;
  data: PushData;
}

/** `invalid_token` is permanent, so the caller deletes the token. `skipped` means that the platform has no credentials. */
type PushResult = 'sent' | 'invalid_token' | 'skipped';

export interface PushSender {
  /** Rejects on any failure that is not specific to `message.deviceToken`, so that the caller can retry. */
  sendPush(message: PushMessage): Promise<PushResult>;
}
