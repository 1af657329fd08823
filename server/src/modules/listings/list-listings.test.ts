import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { insertInspection } from '../../../tests/support/insert-inspection.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function createClientWithListings(names) {
  const { manager } = await createOrganization(server);
  for (const name of names) await createListing(server, { manager, name, rooms: [] });
  return createApiClient(server, manager);
}

function getNames(response) {
  return response.body.items.map(({ name }) => name);
}

describe('listListings', () => {
  it('sorts numbers by value and ignores case', async () => {
    const client = await createClientWithListings(['Room 10', 'attic', 'Room 9', 'Suite']);

    expect(getNames(await client.get('/listings'))).toEqual(['attic', 'Room 9', 'Room 10', 'Suite']);
  });

  it('continues from a cursor in natural order', async () => {
    const client = await createClientWithListings(['Room 100', 'Room 10', 'Room 9', 'Room 8']);
    const firstPage = await client.get('/listings').query({ limit: 2 });

    const secondPage = await client.get('/listings').query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(getNames(secondPage)).toEqual(['Room 10', 'Room 100']);
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it.each([
    { search: 'CABANA', expected: ['Cabaña'] },
    { search: 'lóft', expected: ['Sea_Loft'] },
    { search: '%', expected: ['100% View'] },
    { search: '_', expected: ['Sea_Loft'] },
    { search: '  ', expected: ['100% View', 'Cabaña', 'Sea_Loft'] },
  ])('finds $expected for search=$search', async ({ search, expected }) => {
    const client = await createClientWithListings(['Cabaña', '100% View', 'Sea_Loft']);

    expect(getNames(await client.get('/listings').query({ search }))).toEqual(expected);
  });

  it("omits listings outside a Reporter's scope", async () => {
    const { orgId, manager } = await createOrganization(server);
    const listing = await createListing(server, { manager, name: 'Unit A' });
    await createListing(server, { manager, name: 'Unit B' });
    const reporter = await createUser(server, { orgId, role: 'reporter', listingIds: [listing.id] });
    const client = await createApiClient(server, reporter);

    expect(getNames(await client.get('/listings').query({ search: 'Unit' }))).toEqual(['Unit A']);
  });

  it('omits deleted listings', async () => {
    const { manager } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    const client = await createApiClient(server, manager);
    await client.delete(`/listings/${listing.id}`);

    expect(getNames(await client.get('/listings'))).toEqual([]);
  });

  it('takes the cover photo from the first room that has a shot', async () => {
    const { manager } = await createOrganization(server);
    const rooms = [
      { name: 'Hall', views: [] },
      { name: 'Bathroom', views: ['basin', 'bath'] },
    ];
    const listing = await createListing(server, { manager, rooms });
    const client = await createApiClient(server, manager);

    const response = await client.get('/listings');

    expect(response.body.items).toMatchObject([
      { coverPhoto: { mediaKey: listing.rooms[1].shots[0].mediaKey }, roomCount: 2, isReferenceSetComplete: false },
    ]);
  });

  it('returns the newest inspection that was not discarded as the last one', async () => {
    const { manager, reporter } = await createOrganization(server);
    const listing = await createListing(server, { manager });
    await insertInspection(server, { listing, reporter, startedAt: new Date('2026-03-02T10:00Z') });
    await insertInspection(server, { listing, reporter, startedAt: new Date('2026-03-01T10:00Z') });
    await insertInspection(server, { listing, reporter, discardedAt: new Date() });
    const client = await createApiClient(server, manager);

    const response = await client.get('/listings');

    expect(response.body.items[0].lastInspection.startedAt).toBe('2026-03-02T10:00:00.000Z');
  });

  it('returns nulls for a listing without photos or inspections', async () => {
    const client = await createClientWithListings(['Attic']);

    const response = await client.get('/listings');

    expect(response.body.items).toMatchObject([{ coverPhoto: null, lastInspection: null, turnoverStatus: null }]);
  });
});
