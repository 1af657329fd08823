import type { ReviewServices } from '@/services/review-services';

export type FakeReviewServices = ReviewServices;

export function createFakeReviewServices(): FakeReviewServices {
  return {};
}
