import { describe, expect, it } from 'vitest';
import { createOrganization } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { withUserTransaction } from '../../db/database.ts';
import { storePhoto } from '../media/photo-storage.ts';
import { addAdditionalReferences } from './additional-references.ts';
import { replaceReferenceShots } from './replace-reference-shots.ts';

const SHIFT_RIGHT_BY_HALF = [1, 0, 0.5, 0, 1, 0, 0, 0, 1];

async function createBathroomListing() {
  const { orgId, manager } = await createOrganization(server);
  const listing = await createListing(server, { manager, rooms: [{ name: 'Bathroom', views: ['basin', 'bath'] }] });
  const client = await createApiClient(server, manager);
  const listingId = listing.id;
  const [room] = listing.rooms;

  function runAsManager(operation) {
    return withUserTransaction(server.database, manager, (tx) => operation({ ...server, tx, user: manager }));
  }

  return {
    client,
    listingPath: `/listings/${listingId}`,
    shotPath: `/listings/${listingId}/rooms/${room.id}/shots/${room.shots[0].id}`,
    getListing: async () => (await client.get(`/listings/${listingId}`)).body,
    addReferences: (photos) => runAsManager((context) => addAdditionalReferences(context, { listingId, photos })),
    replaceShots: (photos) => runAsManager((context) => replaceReferenceShots(context, { listingId, photos })),
    async createBasinPhoto() {
      const upload = { bytes: await server.readPhoto('basin', 'clean'), width: 96, height: 128 };
      return {
        ...(await runAsManager((context) => storePhoto(context, { orgId, listingId }, upload))),
        referenceShotId: room.shots[0].id,
        transform: SHIFT_RIGHT_BY_HALF,
        capturedBy: manager.id,
        capturedAt: new Date(),
      };
    },
  };
}

describe('addAdditionalReferences', () => {
  it('lists a photo once, however often it is added', async () => {
    const { createBasinPhoto, addReferences, getListing } = await createBathroomListing();
    const photo = await createBasinPhoto();

    await addReferences([photo, photo]);

    expect((await getListing()).additionalReferences).toMatchObject([
      { mediaKey: photo.mediaKey, referenceShotId: photo.referenceShotId },
    ]);
  });

  it('rejects a fourth reference of one shot', async () => {
    const { createBasinPhoto, addReferences } = await createBathroomListing();
    await addReferences([await createBasinPhoto(), await createBasinPhoto(), await createBasinPhoto()]);

    await expect(addReferences([await createBasinPhoto()])).rejects.toMatchObject({
      code: 'additional_reference_limit_reached',
    });
  });

  it('rejects a photo of a deleted shot', async () => {
    const { client, shotPath, createBasinPhoto, addReferences } = await createBathroomListing();
    await client.delete(shotPath);

    await expect(addReferences([await createBasinPhoto()])).rejects.toMatchObject({ code: 'photo_not_eligible' });
  });
});

describe('deleteAdditionalReference', () => {
  it('removes the reference from the listing', async () => {
    const { client, listingPath, createBasinPhoto, addReferences, getListing } = await createBathroomListing();
    await addReferences([await createBasinPhoto()]);
    const [reference] = (await getListing()).additionalReferences;

    await client.delete(`${listingPath}/additional-references/${reference.id}`);

    expect((await getListing()).additionalReferences).toEqual([]);
  });
});

describe('replaceReferenceShots', () => {
  it('keeps the caption and position of the shot', async () => {
    const { createBasinPhoto, replaceShots, getListing } = await createBathroomListing();
    const photo = await createBasinPhoto();

    await replaceShots([photo]);

    expect((await getListing()).snapshot.rooms[0].shots).toMatchObject([
      { caption: 'Basin and mirror', mediaKey: photo.mediaKey },
      { caption: 'Bath and towels' },
    ]);
  });

  it('transforms the ignore regions and drops one that leaves the frame', async () => {
    const { client, shotPath, createBasinPhoto, replaceShots, getListing } = await createBathroomListing();
    await client.patch(shotPath).send({
      ignoreRegions: [
        { x: 0, y: 0, w: 0.25, h: 0.5 },
        { x: 0.75, y: 0, w: 0.25, h: 0.5 },
      ],
    });

    await replaceShots([await createBasinPhoto()]);

    expect((await getListing()).snapshot.rooms[0].shots[0].ignoreRegions).toEqual([{ x: 0.5, y: 0, w: 0.25, h: 0.5 }]);
  });

  it('clears the additional references', async () => {
    const { createBasinPhoto, addReferences, replaceShots, getListing } = await createBathroomListing();
    await addReferences([await createBasinPhoto()]);

    await replaceShots([await createBasinPhoto()]);

    expect((await getListing()).additionalReferences).toEqual([]);
  });

  it('rejects a photo of a shot that was already replaced', async () => {
    const { createBasinPhoto, replaceShots } = await createBathroomListing();
    await replaceShots([await createBasinPhoto()]);

    await expect(replaceShots([await createBasinPhoto()])).rejects.toMatchObject({ code: 'photo_not_eligible' });
  });
});
