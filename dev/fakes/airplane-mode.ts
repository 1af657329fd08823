import { ApiError } from '@/lib/api';
import type { Transport } from '@/lib/api/api-client';
import type { FakeNetworkStatus } from './fake-network-status';

export function applyAirplaneMode(transport: Transport, network: FakeNetworkStatus): Transport {
  return (request) => (network.isAirplaneMode() ? Promise.reject(new ApiError('network')) : transport(request));
}
