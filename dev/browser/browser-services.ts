import { resolveApiUrl } from '@/lib/api/api-url';
import { createAuthenticatedClient } from '@/lib/session';
import { createApiSubscriptionStatus } from '@/lib/subscription';
import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/core-services';
import { createBrowserCaptureServices } from './browser-capture-services';
import type { FakeCaptureServices } from '../fakes/fake-capture-services';
import { applyAirplaneMode } from '../fakes/airplane-mode';
import { createFakeReviewServices, type FakeReviewServices } from '../fakes/fake-review-services';
import { createFakeTokenStorage } from '../fakes/fake-token-storage';
import { browserSharing } from './browser-sharing';
import { createBrowserTransport } from './browser-transport';

const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

/** The real API client, with browser equivalents of the phone's hardware and storage. */
export function createBrowserServices(): Services & FakeCaptureServices & FakeReviewServices {
  const captureServices = createBrowserCaptureServices();
  const storage = { keyValueStorage, tokenStorage: createFakeTokenStorage(keyValueStorage) };
  const apiUrl = resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    metroHost: location.host,
    isDevelopment: true,
  });
  const transport = applyAirplaneMode(createBrowserTransport(apiUrl), captureServices.network);
  const apiClient = createAuthenticatedClient(transport, storage);

  return {
    ...captureServices,
    ...createFakeReviewServices(browserSharing),
    ...storage,
    apiUrl,
    apiClient,
    subscriptionStatus: createApiSubscriptionStatus(apiClient),
    crashReporter: { recordError: console.error },
    haptics: { playFeedback: () => undefined },
    deviceLocale: {
      getLanguageTags: () => [...navigator.languages],
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    createUuid: () => crypto.randomUUID(),
  };
}
