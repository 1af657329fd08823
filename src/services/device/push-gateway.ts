import * as Notifications from 'expo-notifications';

import { parsePushNotice, type PushDevice, type PushGateway } from '../push-gateway';

/** The `channel_id` of the server's FCM messages. */
const ANDROID_CHANNEL_ID = 'default';

function createPushDevice({ type, data }: Notifications.DevicePushToken): PushDevice {
  return { platform: type === 'ios' ? 'ios' : 'android', token: data };
}

export function createDevicePushGateway(): PushGateway {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission(channelName) {
      // Android 13 displays the permission prompt only after a channel exists. On iOS this call has no effect.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.requestPermissionsAsync();
    },

    getDevice: async () => createPushDevice(await Notifications.getDevicePushTokenAsync()),

    async releaseDevice() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToDevice(listener) {
      const subscription = Notifications.addPushTokenListener((token) => listener(createPushDevice(token)));
      return () => subscription.remove();
    },

    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const notice = parsePushNotice(notification.request.content.data);
        if (notice) listener(notice);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const pendingResponse = Notifications.getLastNotificationResponse();
      if (pendingResponse) handleResponse(pendingResponse);
      return () => subscription.remove();
    },
  };
}
