import { expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function listUsers(caller: { id: string }, query: object = {}) {
  const client = await createApiClient(server, caller);
  const { items, nextCursor } = (await client.get('/users').query(query).expect(200)).body;
  return { names: items.map(({ displayName }) => displayName), nextCursor };
}

async function getPermittedActions(caller: { id: string }, target: { id: string }) {
  const { actions } = (await (await createApiClient(server, caller)).get(`/users/${target.id}`)).body;
  return Object.keys(actions).filter((action) => actions[action]);
}

it("lists only the organization's users, by name", async () => {
  await createOrganization(server);
  const { manager } = await createOrganization(server);

  expect((await listUsers(manager)).names).toEqual(['Alex Morgan', 'Dana Okafor', 'Marta Ruiz']);
});

it('continues after a page that ends between two users with the same name', async () => {
  const { orgId, manager } = await createOrganization(server);
  await createUser(server, { orgId, role: 'reporter', displayName: 'Dana Okafor' });

  const firstPage = await listUsers(manager, { limit: 2 });
  const secondPage = await listUsers(manager, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.names).toEqual(['Alex Morgan', 'Dana Okafor']);
  expect(secondPage).toEqual({ names: ['Dana Okafor', 'Marta Ruiz'], nextCursor: null });
});

it('searches names without regard to case and accents', async () => {
  const { orgId, manager } = await createOrganization(server);
  await createUser(server, { orgId, role: 'reporter', displayName: 'José Núñez' });

  expect((await listUsers(manager, { search: 'NUNEZ' })).names).toEqual(['José Núñez']);
});

it('searches emails', async () => {
  const { manager, reporter } = await createOrganization(server);

  expect((await listUsers(manager, { search: reporter.email.toUpperCase() })).names).toEqual(['Marta Ruiz']);
});

it('filters by role', async () => {
  const { manager } = await createOrganization(server);

  expect((await listUsers(manager, { role: 'admin' })).names).toEqual(['Alex Morgan']);
});

it('filters deactivated users', async () => {
  const { admin, reporter } = await createOrganization(server);
  await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ active: false });

  expect((await listUsers(admin, { active: false })).names).toEqual(['Marta Ruiz']);
});

it('counts the chosen listings that are not deleted', async () => {
  const { orgId, manager } = await createOrganization(server);
  const listings = await Promise.all([1, 2, 3].map(() => createListing(server, { manager, rooms: [] })));
  const user = await createUser(server, { orgId, role: 'reporter', listingIds: listings.map(({ id }) => id) });
  const client = await createApiClient(server, manager);
  await client.delete(`/listings/${listings[0].id}`);

  expect((await client.get(`/users/${user.id}`)).body.listingCount).toBe(2);
});

it.each([
  ['scopedManager', 'scopedReporter', ['canAssignListings']],
  ['scopedManager', 'reporter', []],
  ['scopedManager', 'manager', []],
  ['manager', 'scopedManager', ['canChangeAccess', 'canAssignListings']],
  ['manager', 'manager', []],
  ['manager', 'admin', []],
  ['admin', 'admin', []],
  [
    'admin',
    'manager',
    ['canChangeAccess', 'canAssignListings', 'canChangeAdminRole', 'canChangeActive', 'canResetPassword'],
  ],
])('gives %s these actions on %s: %j', async (callerName, targetName, expectedActions) => {
  const { orgId, ...defaultUsers } = await createOrganization(server);
  const users = {
    ...defaultUsers,
    scopedManager: await createUser(server, { orgId, role: 'manager', listingIds: [] }),
    scopedReporter: await createUser(server, { orgId, role: 'reporter', listingIds: [] }),
  };

  expect(await getPermittedActions(users[callerName], users[targetName])).toEqual(expectedActions);
});
