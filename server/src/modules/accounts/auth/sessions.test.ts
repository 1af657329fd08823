import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import { createOrganization, createSession } from '../../../../tests/support/account-factories.ts';
import { sendGetCurrentUser, sendRefresh } from '../../../../tests/support/account-requests.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function setUpManagerSession() {
  const { admin, manager } = await createOrganization(server);
  const adminClient = await createApiClient(server, admin);
  return {
    manager,
    session: await createSession(server, manager),
    updateManager: (update: object) => adminClient.patch(`/users/${manager.id}`).send(update).expect(200),
  };
}

async function rotateTokens(session: { refreshToken: string }) {
  return (await sendRefresh(server, session).expect(200)).body;
}

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const { session } = await setUpManagerSession();
    server.clock.advanceTime(milliseconds({ minutes: 15, seconds: 1 }));

    expect((await sendGetCurrentUser(server, session)).body).toMatchObject({
      status: 401,
      code: 'access_token_invalid',
    });
  });

  it.each([{ role: 'reporter' }, { scopeAll: false }, { active: false }])(
    'is stale after the update %j',
    async (update) => {
      const { session, updateManager } = await setUpManagerSession();

      await updateManager(update);

      expect((await sendGetCurrentUser(server, session)).body).toMatchObject({
        status: 401,
        code: 'access_token_stale',
      });
    },
  );
});

describe('refreshSession', () => {
  it('issues an access token with the current role', async () => {
    const { session, updateManager } = await setUpManagerSession();
    await updateManager({ role: 'reporter' });

    const refreshedSession = await rotateTokens(session);

    expect((await sendGetCurrentUser(server, refreshedSession)).body.role).toBe('reporter');
  });

  it('keeps the user signed in when a response is lost and the request is repeated', async () => {
    const { session } = await setUpManagerSession();
    await rotateTokens(session);

    const retriedSession = await rotateTokens(session);

    expect((await sendRefresh(server, retriedSession)).status).toBe(200);
  });

  it('accepts concurrent requests with the same token', async () => {
    const { session } = await setUpManagerSession();

    const responses = await Promise.all([sendRefresh(server, session), sendRefresh(server, session)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('revokes the token family when a token is used after its successor', async () => {
    const { session } = await setUpManagerSession();
    const latestSession = await rotateTokens(await rotateTokens(session));

    const reuseResponse = await sendRefresh(server, session);

    expect(reuseResponse.body).toMatchObject({ status: 401, code: 'refresh_token_invalid' });
    expect((await sendRefresh(server, latestSession)).status).toBe(401);
  });

  it("keeps the user's other sessions when one token family is revoked", async () => {
    const { manager, session } = await setUpManagerSession();
    const otherSession = await createSession(server, manager);
    await rotateTokens(await rotateTokens(session));

    await sendRefresh(server, session).expect(401);

    expect((await sendRefresh(server, otherSession)).status).toBe(200);
  });

  it('extends the session with each use', async () => {
    const { session } = await setUpManagerSession();
    server.clock.advanceTime(milliseconds({ days: 59 }));
    const refreshedSession = await rotateTokens(session);
    server.clock.advanceTime(milliseconds({ days: 59 }));

    expect((await sendRefresh(server, refreshedSession)).status).toBe(200);
  });

  it('rejects a token that was unused for 60 days', async () => {
    const { session } = await setUpManagerSession();
    server.clock.advanceTime(milliseconds({ days: 60 }));

    expect((await sendRefresh(server, session)).body.code).toBe('refresh_token_invalid');
  });

  it('tells a deactivated user the reason', async () => {
    const { session, updateManager } = await setUpManagerSession();

    await updateManager({ active: false });

    expect((await sendRefresh(server, session)).body).toMatchObject({ status: 401, code: 'account_deactivated' });
  });

  it('rejects a token from before a deactivation after the reactivation', async () => {
    const { session, updateManager } = await setUpManagerSession();

    await updateManager({ active: false });
    await updateManager({ active: true });

    expect((await sendRefresh(server, session)).body.code).toBe('refresh_token_invalid');
  });
});

describe('signOut', () => {
  it('revokes both tokens', async () => {
    const { session } = await setUpManagerSession();

    await createAnonymousClient(server).post('/auth/sign-out').send(session).expect(204);

    expect((await sendRefresh(server, session)).status).toBe(401);
    expect((await sendGetCurrentUser(server, session)).status).toBe(401);
  });

  it('succeeds for an unknown token', async () => {
    const response = await createAnonymousClient(server).post('/auth/sign-out').send({ refreshToken: 'unknown' });

    expect(response.status).toBe(204);
  });
});
