import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { resolveApiUrl } from '@/lib/api/api-url';
import { createHttpTransport } from '@/lib/api/http-transport';
import { createAuthenticatedClient } from '@/lib/session';
import { createApiSubscriptionStatus } from '@/lib/subscription';
import { registerBackgroundUpload } from '@/lib/upload-queue';
import { Root } from '@/root';
import type { Services } from '@/services';
import { createDeviceCaptureServices } from '@/services/device/capture-services';
import { createDeviceCrashReporter } from '@/services/device/crash-reporter';
import { deviceLocale } from '@/services/device/device-locale';
import { deviceHaptics } from '@/services/device/haptics';
import { createDeviceReviewServices } from '@/services/device/review-services';
import { allowTabletRotation } from '@/services/device/screen-orientation';
import { deviceTokenStorage } from '@/services/device/token-storage';

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  metroHost: Constants.expoConfig?.hostUri,
  isDevelopment: __DEV__,
});
const storage = { tokenStorage: deviceTokenStorage, keyValueStorage: AsyncStorage };
const apiClient = createAuthenticatedClient(createHttpTransport(apiUrl), storage);

const services: Services = {
  ...createDeviceCaptureServices(),
  ...createDeviceReviewServices(),
  ...storage,
  apiUrl,
  apiClient,
  subscriptionStatus: createApiSubscriptionStatus(apiClient),
  crashReporter: createDeviceCrashReporter(),
  haptics: deviceHaptics,
  deviceLocale,
  createUuid: randomUUID,
};

function App(): ReactElement {
  useEffect(() => void allowTabletRotation(), []);

  return <Root services={services} />;
}

registerBackgroundUpload(services);
void preventAutoHideAsync();
registerRootComponent(App);
