import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { server } from '../../../tests/support/test-server.ts';
import { listingRoutes } from './routes.ts';

const writeRoutes = listingRoutes.filter(({ method }) => method !== 'get');

it.each(writeRoutes)('$operationId returns 403 to a Reporter', async ({ method, path }) => {
  const { reporter } = await createOrganization(server);
  const client = await createApiClient(server, reporter);

  const response = await client[method](path.replaceAll(/\{\w+\}/g, randomUUID()));

  expect(response.status).toBe(403);
});
