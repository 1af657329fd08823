import type { Test } from 'supertest';
import { z } from 'zod';
import { createSetupLink } from '../../src/modules/accounts/organizations/setup.ts';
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

/** Returns the code in the latest mail, or an empty string if none was sent. */
export async function requestResetCode(server: TestServer, { email }: { email: string }): Promise<string> {
  await createAnonymousClient(server).post('/auth/password-reset-request').send({ email }).expect(204);
  await server.runJobs();
  return server.mailer.sentMails.at(-1)?.text.match(/\d{8}/)?.[0] ?? '';
}

export async function createSetupToken(server: TestServer): Promise<string> {
  return new URL(await createSetupLink(server, server.url)).hash.replace('#token=', '');
}
