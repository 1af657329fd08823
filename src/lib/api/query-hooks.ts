import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/services';
import type { ApiRequest, ApiResponse, OperationId } from './api-client';

export function useApiQuery<Id extends OperationId, Data = ApiResponse<Id>>(
  operationId: Id,
  request: ApiRequest<Id>,
  options?: Omit<UseQueryOptions<ApiResponse<Id>, Error, Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { apiClient } = useServices();

  return useQuery({
    queryKey: [operationId, request],
    queryFn: ({ signal }) => apiClient[operationId](request, { signal }),
    ...options,
  });
}

export function useApiMutation<Id extends OperationId>(
  operationId: Id,
  options?: Omit<UseMutationOptions<ApiResponse<Id>, Error, ApiRequest<Id>>, 'mutationFn'>,
): UseMutationResult<ApiResponse<Id>, Error, ApiRequest<Id>> {
  const { apiClient } = useServices();

  return useMutation({ mutationFn: (request) => apiClient[operationId](request), ...options });
}

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type PagedOperationId = { [Id in OperationId]: ApiResponse<Id> extends Page ? Id : never }[OperationId];
type ApiPage<Id extends PagedOperationId> = Extract<ApiResponse<Id>, Page>;
type ApiPageItem<Id extends PagedOperationId> = ApiPage<Id>['items'][number];

type ApiPagesResult<Id extends PagedOperationId> = UseInfiniteQueryResult<InfiniteData<ApiPage<Id>>> & {
  /** The items of every loaded page. */
  items: ApiPageItem<Id>[];
  loadMore: () => void;
};

/** Loads a list page by page. While `request` changes, as in a search, the previous items stay visible. */
export function useApiPages<Id extends PagedOperationId>(
  operationId: Id,
  request: ApiRequest<Id>,
  options?: { enabled?: boolean; refetchInterval?: number | false; placeholderData?: undefined },
): ApiPagesResult<Id> {
  const { apiClient } = useServices();
  const query = useInfiniteQuery<ApiPage<Id>, Error, InfiniteData<ApiPage<Id>>, unknown[], string | undefined>({
    queryKey: [operationId, request, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await apiClient[operationId]({ ...request, query: { ...request.query, cursor } }, { signal });
      // PagedOperationId guarantees this, but TypeScript does not evaluate it for an unresolved `Id`.
      return page as ApiPage<Id>;
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    ...options,
  });

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return { ...query, items: query.data?.pages.flatMap<ApiPageItem<Id>>((page) => page.items) ?? [], loadMore };
}
