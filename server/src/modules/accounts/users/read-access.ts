import { and, eq, isNull, sql } from 'drizzle-orm';
import { buildSearchCondition } from '../../../db/query-helpers.ts';
import { listingAccess, listings, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { buildCursorCondition, createPage, nameSortKeySchema, type Page } from '../../../http/pagination.ts';
import { assertListingsExist } from './chosen-listings.ts';
import { buildUserQueryCondition } from './read-users.ts';
import type { ListingUser, ListingUserQuery, UserListing, UserListingQuery } from './schemas.ts';
import { canAssignListings } from './user-actions.ts';
import { getUserRow, userProfileColumns } from './user-rows.ts';

// Both conditions read a left join on listing_access.
const isChosen = sql<boolean>`(${listingAccess.userId} is not null)`;
const hasAccess = sql<boolean>`(${users.scopeAll} or ${isChosen})`;

/** The listings within the caller's scope, each marked with whether it is chosen for `userId`. */
export async function listUserListings(
  { tx }: RequestContext,
  userId: string,
  query: UserListingQuery,
): Promise<Page<UserListing>> {
  const user = await getUserRow(tx, userId);
  const rows = await tx
    .select({ id: listings.id, name: listings.name, isChosen })
    .from(listings)
    .leftJoin(listingAccess, and(eq(listingAccess.listingId, listings.id), eq(listingAccess.userId, user.id)))
    .where(
      and(
        isNull(listings.deletedAt),
        query.search ? buildSearchCondition(listings.searchText, query.search) : undefined,
        query.isChosen === undefined ? undefined : eq(isChosen, query.isChosen),
        buildCursorCondition(query.cursor, { columns: [listings.name, listings.id], sortKeySchema: nameSortKeySchema }),
      ),
    )
    .orderBy(listings.name, listings.id)
    .limit(query.limit + 1);
  return createPage(rows, query.limit, ({ name, id }) => [name, id]);
}

/** The organization's active users, each marked with whether `listingId` is within their scope. */
export async function listListingUsers(
  { tx, user }: RequestContext,
  listingId: string,
  query: ListingUserQuery,
): Promise<Page<ListingUser>> {
  await assertListingsExist(tx, [listingId]);
  const { id, orgId, displayName, email, role, scopeAll } = userProfileColumns;
  const rows = await tx
    .select({ id, orgId, displayName, email, role, scopeAll, hasAccess })
    .from(users)
    .leftJoin(listingAccess, and(eq(listingAccess.userId, users.id), eq(listingAccess.listingId, listingId)))
    .where(
      and(
        buildUserQueryCondition({ ...query, active: true }),
        query.hasAccess === undefined ? undefined : eq(hasAccess, query.hasAccess),
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(query.limit + 1);

  const listingUsers = rows.map((row) => ({ ...row, canChangeAccess: !row.scopeAll && canAssignListings(user, row) }));
  return createPage(listingUsers, query.limit, (row) => [row.displayName, row.id]);
}
