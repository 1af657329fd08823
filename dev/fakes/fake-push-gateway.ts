import { parsePushNotice, type PushDevice, type PushGateway, type PushNotice } from '@/services/push-gateway';

export interface FakePushGateway extends PushGateway {
  /** The `data` of each notification in the system tray, oldest first. */
  readonly notifications: unknown[];
  /** Delivers a notification with the `data` that the server sent. */
  emitNotification(data: unknown): void;
  /** Taps the newest notification. Without a subscriber, the tap waits for one, as on a cold launch. */
  tapNotification(): void;
  rotateToken(token: string): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakePushGateway(): FakePushGateway {
  const notifications: unknown[] = [];
  const pendingTaps: PushNotice[] = [];
  const deviceListeners = new Set<(device: PushDevice) => void>();
  const deliveryListeners = new Set<() => void>();
  const tapListeners = new Set<(notice: PushNotice) => void>();
  let device: PushDevice = { platform: 'ios', token: Math.random().toString(16).slice(2) };

  return {
    notifications,
    requestPermission: async () => undefined,
    getDevice: async () => device,
    releaseDevice: async () => void notifications.splice(0),
    subscribeToDevice: (listener) => addListener(deviceListeners, listener),
    subscribeToDeliveries: (listener) => addListener(deliveryListeners, listener),

    subscribeToTaps(listener) {
      pendingTaps.splice(0).forEach((notice) => listener(notice));
      return addListener(tapListeners, listener);
    },

    emitNotification(data) {
      notifications.push(data);
      deliveryListeners.forEach((listener) => listener());
    },

    tapNotification() {
      const notice = parsePushNotice(notifications.pop());
      if (!notice) return;
      if (tapListeners.size === 0) pendingTaps.push(notice);
      tapListeners.forEach((listener) => listener(notice));
    },

    rotateToken(token) {
      device = { ...device, token };
      deviceListeners.forEach((listener) => listener(device));
    },
  };
}
