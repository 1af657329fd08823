import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import { decodeJwt } from 'jose';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createOrganization } from '../../../../tests/support/account-factories.ts';
import { issueTemporaryPassword, sendGetCurrentUser, sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../../tests/support/dump-database.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { createApp } from '../../../app.ts';

function sendSignInFrom(ipAddress: string, credentials: object) {
  const app = createApp({ ...server, settings: { ...server.settings, trustedProxies: ['loopback'] } });
  return supertest(app).post('/api/v1/auth/sign-in').set('X-Forwarded-For', ipAddress).send(credentials);
}

async function sendWrongPasswords(email: string, attemptCount: number) {
  const attempts = Array.from({ length: attemptCount }, () =>
    sendSignIn(server, { email, password: 'wrong password' }),
  );
  return (await Promise.all(attempts)).map(({ status }) => status);
}

it('returns an access token that authenticates the user', async () => {
  const { reporter } = await createOrganization(server);

  const session = await sendSignIn(server, reporter);

  expect((await sendGetCurrentUser(server, session.body)).body).toMatchObject({
    displayName: 'Marta Ruiz',
    role: 'reporter',
    mustChangePassword: false,
    organization: { name: 'Harbor Stay', subscriptionStatus: 'active' },
  });
});

it('puts the organization, role and scope in the access token', async () => {
  const { orgId, manager } = await createOrganization(server);

  const response = await sendSignIn(server, manager);

  expect(decodeJwt(response.body.accessToken)).toMatchObject({ orgId, role: 'manager', scopeAll: true });
});

it('ignores the case and the outer spaces of the email', async () => {
  const { reporter } = await createOrganization(server);

  const response = await sendSignIn(server, { ...reporter, email: ` ${reporter.email.toUpperCase()} ` });

  expect(response.status).toBe(200);
});

it('returns the same problem for a wrong password and an unknown email', async () => {
  const { reporter } = await createOrganization(server);

  const wrongPassword = await sendSignIn(server, { ...reporter, password: 'wrong password' });
  const unknownEmail = await sendSignIn(server, { ...reporter, email: 'nobody@example.com' });

  expect(wrongPassword.body).toMatchObject({ status: 401, code: 'credentials_invalid' });
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

it('reports a deactivation only to a caller who knows the password', async () => {
  const { admin, reporter } = await createOrganization(server);
  await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ active: false });

  expect((await sendSignIn(server, reporter)).body.code).toBe('account_deactivated');
  expect((await sendSignIn(server, { ...reporter, password: 'wrong password' })).body.code).toBe('credentials_invalid');
});

it('stores neither the password nor the refresh token', async () => {
  const { reporter } = await createOrganization(server);

  const session = await sendSignIn(server, reporter);

  const dump = await dumpDatabase(server);
  expect(dump).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect(dump).not.toContain(reporter.password);
  expect(dump).not.toContain(session.body.refreshToken);
});

describe('with a temporary password', () => {
  it('requires a password change', async () => {
    const { admin, reporter } = await createOrganization(server);
    const password = await issueTemporaryPassword(server, { admin, user: reporter });
    server.clock.advanceTime(milliseconds({ days: 6, hours: 23 }));

    const response = await sendSignIn(server, { ...reporter, password });

    expect(response.body.user.mustChangePassword).toBe(true);
  });

  it('rejects it after 7 days', async () => {
    const { admin, reporter } = await createOrganization(server);
    const password = await issueTemporaryPassword(server, { admin, user: reporter });
    server.clock.advanceTime(milliseconds({ days: 7 }));

    const response = await sendSignIn(server, { ...reporter, password });

    expect(response.body).toMatchObject({ status: 401, code: 'temporary_password_expired' });
  });
});

describe('rate limit', () => {
  it('verifies only 10 of 15 concurrent attempts', async () => {
    const { reporter } = await createOrganization(server);

    const statuses = await sendWrongPasswords(reporter.email, 15);

    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(5).fill(429)]);
  });

  it('applies to an unknown email too', async () => {
    const email = `${randomUUID()}@example.com`;
    await sendWrongPasswords(email, 10);

    expect(await sendWrongPasswords(email, 1)).toEqual([429]);
  });

  it('is shared with another app instance on the same database', async () => {
    const { reporter } = await createOrganization(server);
    await sendWrongPasswords(reporter.email, 10);

    const response = await sendSignInFrom('127.0.0.1', reporter);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('does not block the same user at another address', async () => {
    const { reporter } = await createOrganization(server);
    await sendWrongPasswords(reporter.email, 10);

    const response = await sendSignInFrom('192.0.2.7', reporter);

    expect(response.status).toBe(200);
  });

  it('counts the addresses of one IPv6 /64 network together', async () => {
    const { reporter } = await createOrganization(server);
    const credentials = { ...reporter, password: 'wrong password' };
    await Promise.all(Array.from({ length: 10 }, (_, index) => sendSignInFrom(`2001:db8::${index}`, credentials)));

    expect((await sendSignInFrom('2001:db8::ffff', reporter)).status).toBe(429);
  });

  it('does not block a colleague at the same address', async () => {
    const { manager, reporter } = await createOrganization(server);
    await sendWrongPasswords(reporter.email, 100);

    expect((await sendSignIn(server, manager)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { reporter } = await createOrganization(server);
    await Promise.all(Array.from({ length: 10 }, () => sendSignIn(server, reporter)));

    expect((await sendSignIn(server, reporter)).status).toBe(200);
  });

  it('ends when an administrator resets the password', async () => {
    const { admin, reporter } = await createOrganization(server);
    await sendWrongPasswords(reporter.email, 11);

    const password = await issueTemporaryPassword(server, { admin, user: reporter });

    expect((await sendSignIn(server, { ...reporter, password })).status).toBe(200);
  });
});
