import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { withSystemTransaction } from '../../src/db/database.ts';
import { getOnlyRow } from '../../src/db/query-helpers.ts';
import { users } from '../../src/db/schema/index.ts';
import { API_BASE_PATH } from '../../src/http/api-router.ts';
import { signAccessToken } from '../../src/modules/accounts/access-tokens.ts';
import type { TestServer } from './start-test-server.ts';

export type ApiClient = ReturnType<typeof supertest.agent>;

export function createAnonymousClient(server: TestServer): ApiClient {
  return supertest.agent(`${server.url}${API_BASE_PATH}`);
}

/** A client whose access token has the user's current claims, and is valid at the server's current time. */
export async function createApiClient(server: TestServer, user: { id: string }): Promise<ApiClient> {
  const rows = await withSystemTransaction(server.database, (tx) =>
    tx.select().from(users).where(eq(users.id, user.id)),
  );
  return createAnonymousClient(server).auth(await signAccessToken(server, getOnlyRow(rows)), { type: 'bearer' });
}
