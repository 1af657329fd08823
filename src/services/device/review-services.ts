import type { ReviewServices } from '../review-services';
import { DeviceDatePicker } from './device-date-picker';
import { createDevicePushGateway } from './push-gateway';
import { deviceSharing } from './sharing';

export function createDeviceReviewServices(): ReviewServices {
  return { pushGateway: createDevicePushGateway(), sharing: deviceSharing, DatePicker: DeviceDatePicker };
}
