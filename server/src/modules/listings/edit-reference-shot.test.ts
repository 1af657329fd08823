import { describe, expect, it } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

const MIRROR_REGION = { x: 0.25, y: 0.1, w: 0.5, h: 0.3 };

async function createShot() {
  const { manager } = await createOrganization(server);
  const { id, rooms } = await createListing(server, { manager });
  const client = await createApiClient(server, manager);
  return {
    client,
    shotPath: `/listings/${id}/rooms/${rooms[0].id}/shots/${rooms[0].shots[0].id}`,
    getShots: async () => (await client.get(`/listings/${id}`)).body.snapshot.rooms[0].shots,
  };
}

describe('updateReferenceShot', () => {
  it('changes the ignore regions and keeps the caption', async () => {
    const { client, shotPath, getShots } = await createShot();

    await client.patch(shotPath).send({ ignoreRegions: [MIRROR_REGION] });

    expect(await getShots()).toMatchObject([{ caption: 'Bed from doorway', ignoreRegions: [MIRROR_REGION] }]);
  });

  it('changes the caption and keeps the ignore regions', async () => {
    const { client, shotPath, getShots } = await createShot();
    await client.patch(shotPath).send({ ignoreRegions: [MIRROR_REGION] });

    await client.patch(shotPath).send({ caption: 'Bed' });

    expect(await getShots()).toMatchObject([{ caption: 'Bed', ignoreRegions: [MIRROR_REGION] }]);
  });

  it.each([
    { fault: 'a region outside the photo', ignoreRegions: [{ x: 0.8, y: 0, w: 0.3, h: 0.5 }] },
    { fault: 'an empty region', ignoreRegions: [{ x: 0.5, y: 0.5, w: 0, h: 0.1 }] },
    { fault: 'nine regions', ignoreRegions: Array(9).fill(MIRROR_REGION) },
  ])('returns 400 for $fault', async ({ ignoreRegions }) => {
    const { client, shotPath } = await createShot();

    const response = await client.patch(shotPath).send({ ignoreRegions });

    expect(response.status).toBe(400);
  });

  it('returns 404 for a deleted shot', async () => {
    const { client, shotPath } = await createShot();
    await client.delete(shotPath);

    const response = await client.patch(shotPath).send({ caption: 'Bed' });

    expect(response.status).toBe(404);
  });
});

describe('deleteReferenceShot', () => {
  it('publishes a snapshot without the shot', async () => {
    const { client, shotPath, getShots } = await createShot();

    await client.delete(shotPath);

    expect(await getShots()).toEqual([]);
  });
});
