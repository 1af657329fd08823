import { z } from 'zod';

const pushNoticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('retake_requested'), retakeRequestId: z.string() }),
  z.object({ type: z.literal('inspection_flagged'), inspectionId: z.string() }),
]);

export type PushNotice = z.infer<typeof pushNoticeSchema>;

/** Returns undefined for `data` of an unknown type, which a newer server can send. */
export function parsePushNotice(data: unknown): PushNotice | undefined {
  return pushNoticeSchema.safeParse(data).data;
}

export interface PushDevice {
  platform: 'ios' | 'android';
  /** The raw APNs or FCM token. */
  token: string;
}

type Unsubscribe = () => void;

export interface PushGateway {
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<void>;
  /** Needs no permission, so notifications start as soon as the user allows them in the system settings. */
  getDevice(): Promise<PushDevice>;
  /** Dismisses the displayed notifications and stops delivery until the next `getDevice`. */
  releaseDevice(): Promise<void>;
  subscribeToDevice(listener: (device: PushDevice) => void): Unsubscribe;
  /** Reports each notification that arrives while the app is in the foreground. */
  subscribeToDeliveries(listener: () => void): Unsubscribe;
  /** Reports each tap once, including one from before the subscription, such as the tap that launched the app. */
  subscribeToTaps(listener: (notice: PushNotice) => void): Unsubscribe;
}
