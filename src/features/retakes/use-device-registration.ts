import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/lib/i18n';
import { getSessionUser, useSignOutTask } from '@/lib/session';
import { useServices } from '@/services';

import { createDeviceRegistration } from './device-registration';

export function useDeviceRegistration(): void {
  const services = useServices();
  const { pushGateway, network, crashReporter } = services;
  const [registration] = useState(() => createDeviceRegistration(services));
  useSignOutTask(registration.unregister);

  useEffect(() => {
    pushGateway.requestPermission(i18n.t('retakes.notificationChannel')).catch(crashReporter.recordError);
    return () => {
      // Android also unmounts the app when it destroys the activity, and notifications must continue after that.
      const isSignedOut = getSessionUser() === undefined;
      if (isSignedOut) pushGateway.releaseDevice().catch(crashReporter.recordError);
    };
  }, [pushGateway, crashReporter]);

  useEffect(() => {
    void registration.register();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void registration.register();
    });
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline) void registration.register();
    });
    const unsubscribeFromDevice = pushGateway.subscribeToDevice(registration.register);

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromDevice();
    };
  }, [registration, pushGateway, network]);
}
