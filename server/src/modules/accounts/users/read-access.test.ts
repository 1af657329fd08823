import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

/** Joel Tan's scope is Room 10 alone. */
async function setUpPortfolio() {
  const { orgId, admin, manager } = await createOrganization(server);
  const room9 = await createListing(server, { manager, name: 'Room 9', rooms: [] });
  const room10 = await createListing(server, { manager, name: 'Room 10', rooms: [] });
  const scopedReporter = await createUser(server, { orgId, role: 'reporter', listingIds: [room10.id] });
  return { orgId, room9, room10, scopedReporter, client: await createApiClient(server, admin) };
}

describe('listUserListings', () => {
  it('marks the chosen listings, in natural order', async () => {
    const { client, scopedReporter } = await setUpPortfolio();

    const response = await client.get(`/users/${scopedReporter.id}/listings`);

    expect(response.body.items).toMatchObject([
      { name: 'Room 9', isChosen: false },
      { name: 'Room 10', isChosen: true },
    ]);
  });

  it('continues in natural order on the next page', async () => {
    const { client, scopedReporter } = await setUpPortfolio();
    const firstPage = await client.get(`/users/${scopedReporter.id}/listings`).query({ limit: 1 });

    const response = await client
      .get(`/users/${scopedReporter.id}/listings`)
      .query({ cursor: firstPage.body.nextCursor });

    expect(response.body.items).toMatchObject([{ name: 'Room 10' }]);
  });

  it.each([
    [{ isChosen: true }, 'Room 10'],
    [{ isChosen: false }, 'Room 9'],
    [{ search: 'room 9' }, 'Room 9'],
  ])('filters by %j', async (query, expectedName) => {
    const { client, scopedReporter } = await setUpPortfolio();

    const response = await client.get(`/users/${scopedReporter.id}/listings`).query(query);

    expect(response.body.items).toMatchObject([{ name: expectedName }]);
  });

  it("omits a chosen listing outside the caller's scope", async () => {
    const { orgId, room9, scopedReporter } = await setUpPortfolio();
    const scopedManager = await createUser(server, { orgId, role: 'manager', listingIds: [room9.id] });

    const response = await (await createApiClient(server, scopedManager)).get(`/users/${scopedReporter.id}/listings`);

    expect(response.body.items).toMatchObject([{ name: 'Room 9' }]);
  });
});

describe('listListingUsers', () => {
  it('marks who has access and whose access can change', async () => {
    const { client, room9 } = await setUpPortfolio();

    const response = await client.get(`/listings/${room9.id}/users`).query({ role: 'reporter' });

    expect(response.body.items).toMatchObject([
      { displayName: 'Joel Tan', hasAccess: false, canChangeAccess: true },
      { displayName: 'Marta Ruiz', hasAccess: true, canChangeAccess: false },
    ]);
  });

  it('filters the users who have access', async () => {
    const { client, room9 } = await setUpPortfolio();

    const response = await client.get(`/listings/${room9.id}/users`).query({ role: 'reporter', hasAccess: true });

    expect(response.body.items).toMatchObject([{ displayName: 'Marta Ruiz' }]);
  });

  it('omits a deactivated user', async () => {
    const { client, room10, scopedReporter } = await setUpPortfolio();
    await client.patch(`/users/${scopedReporter.id}`).send({ active: false });

    const response = await client.get(`/listings/${room10.id}/users`).query({ role: 'reporter' });

    expect(response.body.items).toMatchObject([{ displayName: 'Marta Ruiz' }]);
  });
});
