import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { server } from '../tests/support/test-server.ts';
import { createApp } from './app.ts';

function createProductionClient(trustedProxies) {
  return supertest(createApp({ ...server, settings: { ...server.settings, requiresHttps: true, trustedProxies } }));
}

it('rejects plain HTTP in production', async () => {
  const response = await createProductionClient(['loopback']).get('/api/v1/listings');

  expect(response.body.code).toBe('https_required');
});

it('ignores X-Forwarded-Proto from an undeclared proxy', async () => {
  const response = await createProductionClient([]).get('/api/v1/listings').set('X-Forwarded-Proto', 'https');

  expect(response.body.code).toBe('https_required');
});

it('serves HTTPS requests of a declared proxy with HSTS', async () => {
  const response = await createProductionClient(['loopback']).get('/api/v1/listings').set('X-Forwarded-Proto', 'https');

  expect(response.body.code).toBe('access_token_invalid');
  expect(response.headers['strict-transport-security']).toBe('max-age=31536000; includeSubDomains');
});

it('answers a liveness probe over plain HTTP', async () => {
  const response = await createProductionClient([]).get('/health/live');

  expect(response.status).toBe(200);
});

it('fails the readiness probe while the database is unavailable', async () => {
  vi.spyOn(server.database, 'query').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  const response = await createProductionClient([]).get('/health/ready');

  expect(response.status).toBe(503);
});
