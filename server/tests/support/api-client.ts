import supertest from 'supertest';
import { API_BASE_PATH } from '../../src/http/api-router.ts';
import { createSession } from './account-factories.ts';
import type { TestServer } from './start-test-server.ts';

export type ApiClient = ReturnType<typeof supertest.agent>;

export function createAnonymousClient(server: TestServer): ApiClient {
  return supertest.agent(`${server.url}${API_BASE_PATH}`);
}

/** A client whose access token has the user's current claims, and is valid at the server's current time. */
export async function createApiClient(server: TestServer, user: { id: string }): Promise<ApiClient> {
  const { accessToken } = await createSession(server, user);
  return createAnonymousClient(server).auth(accessToken, { type: 'bearer' });
}
