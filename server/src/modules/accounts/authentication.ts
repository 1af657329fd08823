import { and, eq } from 'drizzle-orm';
import { withSystemConnection } from '../../db/database.ts';
import { organizations, sessions, users } from '../../db/schema/index.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { Principal } from '../../http/authorization.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { verifyAuthorizationHeader } from './access-tokens.ts';

/** Verifies the bearer token against its session and its user's row, so a revocation or demotion applies at once. */
export async function authenticateRequest(
  dependencies: AppDependencies,
  authorizationHeader: string | undefined,
): Promise<Principal> {
  const claims = await verifyAuthorizationHeader(dependencies, authorizationHeader);
  const [row] = await withSystemConnection(dependencies.database, (connection) =>
    connection
      .select({ user: users, subscriptionStatus: organizations.subscriptionStatus })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .innerJoin(organizations, eq(organizations.id, users.orgId))
      .where(and(eq(sessions.id, claims.sid), eq(users.authSubject, claims.sub))),
  );
  if (!row?.user.active || row.user.role !== claims.role || row.user.scopeAll !== claims.scopeAll) {
    throw new UnauthorizedError('access_token_stale', `sid=${claims.sid} is revoked, or its claims are outdated`);
  }

  const { id, orgId, role, scopeAll, temporaryPasswordExpiresAt } = row.user;
  return {
    user: { id, orgId, role, scopeAll },
    hasTemporaryPassword: temporaryPasswordExpiresAt !== null,
    subscriptionStatus: row.subscriptionStatus,
  };
}
