import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { RequestQuery, Schemas } from '../../api/types.ts';
import { usePagedQuery, type Page, type PagedQuery } from '../../api/use-paged-query.ts';

type ListingQuery = RequestQuery<'listUserListings'>;

async function fetchListings(userId: string | undefined, query: ListingQuery): Promise<Page<Schemas['UserListing']>> {
  if (userId) return readBody(api.GET('/users/{userId}/listings', { params: { path: { userId }, query } }));
  if (query.isChosen === 'true') return { items: [], nextCursor: null };

  const { items, nextCursor } = await readBody(api.GET('/listings', { params: { query } }));
  return { items: items.map(({ id, name }) => ({ id, name, isChosen: false })), nextCursor };
}

/** `userId` is undefined for a user who is not created yet, and so has no chosen listings. */
export function useUserListings(userId: string | undefined, filter: ListingQuery): PagedQuery<Schemas['UserListing']> {
  return usePagedQuery(['listUserListings', userId, filter], (pageQuery) =>
    fetchListings(userId, { ...filter, ...pageQuery }),
  );
}
