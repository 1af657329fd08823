import { milliseconds } from 'date-fns/milliseconds';
import { beforeEach, expect, it } from 'vitest';
import { createOrganization, createSession } from '../../../../tests/support/account-factories.ts';
import { createAnonymousClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { withSystemTransaction } from '../../../db/database.ts';
import { passwordResetCodes, rateLimits, refreshTokens, sessions, setupLinks } from '../../../db/schema/index.ts';
import { createSetupLink } from '../organizations/setup.ts';
import { removeExpiredTokensJob } from './remove-expired-tokens-job.ts';

function countRows() {
  return withSystemTransaction(server.database, async (tx) => ({
    sessions: await tx.$count(sessions),
    refreshTokens: await tx.$count(refreshTokens),
    resetCodes: await tx.$count(passwordResetCodes),
    setupLinks: await tx.$count(setupLinks),
    rateLimits: await tx.$count(rateLimits),
  }));
}

beforeEach(async () => {
  await server.database.query('truncate sessions, refresh_tokens, password_reset_codes, setup_links, rate_limits');
  const { reporter } = await createOrganization(server);
  await createSession(server, reporter);
  await createSetupLink(server, server.url);
  await createAnonymousClient(server).post('/auth/password-reset-request').send({ email: reporter.email });
  await server.runJobs();
});

it('keeps rows that have not expired', async () => {
  await removeExpiredTokensJob.run(server, {}, 0);

  expect(await countRows()).toEqual({ sessions: 1, refreshTokens: 1, resetCodes: 1, setupLinks: 1, rateLimits: 2 });
});

it('removes expired rows', async () => {
  server.clock.advanceTime(milliseconds({ days: 61 }));

  await removeExpiredTokensJob.run(server, {}, 0);

  expect(await countRows()).toEqual({ sessions: 0, refreshTokens: 0, resetCodes: 0, setupLinks: 0, rateLimits: 0 });
});
