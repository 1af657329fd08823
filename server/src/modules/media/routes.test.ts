import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { readSamplePhoto } from '../../../dev/sample-photos.ts';
import { createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { createListingScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

it('serves a thumbnail with a long edge of 320 px', async () => {
  vi.spyOn(server, 'readPhoto').mockImplementation(readSamplePhoto);
  const { reporterClient, shot } = await createListingScenario(server);

  const response = await reporterClient.get(`/media/${shot.mediaKey}`).query({ size: 'thumbnail' });

  expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 320 });
});

it('serves a thumbnail when the media store is full', async () => {
  const { reporterClient, shot } = await createListingScenario(server);
  vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValue(new Error('ENOSPC'));

  const response = await reporterClient.get(`/media/${shot.mediaKey}`).query({ size: 'thumbnail' });

  expect(response.status).toBe(200);
});

it("returns 404 for a photo outside the user's scope", async () => {
  const { orgId, shot } = await createListingScenario(server);
  const client = await createApiClient(server, await createUser(server, { orgId, role: 'reporter', listingIds: [] }));

  const response = await client.get(`/media/${shot.mediaKey}`);

  expect(response.status).toBe(404);
});
