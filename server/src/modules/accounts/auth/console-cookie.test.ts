import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createOrganization, createSession } from '../../../../tests/support/account-factories.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { createApp } from '../../../app.ts';

/** The returned client stores cookies, as a browser does. */
async function signInToConsole(user: { email: string; password: string }) {
  const client = createAnonymousClient(server);
  return { client, response: await client.post('/auth/console/sign-in').send(user) };
}

it('returns the refresh token only in an HttpOnly cookie', async () => {
  const { admin } = await createOrganization(server);

  const { response } = await signInToConsole(admin);

  expect(Object.keys(response.body)).toEqual(['accessToken', 'expiresIn', 'user']);
  expect(response.headers['set-cookie'][0].split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/api/v1/auth/console', 'Max-Age=43200']),
  );
});

it('marks the cookie Secure when HTTPS is required', async () => {
  const { admin } = await createOrganization(server);
  const app = createApp({
    ...server,
    settings: { ...server.settings, requiresHttps: true, trustedProxies: ['loopback'] },
  });

  const response = await supertest(app)
    .post('/api/v1/auth/console/sign-in')
    .set('X-Forwarded-Proto', 'https')
    .send(admin);

  expect(response.headers['set-cookie'][0].split('; ')).toContain('Secure');
});

it('rejects a Manager without setting a cookie', async () => {
  const { manager } = await createOrganization(server);

  const { response } = await signInToConsole(manager);

  expect(response.body).toMatchObject({ status: 403, code: 'admin_required' });
  expect(response.headers['set-cookie']).toBeUndefined();
});

it('refreshes the session from the cookie', async () => {
  const { admin } = await createOrganization(server);
  const { client } = await signInToConsole(admin);

  const response = await client.post('/auth/console/refresh');

  expect(response.body.user.displayName).toBe('Alex Morgan');
});

it('rejects the refresh of a demoted administrator', async () => {
  const { admin, manager } = await createOrganization(server);
  const { client } = await signInToConsole(admin);
  const adminClient = await createApiClient(server, admin);
  await adminClient.patch(`/users/${manager.id}`).send({ role: 'admin' });
  await adminClient.patch(`/users/${admin.id}`).send({ role: 'manager' });

  expect((await client.post('/auth/console/refresh')).body.code).toBe('admin_required');
});

it("rejects an app session's refresh token as the cookie", async () => {
  const { admin } = await createOrganization(server);
  const { refreshToken } = await createSession(server, admin);

  const response = await createAnonymousClient(server)
    .post('/auth/console/refresh')
    .set('Cookie', `roomtrue_refresh_token=${refreshToken}`);

  expect(response.body.code).toBe('refresh_token_invalid');
});

it('revokes the cookie at sign-out', async () => {
  const { admin } = await createOrganization(server);
  const { client, response } = await signInToConsole(admin);
  const [cookie] = response.headers['set-cookie'][0].split('; ');

  await client.post('/auth/console/sign-out').expect(204);

  expect((await createAnonymousClient(server).post('/auth/console/refresh').set('Cookie', cookie)).status).toBe(401);
});
