import { eq, lte, notExists } from 'drizzle-orm';
import { withSystemTransaction } from '../../../db/database.ts';
import { passwordResetCodes, rateLimits, refreshTokens, sessions, setupLinks } from '../../../db/schema/index.ts';
import type { Job } from '../../../jobs/job.ts';

export const removeExpiredTokensJob: Job = {
  name: 'remove-expired-tokens',
  schedule: '40 * * * *',
  queueOptions: { retryLimit: 2, retryDelay: 60, expireInSeconds: 900 },
  async run({ database, clock }) {
    const now = clock.now();
    await withSystemTransaction(database, async (tx) => {
      await tx.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now));
      const sessionTokens = tx.select().from(refreshTokens).where(eq(refreshTokens.sessionId, sessions.id));
      await tx.delete(sessions).where(notExists(sessionTokens));
      await tx.delete(passwordResetCodes).where(lte(passwordResetCodes.expiresAt, now));
      await tx.delete(setupLinks).where(lte(setupLinks.expiresAt, now));
      await tx.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
    });
  },
};
