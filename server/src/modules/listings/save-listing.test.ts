import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function createHarborSuite() {
  const { orgId, manager } = await createOrganization(server);
  const listing = await createListing(server, { manager, name: 'Harbor Suite', rooms: [] });
  return { orgId, manager, listing, client: await createApiClient(server, manager) };
}

describe('createListing', () => {
  it('stores the trimmed values', async () => {
    const { client } = await createHarborSuite();

    const response = await client
      .post('/listings')
      .send({ name: ' Loft ', addressNote: ' Building B ', timezone: 'Europe/Madrid' });

    expect(response.body).toMatchObject({
      name: 'Loft',
      addressNote: 'Building B',
      timezone: 'Europe/Madrid',
      snapshot: { rooms: [] },
    });
  });

  it.each([
    { path: 'body.name', values: { name: '   ' } },
    { path: 'body.name', values: { name: 'x'.repeat(81) } },
    { path: 'body.timezone', values: { timezone: 'Europe/Atlantis' } },
  ])('returns 400 for an invalid $path', async ({ path, values }) => {
    const { client } = await createHarborSuite();

    const response = await client.post('/listings').send({ name: 'Loft', timezone: 'UTC', ...values });

    expect(response.body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  it('returns 409 for a name that differs only in case and outer spaces', async () => {
    const { client } = await createHarborSuite();

    const response = await client.post('/listings').send({ name: ' HARBOR suite ', timezone: 'UTC' });

    expect(response.body).toMatchObject({ status: 409, code: 'listing_name_taken' });
  });

  it('accepts the name of a deleted listing', async () => {
    const { client, listing } = await createHarborSuite();
    await client.delete(`/listings/${listing.id}`);

    const response = await client.post('/listings').send({ name: 'Harbor Suite', timezone: 'UTC' });

    expect(response.status).toBe(200);
  });

  it('gives a scoped Manager access to the new listing', async () => {
    const { orgId } = await createHarborSuite();
    const client = await createApiClient(server, await createUser(server, { orgId, role: 'manager', listingIds: [] }));

    await client.post('/listings').send({ name: 'Loft', timezone: 'UTC' });

    expect((await client.get('/listings')).body.items).toMatchObject([{ name: 'Loft' }]);
  });
});

describe('updateListing', () => {
  it('accepts a change to the case of its own name', async () => {
    const { client, listing } = await createHarborSuite();

    const response = await client.put(`/listings/${listing.id}`).send({ name: 'HARBOR SUITE', timezone: 'Asia/Tokyo' });

    expect(response.body).toMatchObject({ name: 'HARBOR SUITE', timezone: 'Asia/Tokyo' });
  });

  it('stores an empty address note as null', async () => {
    const { client, listing } = await createHarborSuite();

    const response = await client
      .put(`/listings/${listing.id}`)
      .send({ name: 'Loft', addressNote: '', timezone: 'UTC' });

    expect(response.body.addressNote).toBeNull();
  });

  it("returns 409 for another listing's name", async () => {
    const { client, manager } = await createHarborSuite();
    const loft = await createListing(server, { manager, rooms: [] });

    const response = await client.put(`/listings/${loft.id}`).send({ name: 'harbor suite', timezone: 'UTC' });

    expect(response.body).toMatchObject({ status: 409, code: 'listing_name_taken' });
  });

  it("returns 404 for a listing outside the Manager's scope", async () => {
    const { orgId, listing } = await createHarborSuite();
    const client = await createApiClient(server, await createUser(server, { orgId, role: 'manager', listingIds: [] }));

    const response = await client.put(`/listings/${listing.id}`).send({ name: 'Loft', timezone: 'UTC' });

    expect(response.status).toBe(404);
  });

  it('returns 409 for a deleted listing', async () => {
    const { client, listing } = await createHarborSuite();
    await client.delete(`/listings/${listing.id}`);

    const response = await client.put(`/listings/${listing.id}`).send({ name: 'Loft', timezone: 'UTC' });

    expect(response.body).toMatchObject({ status: 409, code: 'listing_deleted' });
  });
});

describe('findTakenListingNames', () => {
  it("includes a name outside a scoped Manager's scope", async () => {
    const { orgId } = await createHarborSuite();
    const client = await createApiClient(server, await createUser(server, { orgId, role: 'manager', listingIds: [] }));

    const response = await client.post('/listing-name-checks').send({ names: ['Loft', 'harbor suite'] });

    expect(response.body).toEqual({ takenNames: ['harbor suite'] });
  });

  it("ignores another organization's names", async () => {
    await createHarborSuite();
    const { manager } = await createOrganization(server);
    const client = await createApiClient(server, manager);

    const response = await client.post('/listing-name-checks').send({ names: ['Harbor Suite'] });

    expect(response.body).toEqual({ takenNames: [] });
  });
});
