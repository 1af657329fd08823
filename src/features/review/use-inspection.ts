import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, type Schemas } from '@/lib/api';

const COMPARISON_POLL_INTERVAL_MS = 1_000;
const IDLE_POLL_INTERVAL_MS = 10_000;

function getPollInterval(inspection: Schemas['Inspection'] | undefined): number | false {
  if (!inspection || inspection.status === 'approved') return false;
  const isComparing = inspection.roomChecks.some(({ status }) => status === 'comparing');
  return isComparing ? COMPARISON_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

export function useInspection(inspectionId: string): UseQueryResult<Schemas['Inspection']> {
  return useApiQuery(
    'getInspection',
    { path: { inspectionId } },
    { refetchInterval: ({ state }) => getPollInterval(state.data) },
  );
}
