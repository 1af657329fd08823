import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { Mail } from '../../../adapters/mailer/mailer.ts';
import { withSystemTransaction } from '../../../db/database.ts';
import { passwordResetCodes, users } from '../../../db/schema/index.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import type { Job } from '../../../jobs/job.ts';
import { MAIL_TEXTS } from '../mail-texts.ts';
import { generateRandomText } from '../passwords.ts';
import { computeKeyedHash } from '../secret-tokens.ts';
import { lockPasswordHash } from './credentials.ts';
import { RESET_CODE_LENGTH } from './schemas.ts';

const RESET_CODE_LIFETIME_MINUTES = 15;

/** Replaces the user's reset code, and returns the mail that delivers it. Returns undefined for an inactive user. */
async function issueResetCode({ tx, clock, settings }: TransactionContext, userId: string): Promise<Mail | undefined> {
  await lockPasswordHash(tx, userId);
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.active, true)));
  if (!user?.email) return undefined;

  const code = generateRandomText('0123456789', RESET_CODE_LENGTH);
  const resetCode = {
    userId,
    orgId: user.orgId,
    codeHash: computeKeyedHash(settings, [userId, code]),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), RESET_CODE_LIFETIME_MINUTES),
  };
  await tx
    .insert(passwordResetCodes)
    .values(resetCode)
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: resetCode });

  const content = MAIL_TEXTS[user.locale].formatResetCode({ code, lifetimeMinutes: RESET_CODE_LIFETIME_MINUTES });
  return { to: user.email, ...content };
}

/** Generates the code itself, so that no job payload holds a secret. `userId` is null for an unknown email. */
export const sendResetCodeJob: Job<{ userId: string | null }> = {
  name: 'send-reset-code',
  queueOptions: { retryLimit: 6, retryDelay: 5, retryBackoff: true, expireInSeconds: 90 },
  async run(dependencies, { userId }) {
    if (userId === null) return;

    const mail = await withSystemTransaction(dependencies.database, (tx) =>
      issueResetCode({ ...dependencies, tx }, userId),
    );
    if (mail) await dependencies.mailer.sendMail(mail);
  },
};
