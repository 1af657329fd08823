import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient, Schemas } from '@/lib/api';
import { useStoredRetakes, useStoreRetakes } from '@/lib/upload-queue';
import { useServices } from '@/services';

const POLL_INTERVAL_MS = 30_000;
const PAGE_SIZE = 100;

interface OpenRetakes {
  query: UseQueryResult;
  /** Newest first. Until the server responds, these are the ones stored on the phone. */
  retakes: Schemas['RetakeRequest'][];
}

/** Reads every page, because `useStoreRetakes` deletes each stored request that the result lacks. */
async function fetchOpenRetakes(apiClient: ApiClient, signal: AbortSignal): Promise<Schemas['RetakeRequest'][]> {
  const retakes: Schemas['RetakeRequest'][] = [];
  let cursor: string | undefined;
  do {
    const page = await apiClient.listRetakeRequests({ query: { limit: PAGE_SIZE, cursor } }, { signal });
    retakes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return retakes;
}

/** Loads the user's open retake requests, and stores them for offline capture. */
export function useOpenRetakes({ enabled } = { enabled: true }): OpenRetakes {
  const { apiClient } = useServices();
  const query = useQuery({
    queryKey: ['listRetakeRequests'],
    queryFn: ({ signal }) => fetchOpenRetakes(apiClient, signal),
    enabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const storedRetakes = useStoredRetakes();
  useStoreRetakes(query.data);

  return { query, retakes: query.data ?? [...storedRetakes].reverse() };
}
