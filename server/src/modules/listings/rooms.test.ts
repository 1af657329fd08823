import { describe, expect, it } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function createListingWithRooms(names) {
  const { manager } = await createOrganization(server);
  const listing = await createListing(server, { manager, rooms: names.map((name) => ({ name, views: [] })) });
  const client = await createApiClient(server, manager);
  const path = `/listings/${listing.id}`;
  return { manager, listing, client, path, getSnapshot: async () => (await client.get(path)).body.snapshot };
}

describe('createRoom', () => {
  it('appends the room after earlier rooms were deleted', async () => {
    const { listing, client, path, getSnapshot } = await createListingWithRooms(['A', 'B', 'C']);
    await client.delete(`${path}/rooms/${listing.rooms[0].id}`);
    await client.delete(`${path}/rooms/${listing.rooms[1].id}`);

    await client.post(`${path}/rooms`).send({ name: 'D', type: 'kitchen' });

    expect((await getSnapshot()).rooms).toMatchObject([{ name: 'C' }, { name: 'D', type: 'kitchen', shots: [] }]);
  });

  it('returns 409 for the 41st room', async () => {
    const { client, path } = await createListingWithRooms(Array(40).fill('Bedroom'));

    const response = await client.post(`${path}/rooms`).send({ name: 'Hall', type: 'other' });

    expect(response.body).toMatchObject({ status: 409, code: 'room_limit_reached' });
  });

  it('keeps both rooms of two concurrent requests in the snapshot', async () => {
    const { client, path, getSnapshot } = await createListingWithRooms([]);

    await Promise.all(['A', 'B'].map((name) => client.post(`${path}/rooms`).send({ name, type: 'other' })));

    expect((await getSnapshot()).rooms).toHaveLength(2);
  });
});

describe('updateRoom', () => {
  it('publishes a snapshot with the new name and type', async () => {
    const { listing, client, path, getSnapshot } = await createListingWithRooms(['A']);

    await client.put(`${path}/rooms/${listing.rooms[0].id}`).send({ name: 'Patio', type: 'outdoor' });

    expect((await getSnapshot()).rooms).toMatchObject([{ name: 'Patio', type: 'outdoor' }]);
  });

  it('keeps the snapshot when nothing changed', async () => {
    const { listing, client, path, getSnapshot } = await createListingWithRooms(['A']);

    await client.put(`${path}/rooms/${listing.rooms[0].id}`).send({ name: 'A', type: 'other' }).expect(200);

    expect((await getSnapshot()).id).toBe(listing.snapshotId);
  });

  it('returns 404 for a room of another listing', async () => {
    const { manager, client, path } = await createListingWithRooms([]);
    const otherListing = await createListing(server, { manager });

    const response = await client.put(`${path}/rooms/${otherListing.rooms[0].id}`).send({ name: 'A', type: 'other' });

    expect(response.status).toBe(404);
  });
});

describe('reorderRooms', () => {
  it('publishes a snapshot with the new order', async () => {
    const { listing, client, path, getSnapshot } = await createListingWithRooms(['A', 'B', 'C']);

    await client.put(`${path}/room-order`).send({ roomIds: [2, 0, 1].map((index) => listing.rooms[index].id) });

    expect((await getSnapshot()).rooms.map(({ name }) => name)).toEqual(['C', 'A', 'B']);
  });

  it.each([
    { fault: 'omits a room', indexes: [1] },
    { fault: 'repeats a room', indexes: [1, 1] },
  ])('returns 409 for an order that $fault', async ({ indexes }) => {
    const { listing, client, path } = await createListingWithRooms(['A', 'B']);

    const response = await client
      .put(`${path}/room-order`)
      .send({ roomIds: indexes.map((index) => listing.rooms[index].id) });

    expect(response.body).toMatchObject({ status: 409, code: 'room_order_outdated' });
  });
});
