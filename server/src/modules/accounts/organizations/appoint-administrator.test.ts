import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../../tests/support/account-factories.ts';
import { createAnonymousClient, createApiClient } from '../../../../tests/support/api-client.ts';
import { server } from '../../../../tests/support/test-server.ts';
import { createAdministrator, promoteToAdministrator } from './appoint-administrator.ts';

it('gives a promoted Manager the whole portfolio', async () => {
  const { orgId } = await createOrganization(server);
  const manager = await createUser(server, { orgId, role: 'manager', listingIds: [] });

  await promoteToAdministrator(server, manager.email);

  const response = await (await createApiClient(server, manager)).get('/me');
  expect(response.body).toMatchObject({ role: 'admin', scopeAll: true });
});

it('records a promotion in the audit log, without an actor', async () => {
  const { admin, manager } = await createOrganization(server);

  await promoteToAdministrator(server, manager.email);

  const response = await (await createApiClient(server, admin)).get('/audit-events');
  expect(response.body.items).toMatchObject([{ action: 'role_changed', actor: null, newValue: 'admin' }]);
});

it('rejects the promotion of a deactivated user', async () => {
  const { admin, manager } = await createOrganization(server);
  await (await createApiClient(server, admin)).patch(`/users/${manager.id}`).send({ active: false }).expect(200);

  await expect(promoteToAdministrator(server, manager.email)).rejects.toThrow('is deactivated');
});

it('creates an administrator who signs in with a temporary password', async () => {
  const { orgId } = await createOrganization(server);
  const email = `${randomUUID()}@example.com`;

  const password = await createAdministrator(server, orgId, { email, displayName: 'Sam Idowu' });

  const response = await createAnonymousClient(server).post('/auth/console/sign-in').send({ email, password });
  expect(response.body.user).toMatchObject({ role: 'admin', mustChangePassword: true, organization: { id: orgId } });
});
