import type { SubscriptionState, SubscriptionStatus } from '@/services/core-services';

export function createFakeSubscriptionStatus(status: SubscriptionState): SubscriptionStatus {
  return { getStatus: async () => status };
}
