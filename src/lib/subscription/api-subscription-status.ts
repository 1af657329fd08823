import type { ApiClient } from '@/lib/api';
import type { SubscriptionStatus } from '@/services/core-services';

export function createApiSubscriptionStatus(apiClient: ApiClient): SubscriptionStatus {
  return {
    async getStatus() {
      const { organization } = await apiClient.getCurrentUser({});
      return organization.subscriptionStatus;
    },
  };
}
