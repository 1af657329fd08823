import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { createOrganization } from '../../tests/support/account-factories.ts';
import { createAnonymousClient, createApiClient } from '../../tests/support/api-client.ts';
import { server } from '../../tests/support/test-server.ts';

const mediaPath = `/media/${randomUUID()}.jpg`;

async function createReporterClient() {
  const { reporter } = await createOrganization(server);
  return createApiClient(server, reporter);
}

it('returns problem details for a request without an access token', async () => {
  const response = await createAnonymousClient(server).get(mediaPath);

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 401, code: 'access_token_invalid' });
});

it('sets the API version header on an error response', async () => {
  const response = await createAnonymousClient(server).get('/unknown');

  expect(response.status).toBe(404);
  expect(response.headers['roomtrue-api-version']).toBe('1');
});

it('names the parameter that fails validation', async () => {
  const client = await createReporterClient();

  const response = await client.get(mediaPath).query({ size: 'huge' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'query.size' }] });
});

it('omits the cause of an internal error from the response', async () => {
  const client = await createReporterClient();
  vi.spyOn(server.database, 'connect').mockRejectedValueOnce(new Error('host=db.internal refused'));

  const response = await client.get(mediaPath);

  expect(response.status).toBe(500);
  expect(response.text).not.toContain('db.internal');
});

it('logs the route template without the URL or the access token', async () => {
  const client = await createReporterClient();

  await client.get(mediaPath);

  await vi.waitFor(() => expect(server.logLines.join()).toContain('"route":"/media/:mediaKey"'));
  expect(server.logLines.join()).not.toContain(mediaPath);
  expect(server.logLines.join()).not.toContain('Bearer');
});
