import { keepPreviousData, useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

const PAGE_SIZE = 50;

interface PageQuery {
  limit: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Its data is the items of every loaded page. The previous items stay while a new `queryKey` loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const initialPageParam: PageQuery = { limit: PAGE_SIZE };
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam,
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { limit: PAGE_SIZE, cursor: nextCursor } : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
