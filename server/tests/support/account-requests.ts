import type { Test } from 'supertest';
import { z } from 'zod';
import { createAnonymousClient, createApiClient } from './api-client.ts';
import type { TestServer } from './start-test-server.ts';

const temporaryPasswordResponseSchema = z.object({ temporaryPassword: z.string() });

export function sendSignIn(server: TestServer, { email, password }: { email: string; password: string }): Test {
  return createAnonymousClient(server).post('/auth/sign-in').send({ email, password });
}

export function sendRefresh(server: TestServer, { refreshToken }: { refreshToken: string }): Test {
  return createAnonymousClient(server).post('/auth/refresh').send({ refreshToken });
}

export function sendGetCurrentUser(server: TestServer, { accessToken }: { accessToken: string }): Test {
  return createAnonymousClient(server).get('/me').auth(accessToken, { type: 'bearer' });
}

/** Replaces the password of `user` with a temporary one, and returns it. */
export async function issueTemporaryPassword(
  server: TestServer,
  { admin, user }: { admin: { id: string }; user: { id: string } },
): Promise<string> {
  const client = await createApiClient(server, admin);
  const response = await client.post(`/users/${user.id}/password-reset`).expect(200);
  return temporaryPasswordResponseSchema.parse(response.body).temporaryPassword;
}
