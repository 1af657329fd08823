import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { withSystemTransaction, type Transaction } from '../../../db/database.ts';
import { getOnlyRow } from '../../../db/query-helpers.ts';
import { refreshTokens, sessions, users, type SessionClient } from '../../../db/schema/index.ts';
import type { AppDependencies, TransactionContext } from '../../../dependencies.ts';
import { ForbiddenError, UnauthorizedError } from '../../../http/errors.ts';
import { ACCESS_TOKEN_LIFETIME_SECONDS, signAccessToken } from '../access-tokens.ts';
import { generateSecretToken, hashSecretToken } from '../secret-tokens.ts';
import { getCurrentUser } from '../users/current-user.ts';
import type { UserRow } from '../users/user-rows.ts';
import type { Session } from './schemas.ts';

/** Each refresh issues a token with a full lifetime, so this is the time for which a session can stay unused. */
export const REFRESH_TOKEN_LIFETIME_HOURS: Record<SessionClient, number> = { app: 60 * 24, console: 12 };

function assertCanHoldSession(user: UserRow, client: SessionClient, now: Date): void {
  if (!user.active) {
    throw new UnauthorizedError('account_deactivated', `userId=${user.id} is deactivated`);
  }
  if (user.temporaryPasswordExpiresAt && user.temporaryPasswordExpiresAt <= now) {
    throw new UnauthorizedError(
      'temporary_password_expired',
      `the temporary password of userId=${user.id} has expired`,
    );
  }
  if (client === 'console' && user.role !== 'admin') {
    throw new ForbiddenError('admin_required', `the console is not available to role=${user.role}`);
  }
}

async function issueTokens(
  context: TransactionContext,
  user: UserRow,
  session: typeof sessions.$inferSelect,
): Promise<Session> {
  const now = context.clock.now();
  assertCanHoldSession(user, session.client, now);

  const refreshToken = generateSecretToken();
  await context.tx.insert(refreshTokens).values({
    tokenHash: hashSecretToken(refreshToken),
    sessionId: session.id,
    parentTokenHash: session.lastUsedTokenHash,
    expiresAt: addHours(now, REFRESH_TOKEN_LIFETIME_HOURS[session.client]),
  });
  return {
    accessToken: await signAccessToken(context, user, session.id),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    refreshToken,
    user: await getCurrentUser(context.tx, user.id),
  };
}

export async function startSession(
  context: TransactionContext,
  user: UserRow,
  client: SessionClient,
): Promise<Session> {
  const rows = await context.tx.insert(sessions).values({ orgId: user.orgId, userId: user.id, client }).returning();
  return issueTokens(context, user, getOnlyRow(rows));
}

/** Returns undefined for an invalid token. Throwing would roll back the revocation of a reused token's session. */
async function rotateRefreshToken(
  context: TransactionContext,
  tokenHash: string,
  client: SessionClient,
): Promise<Session | undefined> {
  const { tx, clock, logger } = context;
  const [row] = await tx
    .select({ parentTokenHash: refreshTokens.parentTokenHash, session: sessions, user: users })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(refreshTokens.tokenHash, tokenHash),
        gt(refreshTokens.expiresAt, clock.now()),
        eq(sessions.client, client),
      ),
    )
    .for('update', { of: sessions });
  if (!row) return undefined;

  const { parentTokenHash, session, user } = row;
  const isFirstUse = parentTokenHash === session.lastUsedTokenHash;
  // A client that lost the response repeats the request, so a token is valid until its successor is used.
  const isRetry = tokenHash === session.lastUsedTokenHash;
  if (!isFirstUse && !isRetry) {
    logger.warn({ sessionId: session.id, userId: user.id }, 'superseded refresh token was reused; session revoked');
    await tx.delete(sessions).where(eq(sessions.id, session.id));
    return undefined;
  }

  await tx.update(sessions).set({ lastUsedTokenHash: tokenHash }).where(eq(sessions.id, session.id));
  return issueTokens(context, user, { ...session, lastUsedTokenHash: tokenHash });
}

export async function refreshSession(
  dependencies: AppDependencies,
  refreshToken: string,
  client: SessionClient,
): Promise<Session> {
  const session = await withSystemTransaction(dependencies.database, (tx) =>
    rotateRefreshToken({ ...dependencies, tx }, hashSecretToken(refreshToken), client),
  );
  if (!session) {
    throw new UnauthorizedError('refresh_token_invalid', 'refreshToken is unknown, expired or revoked');
  }
  return session;
}

/** Succeeds for an unknown token too, so that a client can repeat the request. */
export async function signOut({ database }: AppDependencies, refreshToken: string): Promise<void> {
  await withSystemTransaction(database, async (tx) => {
    const sessionIds = tx
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashSecretToken(refreshToken)));
    await tx.delete(sessions).where(inArray(sessions.id, sessionIds));
  });
}

export async function revokeSessions(tx: Transaction, userId: string, retainedSessionId?: string): Promise<void> {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined));
}
