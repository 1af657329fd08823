import type { ReviewServices, Sharing } from '@/services/review-services';

import { FakeDatePicker } from './fake-date-picker';
import { createFakePushGateway, type FakePushGateway } from './fake-push-gateway';

export interface FakeReviewServices extends ReviewServices {
  pushGateway: FakePushGateway;
}

export function createFakeReviewServices(
  sharing: Sharing = { sharePdf: async () => undefined, shareText: async () => undefined },
): FakeReviewServices {
  return { pushGateway: createFakePushGateway(), sharing, DatePicker: FakeDatePicker };
}
