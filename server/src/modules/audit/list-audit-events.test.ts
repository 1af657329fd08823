import { expect, it } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { withUserTransaction } from '../../db/database.ts';
import { auditEvents } from '../../db/schema/index.ts';

/** Records organization_renamed, then user_deactivated. */
async function setUpTwoEvents() {
  const { admin, reporter } = await createOrganization(server);
  const client = await createApiClient(server, admin);
  await client.patch('/organization').send({ name: 'Pine Lodge' });
  await client.patch(`/users/${reporter.id}`).send({ active: false });
  return { admin, client };
}

it('lists each part of an access change, newest first', async () => {
  const { admin, manager, reporter } = await createOrganization(server);
  const listing = await createListing(server, { manager, name: 'Cabin', rooms: [] });
  const change = { role: 'manager', scopeAll: false, addListingIds: [listing.id] };
  await (await createApiClient(server, manager)).patch(`/users/${reporter.id}/access`).send(change);

  const response = await (await createApiClient(server, admin)).get('/audit-events');

  const people = { actor: { displayName: 'Dana Okafor' }, targetUser: { displayName: 'Marta Ruiz' } };
  expect(response.body.items).toMatchObject([
    { ...people, action: 'listing_access_granted', listing: { name: 'Cabin' } },
    { ...people, action: 'scope_changed', listing: null, previousValue: 'all_listings', newValue: 'chosen_listings' },
    { ...people, action: 'role_changed', listing: null, previousValue: 'reporter', newValue: 'manager' },
  ]);
});

it('records nothing for an update that changes no value', async () => {
  const { admin, reporter } = await createOrganization(server);
  const client = await createApiClient(server, admin);

  await client
    .patch(`/users/${reporter.id}`)
    .send({ ...reporter, active: true })
    .expect(200);

  expect((await client.get('/audit-events')).body.items).toEqual([]);
});

it('continues on the next page', async () => {
  const { client } = await setUpTwoEvents();
  const firstPage = await client.get('/audit-events').query({ limit: 1 });

  const response = await client.get('/audit-events').query({ cursor: firstPage.body.nextCursor });

  expect(response.body).toMatchObject({ items: [{ action: 'organization_renamed' }], nextCursor: null });
});

it('filters by category', async () => {
  const { client } = await setUpTwoEvents();

  const response = await client.get('/audit-events').query({ category: 'account' });

  expect(response.body.items).toMatchObject([{ action: 'user_deactivated' }]);
});

it("does not let an administrator's transaction delete events", async () => {
  const { admin } = await setUpTwoEvents();

  const deletedRows = await withUserTransaction(server.database, admin, (tx) => tx.delete(auditEvents).returning());

  expect(deletedRows).toEqual([]);
});
