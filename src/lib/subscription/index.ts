export { createApiSubscriptionStatus } from './api-subscription-status';
export { SubscriptionBanner } from './subscription-banner';
export { SubscriptionProvider, useIsReadOnly, useSubscriptionStatus } from './subscription-provider';
