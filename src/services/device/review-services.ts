import type { ReviewServices } from '../review-services';

export function createDeviceReviewServices(): ReviewServices {
  return {};
}
