import { createCurrentUser, createSessionResponse } from '@tests/support/fixtures/accounts';
import { createTestServices } from '@tests/support/test-services';
import { getSessionUser, restoreSession, saveSession, saveSessionUser, useSessionStore } from './session-store';

const STORED_TOKENS = '{"version":1,"value":{"userId":"user-1","accessToken":"a","refreshToken":"r","expiresAt":1}}';

it('restores a session stored in format version 1', async () => {
  const storage = createTestServices();
  await storage.tokenStorage.write(STORED_TOKENS);
  await storage.keyValueStorage.setItem('session.user', '{"version":1,"value":{"id":"user-1"}}');

  await restoreSession(storage);

  expect(useSessionStore.getState().session).toEqual({
    user: { id: 'user-1' },
    tokens: { userId: 'user-1', accessToken: 'a', refreshToken: 'r', expiresAt: 1 },
  });
});

it('ignores keychain tokens that survived a reinstall', async () => {
  const storage = createTestServices();
  await storage.tokenStorage.write(STORED_TOKENS);

  await restoreSession(storage);

  expect(getSessionUser()).toBeUndefined();
});

it('writes no token to unencrypted storage', async () => {
  const storage = createTestServices();

  await saveSession(storage, createSessionResponse());

  const keys = await storage.keyValueStorage.getAllKeys();
  const values = await Promise.all(keys.map(storage.keyValueStorage.getItem));
  expect(values.join()).not.toMatch(/access-1|refresh-1/);
});

it("ignores a previous user's profile that arrives late", async () => {
  const storage = createTestServices();
  await saveSession(storage, createSessionResponse());

  await saveSessionUser(storage, createCurrentUser({ id: 'previous-user' }));

  expect(getSessionUser().id).toBe('current-user');
});
