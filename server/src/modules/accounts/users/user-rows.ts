import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { isUniqueViolation } from '../../../db/query-helpers.ts';
import { users } from '../../../db/schema/index.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';

export type UserRow = typeof users.$inferSelect;

// A scalar subquery looks up each chosen listing by id. With a join, PostgreSQL scans all listings once per user.
const listingCount = sql<number>`(
  select count(*)::int from listing_access
  where listing_access.user_id = users.id
    and (select deleted_at is null from listings where listings.id = listing_access.listing_id)
)`;

/** For queries that exclude deleted users, who alone have no email. */
export const userProfileColumns = {
  ...getTableColumns(users),
  email: sql<string>`${users.email}`,
  listingCount,
};

export function buildUserCondition(userId: string): SQL | undefined {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

export async function getUserRow(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(buildUserCondition(userId));
  if (!user) throw new NotFoundError('userId', userId);
  return user;
}

export function rethrowEmailConflict(error: unknown): never {
  throw isUniqueViolation(error, 'users_email_key')
    ? new ConflictError('email_taken', 'email belongs to another account')
    : error;
}
