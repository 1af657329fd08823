import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query.ts';

export function useDeletionRequests(): PagedQuery<Schemas['DeletionRequest']> {
  return usePagedQuery(['listDeletionRequests'], (query) =>
    readBody(api.GET('/deletion-requests', { params: { query } })),
  );
}

export function useDeletionRequestBadge(): string | undefined {
  const { data: requests = [], hasNextPage } = useDeletionRequests();
  if (requests.length === 0) return undefined;
  return hasNextPage ? `${requests.length}+` : String(requests.length);
}
