import { ApiError } from '@/lib/api';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { createCurrentUser, createSessionResponse } from '@tests/support/fixtures/accounts';
import { createTestServices } from '@tests/support/test-services';
import { createAuthenticatedClient } from './authenticated-client';
import { readSession } from './session-storage';
import { endSession, getSessionUser, saveSession, useSessionStore } from './session-store';

const refreshedSession = createSessionResponse({ accessToken: 'access-2', refreshToken: 'refresh-2' });

/** The server rejects the stored token "access-1", and answers any other request with the token that it carried. */
async function createClient({ refreshSession = async () => refreshedSession, expiresIn = 900 } = {}) {
  const storage = createTestServices();
  await saveSession(storage, createSessionResponse({ expiresIn }));
  const operationIds = [];

  const client = createAuthenticatedClient(async ({ operationId, accessToken }) => {
    operationIds.push(operationId);
    if (operationId === 'refreshSession') return refreshSession(storage);
    if (accessToken === 'access-1') throw createProblemError(401, 'access_token_invalid');
    return accessToken;
  }, storage);
  return { client, storage, operationIds };
}

it('repeats a request with a refreshed token', async () => {
  const { client } = await createClient();

  expect(await client.listListings({})).toBe('access-2');
});

it('refreshes once for concurrent requests', async () => {
  const { client, operationIds } = await createClient();

  await Promise.all([client.listListings({}), client.listUsers({}), client.getCurrentUser({})]);

  expect(operationIds.filter((operationId) => operationId === 'refreshSession')).toHaveLength(1);
});

it('refreshes before sending when the token is about to expire', async () => {
  const { client, operationIds } = await createClient({ expiresIn: 60 });

  await client.listListings({});

  expect(operationIds).toEqual(['refreshSession', 'listListings']);
});

it('stores the rotated refresh token', async () => {
  const { client, storage } = await createClient();

  await client.listListings({});

  expect((await readSession(storage)).tokens.refreshToken).toBe('refresh-2');
});

it('sends no access token with a public operation', async () => {
  const { client } = await createClient();

  expect(await client.requestPasswordReset({ body: { email: 'dana@example.com' } })).toBeUndefined();
});

it.each([
  ['a network failure', createNetworkError()],
  ['a timeout', new ApiError('timeout')],
  ['a response from a captive portal', new ApiError('foreign_response')],
  ['status 429', createProblemError(429, 'rate_limited')],
  ['status 500', createProblemError(500, 'internal_error')],
])('keeps the session when the refresh ends in %s', async (_description, error) => {
  const { client } = await createClient({ refreshSession: () => Promise.reject(error) });

  await expect(client.listListings({})).rejects.toBe(error);

  expect(getSessionUser().id).toBe('current-user');
});

it.each([
  ['refresh_token_invalid', 'expired'],
  ['account_deactivated', 'deactivated'],
])('ends the session when the refresh is rejected with %s', async (code, signOutReason) => {
  const { client } = await createClient({ refreshSession: () => Promise.reject(createProblemError(401, code)) });

  await expect(client.listListings({})).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toMatchObject({ session: null, signOutReason });
});

it('discards a refresh that completes after sign-out', async () => {
  const { client, storage } = await createClient({
    refreshSession: (storage) => endSession(storage, null).then(() => refreshedSession),
  });

  await expect(client.listListings({})).rejects.toMatchObject({ status: 401 });

  expect(await readSession(storage)).toBeNull();
});

it("does not repeat a request with the next user's token", async () => {
  const nextSession = createSessionResponse({ accessToken: 'access-3', user: createCurrentUser({ id: 'next-user' }) });
  const { client, operationIds } = await createClient({
    refreshSession: (storage) => saveSession(storage, nextSession).then(() => refreshedSession),
  });

  await expect(client.listListings({})).rejects.toMatchObject({ status: 401 });

  expect(operationIds).toEqual(['listListings', 'refreshSession']);
});
