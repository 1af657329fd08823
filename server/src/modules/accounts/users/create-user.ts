import type { Transaction } from '../../../db/database.ts';
import { getOnlyRow } from '../../../db/query-helpers.ts';
import { userCredentials, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { generateTemporaryPassword } from '../passwords.ts';
import { addChosenListings } from './chosen-listings.ts';
import { getUser } from './read-users.ts';
import type { NewUser, UserWithPassword } from './schemas.ts';
import { rethrowEmailConflict, type UserRow } from './user-rows.ts';

export async function insertAccount(
  tx: Transaction,
  values: typeof users.$inferInsert,
  passwordHash: string,
): Promise<UserRow> {
  const user = getOnlyRow(await tx.insert(users).values(values).returning().catch(rethrowEmailConflict));
  await tx.insert(userCredentials).values({ userId: user.id, orgId: user.orgId, passwordHash });
  return user;
}

export async function createUser(
  context: RequestContext,
  { listingIds, ...profile }: NewUser,
): Promise<UserWithPassword> {
  const { password, passwordHash, expiresAt } = await generateTemporaryPassword(context.clock.now());
  const values = {
    ...profile,
    orgId: context.user.orgId,
    scopeAll: profile.role === 'admin' || profile.scopeAll,
    temporaryPasswordExpiresAt: expiresAt,
  };
  const { id } = await insertAccount(context.tx, values, passwordHash);
  await recordAuditEvent(context, { action: 'user_created', targetUserId: id, newValue: profile.role });
  await addChosenListings(context, id, listingIds);

  return { user: await getUser(context, id), temporaryPassword: password };
}
