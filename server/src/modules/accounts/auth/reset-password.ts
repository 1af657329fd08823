import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { passwordResetCodes } from '../../../db/schema/index.ts';
import type { AppDependencies, TransactionContext } from '../../../dependencies.ts';
import { UnprocessableError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { deleteUserDevices } from '../../notifications/devices.ts';
import { hashPassword } from '../passwords.ts';
import { computeKeyedHash } from '../secret-tokens.ts';
import { findAccountByEmail, lockPasswordHash, replacePassword } from './credentials.ts';
import { consumeRateLimit } from './rate-limits.ts';
import type { PasswordReset } from './schemas.ts';
import { sendResetCodeJob } from './send-reset-code-job.ts';

const MAX_RESET_ATTEMPT_COUNT = 5;

export async function requestPasswordReset(
  dependencies: AppDependencies,
  email: string,
  network: string,
): Promise<void> {
  await consumeRateLimit(dependencies, 'passwordResetPerNetwork', [network]);
  await consumeRateLimit(dependencies, 'resetCodePerEmail', [email]);

  await withSystemTransaction(dependencies.database, async (tx) => {
    const account = await findAccountByEmail(tx, email);
    // An unknown email enqueues a job too, so that the response time does not reveal whether an account exists.
    await dependencies.jobQueue.enqueueJob(tx, sendResetCodeJob, { userId: account?.user.id ?? null });
  });
}

/** Counts one attempt against the user's reset code, and returns whether `code` matches it. */
async function attemptResetCode(
  { tx, clock, settings }: TransactionContext,
  userId: string,
  code: string,
): Promise<boolean> {
  await lockPasswordHash(tx, userId);
  const [resetCode] = await tx
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResetCodes.userId, userId),
        gt(passwordResetCodes.expiresAt, clock.now()),
        lt(passwordResetCodes.attemptCount, MAX_RESET_ATTEMPT_COUNT),
      ),
    )
    .returning();
  return resetCode?.codeHash === computeKeyedHash(settings, [userId, code]);
}

export async function resetPassword(
  dependencies: AppDependencies,
  { email, code, newPassword }: PasswordReset,
  network: string,
): Promise<void> {
  await consumeRateLimit(dependencies, 'passwordResetPerNetwork', [network]);
  const passwordHash = await hashPassword(newPassword);

  // The error is thrown after the commit, because a rollback would undo the attempt count.
  const isReset = await withSystemTransaction(dependencies.database, async (tx) => {
    const context = { ...dependencies, tx };
    const user = (await findAccountByEmail(tx, email))?.user;
    if (!user?.active || !(await attemptResetCode(context, user.id, code))) return false;

    await replacePassword(tx, { userId: user.id, passwordHash });
    await deleteUserDevices(tx, user.id);
    await recordAuditEvent({ ...context, user }, { action: 'password_reset', targetUserId: user.id });
    return true;
  });
  if (!isReset) {
    throw new UnprocessableError('reset_code_invalid', 'code is incorrect, expired or out of attempts');
  }
}
