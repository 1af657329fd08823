import * as Notifications from 'expo-notifications';

import { createDevicePushGateway } from './push-gateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const RETAKE_NOTICE = { type: 'retake_requested', retakeRequestId: 'retake-1' };

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  createDevicePushGateway().subscribeToTaps(listener);
  return listener;
}

function emitTap(data) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));
}

beforeEach(() =>
  Object.values(notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

it("creates the server's Android channel before it requests the permission", async () => {
  const calls = [];
  notifications.setNotificationChannelAsync.mockImplementation(async (id) => calls.push(`channel ${id}`));
  notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('permission'));

  await createDevicePushGateway().requestPermission('Retakes');

  expect(calls).toEqual(['channel default', 'permission']);
});

it.each(['ios', 'android'])('returns the raw device token on %s', async (platform) => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'a1b2' });

  expect(await createDevicePushGateway().getDevice()).toEqual({ platform, token: 'a1b2' });
});

it('displays a notification that arrives in the foreground', async () => {
  createDevicePushGateway();

  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('reports a tap', () => {
  const listener = subscribeToTaps();

  emitTap(RETAKE_NOTICE);

  expect(listener.mock.calls).toEqual([[RETAKE_NOTICE]]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse(RETAKE_NOTICE));
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );

  const [firstListener, secondListener] = [subscribeToTaps(), subscribeToTaps()];

  expect(firstListener.mock.calls).toEqual([[RETAKE_NOTICE]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('ignores a tap on a notification of an unknown type', () => {
  const listener = subscribeToTaps();

  emitTap({ type: 'shift_started' });

  expect(listener).not.toHaveBeenCalled();
});
