// Commands of the system administrator, for an organization whose own administrators are gone.
import { eq } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { users } from '../../../db/schema/index.ts';
import type { AppDependencies } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { findAccountByEmail } from '../auth/credentials.ts';
import { generateTemporaryPassword } from '../passwords.ts';
import { insertAccount } from '../users/create-user.ts';
import { getOrganizationRow } from './organization-lookup.ts';

type CommandDependencies = Pick<AppDependencies, 'database' | 'clock'>;

export function promoteToAdministrator({ database, clock }: CommandDependencies, email: string): Promise<void> {
  return withSystemTransaction(database, async (tx) => {
    const account = await findAccountByEmail(tx, email);
    if (!account) throw new NotFoundError('email', email);
    const { id, orgId, role, active, deletionRequestedAt } = account.user;
    if (!active || deletionRequestedAt) throw new Error(`email=${email} is deactivated or has a deletion request`);
    if (role === 'admin') return;

    await tx.update(users).set({ role: 'admin', scopeAll: true }).where(eq(users.id, id));
    await recordAuditEvent(
      { tx, clock, user: { id: null, orgId } },
      { action: 'role_changed', targetUserId: id, previousValue: role, newValue: 'admin' },
    );
  });
}

/** Returns the temporary password of the new account. */
export function createAdministrator(
  { database, clock }: CommandDependencies,
  idOrEmail: string,
  profile: { email: string; displayName: string },
): Promise<string> {
  return withSystemTransaction(database, async (tx) => {
    const { id: orgId } = await getOrganizationRow(tx, idOrEmail);
    const { password, passwordHash, expiresAt } = await generateTemporaryPassword(clock.now());
    const { id } = await insertAccount(
      tx,
      { ...profile, orgId, role: 'admin', scopeAll: true, temporaryPasswordExpiresAt: expiresAt },
      passwordHash,
    );
    await recordAuditEvent(
      { tx, clock, user: { id: null, orgId } },
      { action: 'user_created', targetUserId: id, newValue: 'admin' },
    );
    return password;
  });
}
