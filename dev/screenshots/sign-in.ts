import type { BrowserContextOptions } from 'playwright-core';
import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { createHttpTransport } from '@/lib/api/http-transport';
import { createSession, writeSession } from '@/lib/session/session-storage';
import testLogins from '../../server/dev/test-logins.json';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { createFakeTokenStorage } from '../fakes/fake-token-storage';
import { APP_URL, SERVER_URL } from './addresses';
import type { LoginName } from './scenario';

const transport = createHttpTransport(SERVER_URL);

interface SignedInState extends Pick<BrowserContextOptions, 'storageState'> {
  api: ApiClient;
}

/** Signs in through the API, and returns the localStorage with which the dev entry starts signed in. */
export async function signIn(loginName: LoginName | undefined): Promise<SignedInState> {
  if (loginName === undefined) {
    return { api: createApiClient(transport) };
  }
  const { email, password } = testLogins[loginName];
  const session = createSession(await createApiClient(transport).signIn({ body: { email, password } }));

  const values = new Map<string, string>();
  const keyValueStorage = createFakeKeyValueStorage(values);
  await writeSession({ keyValueStorage, tokenStorage: createFakeTokenStorage(keyValueStorage) }, session);
  const localStorage = [...values].map(([name, value]) => ({ name, value }));

  return {
    api: createApiClient((request) => transport({ ...request, accessToken: session.tokens.accessToken })),
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
  };
}
