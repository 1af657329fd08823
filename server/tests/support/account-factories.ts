import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { withSystemTransaction, type AuthenticatedUser } from '../../src/db/database.ts';
import { listingAccess, organizations, userCredentials, users, type UserRole } from '../../src/db/schema/index.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { startSession } from '../../src/modules/accounts/auth/sessions.ts';
import { hashPassword } from '../../src/modules/accounts/passwords.ts';
import { getUserRow } from '../../src/modules/accounts/users/user-rows.ts';

const password = randomUUID();
const passwordHash = await hashPassword(password);

export interface TestUser extends AuthenticatedUser {
  displayName: string;
  email: string;
  password: string;
}

interface UserOptions {
  orgId: string;
  role: UserRole;
  displayName?: string;
  /** Restricts the user to these listings. Without it, the user's scope is all listings. */
  listingIds?: string[];
  hasTemporaryPassword?: boolean;
}

export interface TestOrganization {
  orgId: string;
  admin: TestUser;
  manager: TestUser;
  reporter: TestUser;
}

export async function createUser(server: AppDependencies, options: UserOptions): Promise<TestUser> {
  const { orgId, role, displayName = 'Joel Tan', listingIds } = options;
  const id = randomUUID();
  const user = { id, orgId, role, displayName, scopeAll: !listingIds, email: `${randomUUID()}@example.com` };
  const temporaryPasswordExpiresAt = options.hasTemporaryPassword ? addDays(server.clock.now(), 1) : null;

  await withSystemTransaction(server.database, async (tx) => {
    await tx.insert(users).values({ ...user, temporaryPasswordExpiresAt });
    await tx.insert(userCredentials).values({ userId: id, orgId, passwordHash });
    for (const listingId of listingIds ?? []) {
      await tx.insert(listingAccess).values({ userId: id, orgId, listingId });
    }
  });
  return { ...user, password };
}

export async function createOrganization(server: AppDependencies): Promise<TestOrganization> {
  const orgId = randomUUID();
  await withSystemTransaction(server.database, (tx) =>
    tx.insert(organizations).values({ id: orgId, name: 'Harbor Stay' }),
  );
  return {
    orgId,
    admin: await createUser(server, { orgId, role: 'admin', displayName: 'Alex Morgan' }),
    manager: await createUser(server, { orgId, role: 'manager', displayName: 'Dana Okafor' }),
    reporter: await createUser(server, { orgId, role: 'reporter', displayName: 'Marta Ruiz' }),
  };
}

/** Starts an app session without the cost of verifying a password. */
export async function createSession(
  server: AppDependencies,
  user: { id: string },
): Promise<{ accessToken: string; refreshToken: string }> {
  const { accessToken, refreshToken } = await withSystemTransaction(server.database, async (tx) =>
    startSession({ ...server, tx }, await getUserRow(tx, user.id), 'app'),
  );
  return { accessToken, refreshToken };
}
