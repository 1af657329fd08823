import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { users } from '../../../db/schema/index.ts';
import type { UserRow } from './user-rows.ts';

/** Serializes account changes in an organization, so that two administrators cannot remove each other concurrently. */
export async function lockAccounts(tx: Transaction, orgId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('accounts'), hashtext(${orgId}))`);
}

export function listActiveAdministrators(tx: Transaction, orgId: string): Promise<UserRow[]> {
  return tx
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.role, 'admin'), eq(users.active, true)));
}

/** An administrator whose data is due for deletion does not count as a remaining one. */
export function isLastAdministrator(userId: string, activeAdministrators: UserRow[]): boolean {
  const isAdministrator = activeAdministrators.some(({ id }) => id === userId);
  const hasSuccessor = activeAdministrators.some(
    ({ id, deletionRequestedAt }) => id !== userId && !deletionRequestedAt,
  );
  return isAdministrator && !hasSuccessor;
}

export function isOnlyAdministrator(userId: string, activeAdministrators: UserRow[]): boolean {
  return activeAdministrators.length === 1 && activeAdministrators[0]?.id === userId;
}
