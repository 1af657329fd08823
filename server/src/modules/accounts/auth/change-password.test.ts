import { describe, expect, it } from 'vitest';
import { createOrganization, createSession } from '../../../../tests/support/account-factories.ts';
import {
  issueTemporaryPassword,
  sendGetCurrentUser,
  sendRefresh,
  sendSignIn,
} from '../../../../tests/support/account-requests.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';

const PATH = '/auth/password-change';
const newPassword = 'towels and linen';

it('replaces the password', async () => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);

  await client.post(PATH).send({ currentPassword: reporter.password, newPassword });

  expect((await sendSignIn(server, reporter)).status).toBe(401);
  expect((await sendSignIn(server, { ...reporter, password: newPassword })).status).toBe(200);
});

it('accepts an accented password in either Unicode normalization form', async () => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);

  await client.post(PATH).send({ currentPassword: reporter.password, newPassword: 'contrase\u00f1a nueva' });

  expect((await sendSignIn(server, { ...reporter, password: 'contrasen\u0303a nueva' })).status).toBe(200);
});

it('revokes the other sessions of the user', async () => {
  const { reporter } = await createOrganization(server);
  const otherSession = await createSession(server, reporter);
  const client = await createApiClient(server, reporter);

  await client.post(PATH).send({ currentPassword: reporter.password, newPassword });

  expect((await sendRefresh(server, otherSession)).status).toBe(401);
  expect((await sendGetCurrentUser(server, otherSession)).status).toBe(401);
});

it('keeps the session that made the change', async () => {
  const { reporter } = await createOrganization(server);
  const session = await createSession(server, reporter);
  const client = createAnonymousClient(server).auth(session.accessToken, { type: 'bearer' });

  await client.post(PATH).send({ currentPassword: reporter.password, newPassword }).expect(200);

  expect((await sendRefresh(server, session)).status).toBe(200);
});

it.each([undefined, 'wrong password'])('rejects currentPassword=%s', async (currentPassword) => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);

  const response = await client.post(PATH).send({ currentPassword, newPassword });

  expect(response.body).toMatchObject({ status: 422, code: 'current_password_incorrect' });
});

it('rejects a new password of 7 characters', async () => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);

  const response = await client.post(PATH).send({ currentPassword: reporter.password, newPassword: 'towels7' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'body.newPassword' }] });
});

it('returns 429 after 10 attempts with a wrong current password', async () => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);
  await Promise.all(
    Array.from({ length: 10 }, () => client.post(PATH).send({ currentPassword: 'guess', newPassword })),
  );

  const response = await client.post(PATH).send({ currentPassword: reporter.password, newPassword });

  expect(response.status).toBe(429);
});

describe('with a temporary password', () => {
  async function setUpTemporaryPassword() {
    const { admin, reporter } = await createOrganization(server);
    const temporaryPassword = await issueTemporaryPassword(server, { admin, user: reporter });
    return { temporaryPassword, client: await createApiClient(server, reporter) };
  }

  it('permits the other operations, without asking for the current password', async () => {
    const { client } = await setUpTemporaryPassword();
    await client.get('/listings').expect(403);

    await client.post(PATH).send({ newPassword });

    expect((await client.get('/listings')).status).toBe(200);
  });

  it('rejects the temporary password as the new one', async () => {
    const { client, temporaryPassword } = await setUpTemporaryPassword();

    const response = await client.post(PATH).send({ newPassword: temporaryPassword });

    expect(response.body).toMatchObject({ status: 422, code: 'password_unchanged' });
  });
});
