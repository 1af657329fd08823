import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/lib/session';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { emitAppState } from '@tests/support/app-state';
import { getPathname, renderApp } from '@tests/support/render-app';
import { renderWithProviders } from '@tests/support/render-with-providers';
import { createTestServices } from '@tests/support/test-services';

import { usePushNotifications } from './use-push-notifications';

const RETAKE_DATA = { type: 'retake_requested', retakeRequestId: 'retake-1', inspectionId: 'inspection-1' };

describe('registration', () => {
  function PushSubscriber() {
    usePushNotifications();
    return null;
  }

  async function renderSubscriber(registerDevice = async () => undefined) {
    const services = createTestServices({
      api: { registerDevice, unregisterDevice: async () => undefined, signOut: async () => undefined },
    });
    services.pushGateway.rotateToken('token-1');
    await renderWithProviders(<PushSubscriber />, { services });
    return services;
  }

  it('registers the device once per launch', async () => {
    const { apiClient } = await renderSubscriber();

    await act(async () => emitAppState('active'));

    expect(apiClient.registerDevice.mock.calls).toEqual([[{ body: { platform: 'ios', token: 'token-1' } }]]);
  });

  it('retries a failed registration when the app returns to the foreground', async () => {
    const { apiClient } = await renderSubscriber(() => Promise.reject(createNetworkError()));

    await act(async () => emitAppState('active'));

    expect(apiClient.registerDevice).toHaveBeenCalledTimes(2);
  });

  it('registers a rotated token', async () => {
    const { apiClient, pushGateway } = await renderSubscriber();

    pushGateway.rotateToken('token-2');

    expect(apiClient.registerDevice).toHaveBeenLastCalledWith({ body: { platform: 'ios', token: 'token-2' } });
  });

  it('unregisters the device at sign-out', async () => {
    const services = await renderSubscriber();

    await act(() => signOut(services));

    expect(services.apiClient.unregisterDevice.mock.lastCall[0]).toEqual({ body: { token: 'token-1' } });
  });

  it('dismisses the notifications at sign-out', async () => {
    const services = await renderSubscriber();
    services.pushGateway.emitNotification(RETAKE_DATA);

    await act(() => signOut(services));

    expect(services.pushGateway.notifications).toEqual([]);
  });

  it('keeps the notifications when the app unmounts while signed in', async () => {
    const { pushGateway } = await renderSubscriber();
    pushGateway.emitNotification(RETAKE_DATA);

    await screen.unmountAsync();

    expect(pushGateway.notifications).toEqual([RETAKE_DATA]);
  });
});

describe('taps', () => {
  it.each([
    [RETAKE_DATA, '/retakes/retake-1'],
    [{ type: 'inspection_flagged', inspectionId: 'inspection-1' }, '/inspections/inspection-1'],
  ])('opens %j at %s', async (data, expectedPath) => {
    const { services } = await renderApp();

    await act(async () => {
      services.pushGateway.emitNotification(data);
      services.pushGateway.tapNotification();
    });

    await waitFor(() => expect(getPathname()).toBe(expectedPath));
  });

  it('opens the retake whose notification launched the app', async () => {
    const services = createTestServices();
    services.pushGateway.emitNotification(RETAKE_DATA);
    services.pushGateway.tapNotification();

    await renderApp({ services, role: 'reporter' });

    await waitFor(() => expect(getPathname()).toBe('/retakes/retake-1'));
  });
});
