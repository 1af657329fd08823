import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import { expect, it } from 'vitest';
import { createOrganization } from '../../../../tests/support/account-factories.ts';
import { createSetupToken } from '../../../../tests/support/account-requests.ts';
import { createAnonymousClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';

function buildSetupBody(setupToken: string, email = `${randomUUID()}@example.com`) {
  return { setupToken, organizationName: 'Pine Lodge', displayName: 'Sam Reed', email, password: 'towels and linen' };
}

function sendSetup(setupToken: string, email?: string) {
  return createAnonymousClient(server).post('/organization').send(buildSetupBody(setupToken, email));
}

it('creates the organization and signs its administrator in to the console', async () => {
  const client = createAnonymousClient(server);

  await client.post('/organization').send(buildSetupBody(await createSetupToken(server)));

  expect((await client.post('/auth/console/refresh')).body.user).toMatchObject({
    displayName: 'Sam Reed',
    role: 'admin',
    mustChangePassword: false,
    organization: { name: 'Pine Lodge', subscriptionStatus: 'active' },
  });
});

it('accepts a link once, even in concurrent requests', async () => {
  const setupToken = await createSetupToken(server);

  const responses = await Promise.all([sendSetup(setupToken), sendSetup(setupToken)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it('rejects a link after 7 days', async () => {
  const setupToken = await createSetupToken(server);
  server.clock.advanceTime(milliseconds({ days: 7 }));

  expect((await sendSetup(setupToken)).body.code).toBe('setup_link_invalid');
});

it('keeps the link valid after rejecting an email that is taken', async () => {
  const { admin } = await createOrganization(server);
  const setupToken = await createSetupToken(server);

  await sendSetup(setupToken, admin.email).expect(409);

  expect((await sendSetup(setupToken)).status).toBe(200);
});

it('keeps the link valid after verifying it', async () => {
  const setupToken = await createSetupToken(server);

  await createAnonymousClient(server).post('/setup-link/verification').send({ setupToken }).expect(204);

  expect((await sendSetup(setupToken)).status).toBe(200);
});

it('fails the verification of an unknown link', async () => {
  const response = await createAnonymousClient(server).post('/setup-link/verification').send({ setupToken: 'unknown' });

  expect(response.body.code).toBe('setup_link_invalid');
});
