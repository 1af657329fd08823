import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, type ApiResponse, type Schemas } from '@/lib/api';
import { useStoredRetakes, useStoreRetakes } from '@/lib/upload-queue';

const POLL_INTERVAL_MS = 30_000;
/** The API's largest page. Older requests enter it as newer ones are fulfilled. */
const MAX_RETAKE_COUNT = 100;

interface OpenRetakes {
  query: UseQueryResult<ApiResponse<'listRetakeRequests'>>;
  /** Newest first. Until the server answers, these are the ones stored on the phone. */
  retakes: Schemas['RetakeRequest'][];
}

/** Loads the user's open retake requests, and stores them for offline capture. */
export function useOpenRetakes({ enabled } = { enabled: true }): OpenRetakes {
  const query = useApiQuery(
    'listRetakeRequests',
    { query: { limit: MAX_RETAKE_COUNT } },
    { enabled, refetchInterval: POLL_INTERVAL_MS },
  );
  const storedRetakes = useStoredRetakes();
  useStoreRetakes(query.data?.items);

  return { query, retakes: query.data?.items ?? [...storedRetakes].reverse() };
}
