import { and, count, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Transaction } from '../../../db/database.ts';
import { isUniqueViolation } from '../../../db/query-helpers.ts';
import { listingAccess, listings, users } from '../../../db/schema/index.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { decodeCursor } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';
import { nameSchema } from '../fields.ts';

export type UserRow = typeof users.$inferSelect;

const nameSortKeySchema = z.tuple([nameSchema, idSchema]);

const listingCountQuery = new QueryBuilder()
  .select({ count: count() })
  .from(listingAccess)
  .innerJoin(listings, eq(listings.id, listingAccess.listingId))
  .where(and(eq(listingAccess.userId, users.id), isNull(listings.deletedAt)));

/** For queries that exclude deleted users, who alone have no email. */
export const userProfileColumns = {
  ...getTableColumns(users),
  email: sql<string>`${users.email}`,
  listingCount: sql`${listingCountQuery}`.mapWith(Number),
};

export function buildUserCondition(userId: string): SQL | undefined {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

/** Selects the rows after `cursor` in the order of `nameColumn` and `idColumn`. */
export function buildNameCursorCondition(cursor: string, nameColumn: AnyPgColumn, idColumn: AnyPgColumn): SQL {
  const [name, id] = decodeCursor(cursor, nameSortKeySchema);
  return sql`(${nameColumn}, ${idColumn}) > (${name}, ${id})`;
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
