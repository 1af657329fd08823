import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it, vi } from 'vitest';
import { createOrganization, createSession } from '../../../../tests/support/account-factories.ts';
import {
  issueTemporaryPassword,
  requestResetCode,
  sendRefresh,
  sendSignIn,
} from '../../../../tests/support/account-requests.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../../tests/support/dump-database.ts';
import { server } from '../../../../tests/support/test-server.ts';

const NEW_PASSWORD = 'towels and linen';

function sendResetRequest({ email }: { email: string }) {
  return createAnonymousClient(server).post('/auth/password-reset-request').send({ email });
}

function sendReset({ email }: { email: string }, code: string) {
  return createAnonymousClient(server).post('/auth/password-reset').send({ email, code, newPassword: NEW_PASSWORD });
}

describe('requestPasswordReset', () => {
  it("mails the code in the user's language", async () => {
    const { reporter } = await createOrganization(server);
    await (await createApiClient(server, reporter)).patch('/me').send({ locale: 'es' });

    await requestResetCode(server, reporter);

    expect(server.mailer.sentMails).toEqual([
      {
        to: reporter.email,
        subject: 'Tu código para restablecer la contraseña de Roomtrue',
        text: expect.stringMatching(/^Tu código es \d{8}\n/),
      },
    ]);
  });

  it('returns 204 and mails nothing for an unknown email', async () => {
    const response = await sendResetRequest({ email: `${randomUUID()}@example.com` });
    await server.runJobs();

    expect(response.status).toBe(204);
    expect(server.mailer.sentMails).toEqual([]);
  });

  it('mails nothing to a deactivated user', async () => {
    const { admin, reporter } = await createOrganization(server);
    await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ active: false });

    await requestResetCode(server, reporter);

    expect(server.mailer.sentMails).toEqual([]);
  });

  it('mails a working code after the mail server failed once', async () => {
    const { reporter } = await createOrganization(server);
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('421 Service not available'));

    const code = await requestResetCode(server, reporter);

    expect((await sendReset(reporter, code)).status).toBe(204);
  });

  it('does not store the code', async () => {
    const { reporter } = await createOrganization(server);

    const code = await requestResetCode(server, reporter);

    expect(await dumpDatabase(server)).not.toContain(code);
  });

  it('returns 429 for the sixth request in an hour', async () => {
    const { reporter } = await createOrganization(server);
    await Promise.all(Array.from({ length: 5 }, () => sendResetRequest(reporter).expect(204)));

    expect((await sendResetRequest(reporter)).status).toBe(429);
  });
});

describe('resetPassword', () => {
  it('replaces the password', async () => {
    const { reporter } = await createOrganization(server);

    await sendReset(reporter, await requestResetCode(server, reporter));

    expect((await sendSignIn(server, reporter)).status).toBe(401);
    expect((await sendSignIn(server, { ...reporter, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('replaces an expired temporary password with a permanent one', async () => {
    const { admin, reporter } = await createOrganization(server);
    await issueTemporaryPassword(server, { admin, user: reporter });
    server.clock.advanceTime(milliseconds({ days: 8 }));

    await sendReset(reporter, await requestResetCode(server, reporter));

    const response = await sendSignIn(server, { ...reporter, password: NEW_PASSWORD });
    expect(response.body.user.mustChangePassword).toBe(false);
  });

  it('revokes the sessions of the user', async () => {
    const { reporter } = await createOrganization(server);
    const session = await createSession(server, reporter);

    await sendReset(reporter, await requestResetCode(server, reporter));

    expect((await sendRefresh(server, session)).status).toBe(401);
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const { reporter } = await createOrganization(server);
    const code = await requestResetCode(server, reporter);

    const responses = await Promise.all([sendReset(reporter, code), sendReset(reporter, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  it.each([
    { minutes: 14, expectedStatus: 204 },
    { minutes: 15, expectedStatus: 422 },
  ])('returns $expectedStatus after $minutes minutes', async ({ minutes, expectedStatus }) => {
    const { reporter } = await createOrganization(server);
    const code = await requestResetCode(server, reporter);
    server.clock.advanceTime(milliseconds({ minutes }));

    expect((await sendReset(reporter, code)).status).toBe(expectedStatus);
  });

  it.each([
    { attemptCount: 4, expectedStatus: 204 },
    { attemptCount: 5, expectedStatus: 422 },
  ])('returns $expectedStatus after $attemptCount wrong codes', async ({ attemptCount, expectedStatus }) => {
    const { reporter } = await createOrganization(server);
    const code = await requestResetCode(server, reporter);
    await Promise.all(Array.from({ length: attemptCount }, () => sendReset(reporter, 'xxxxxxxx').expect(422)));

    expect((await sendReset(reporter, code)).status).toBe(expectedStatus);
  });

  it('rejects a code after a newer one was mailed', async () => {
    const { reporter } = await createOrganization(server);
    const firstCode = await requestResetCode(server, reporter);
    await requestResetCode(server, reporter);

    expect((await sendReset(reporter, firstCode)).body.code).toBe('reset_code_invalid');
  });

  it('rejects a code that was mailed to a previous email', async () => {
    const { admin, reporter } = await createOrganization(server);
    const code = await requestResetCode(server, reporter);
    const email = `${randomUUID()}@example.com`;
    await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ email }).expect(200);

    expect((await sendReset({ email }, code)).body.code).toBe('reset_code_invalid');
  });

  it('returns the same problem for a wrong code and an unknown email', async () => {
    const { reporter } = await createOrganization(server);
    await requestResetCode(server, reporter);

    const wrongCode = await sendReset(reporter, 'xxxxxxxx');
    const unknownEmail = await sendReset({ email: 'nobody@example.com' }, 'xxxxxxxx');

    expect(wrongCode.body.code).toBe('reset_code_invalid');
    expect(unknownEmail.body).toEqual(wrongCode.body);
  });
});
