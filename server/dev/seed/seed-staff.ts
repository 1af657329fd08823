import { randomUUID } from 'node:crypto';
import { withSystemTransaction, type AuthenticatedUser } from '../../src/db/database.ts';
import { organizations, type users } from '../../src/db/schema/index.ts';
import { hashPassword } from '../../src/modules/accounts/passwords.ts';
import { insertAccount } from '../../src/modules/accounts/users/create-user.ts';
import testLogins from '../test-logins.json' with { type: 'json' };
import type { SeedEnvironment } from './seed-environment.ts';

export type StaffKey =
  keyof typeof testLogins | 'secondManager' | 'spanishReporter' | 'leavingReporter' | 'formerReporter';
export type Staff = Record<StaffKey, AuthenticatedUser>;

/** An account without `password` gets a random one, so only the test logins can sign in. */
type AccountValues = Pick<typeof users.$inferInsert, 'displayName' | 'email' | 'role' | 'locale'> & {
  password?: string;
  scopeAll?: boolean;
};

export function seedStaff({ database, clock }: SeedEnvironment): Promise<Staff> {
  return withSystemTransaction(database, async (tx) => {
    const orgId = randomUUID();
    const createdAt = clock.now();
    await tx.insert(organizations).values({ id: orgId, name: 'Harbor Stay', createdAt });

    async function createAccount({ password = randomUUID(), ...values }: AccountValues): Promise<AuthenticatedUser> {
      return insertAccount(tx, { orgId, createdAt, scopeAll: true, ...values }, await hashPassword(password));
    }

    return {
      admin: await createAccount({ ...testLogins.admin, role: 'admin' }),
      manager: await createAccount({ ...testLogins.manager, role: 'manager' }),
      reporter: await createAccount({ ...testLogins.reporter, role: 'reporter' }),
      scopedReporter: await createAccount({ ...testLogins.scopedReporter, role: 'reporter', scopeAll: false }),
      secondManager: await createAccount({
        displayName: 'Priya Nair',
        email: 'priya@harborstay.example',
        role: 'manager',
      }),
      spanishReporter: await createAccount({
        displayName: 'Lucía Peña',
        email: 'lucia@harborstay.example',
        role: 'reporter',
        locale: 'es',
      }),
      leavingReporter: await createAccount({
        displayName: 'Noah Berg',
        email: 'noah@harborstay.example',
        role: 'reporter',
      }),
      formerReporter: await createAccount({
        displayName: 'Sam Whitaker',
        email: 'sam@harborstay.example',
        role: 'reporter',
      }),
    };
  });
}
