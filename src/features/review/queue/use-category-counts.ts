import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, type ApiResponse } from '@/lib/api';

export const QUEUE_POLL_INTERVAL_MS = 15_000;

export function useCategoryCounts(
  { enabled } = { enabled: true },
): UseQueryResult<ApiResponse<'getReviewQueueCounts'>> {
  return useApiQuery('getReviewQueueCounts', {}, { enabled, refetchInterval: QUEUE_POLL_INTERVAL_MS });
}
