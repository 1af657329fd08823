import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@/lib/api';
import type { Services } from '@/services';
import type { SubscriptionState } from '@/services/core-services';
import type { FakeCaptureServices } from '@dev/fakes/fake-capture-services';
import { createNodeCaptureServices } from './node-capture-services';
import { createFakeApiClient } from '@dev/fakes/fake-api-client';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createFakeReviewServices, type FakeReviewServices } from '@dev/fakes/fake-review-services';
import { createFakeSubscriptionStatus } from '@dev/fakes/fake-subscription-status';
import { createFakeTokenStorage } from '@dev/fakes/fake-token-storage';

export type FakeDeviceServices = Services & FakeCaptureServices & FakeReviewServices;
export type TestServices = FakeDeviceServices & { apiClient: jest.Mocked<ApiClient> };

export interface TestServicesOptions {
  api?: Partial<ApiClient>;
  subscriptionStatus?: SubscriptionState;
  languageTag?: string;
}

function createMockApiClient(handlers: Partial<ApiClient>): jest.Mocked<ApiClient> {
  const apiClient = createFakeApiClient(handlers);
  for (const [operationId, handler] of Object.entries(apiClient)) {
    Object.assign(apiClient, { [operationId]: jest.fn().mockImplementation(handler) });
  }
  return jest.mocked(apiClient);
}

export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const { api = {}, subscriptionStatus = 'active', languageTag = 'en-US' } = options;

  return {
    ...createNodeCaptureServices(),
    ...createFakeReviewServices(),
    apiUrl: 'https://roomtrue.test',
    apiClient: createMockApiClient(api),
    subscriptionStatus: createFakeSubscriptionStatus(subscriptionStatus),
    tokenStorage: createFakeTokenStorage(createFakeKeyValueStorage()),
    keyValueStorage: createFakeKeyValueStorage(),
    crashReporter: { recordError: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    deviceLocale: { getLanguageTags: () => [languageTag], getTimezone: () => 'America/New_York' },
    createUuid: randomUUID,
  };
}
