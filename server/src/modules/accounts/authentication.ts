import { eq } from 'drizzle-orm';
import { withSystemTransaction } from '../../db/database.ts';
import { organizations, users } from '../../db/schema/index.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { Principal } from '../../http/authorization.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { verifyAuthorizationHeader } from './access-tokens.ts';

/** Verifies the bearer token, and compares its claims with the user's row so that a demotion applies at once. */
export async function authenticateRequest(
  dependencies: AppDependencies,
  authorizationHeader: string | undefined,
): Promise<Principal> {
  const claims = await verifyAuthorizationHeader(dependencies, authorizationHeader);
  const [row] = await withSystemTransaction(dependencies.database, (tx) =>
    tx
      .select({ user: users, subscriptionStatus: organizations.subscriptionStatus })
      .from(users)
      .innerJoin(organizations, eq(organizations.id, users.orgId))
      .where(eq(users.authSubject, claims.sub)),
  );
  if (!row?.user.active || row.user.role !== claims.role || row.user.scopeAll !== claims.scopeAll) {
    throw new UnauthorizedError('access_token_stale', `the claims of sub=${claims.sub} no longer match the user`);
  }

  const { id, orgId, role, scopeAll, temporaryPasswordExpiresAt } = row.user;
  return {
    user: { id, orgId, role, scopeAll },
    hasTemporaryPassword: temporaryPasswordExpiresAt !== null,
    subscriptionStatus: row.subscriptionStatus,
  };
}
