import { createProblemError } from '@dev/fakes/fake-api-client';
import { BATHROOM, createSnapshotListing } from '@tests/support/fixtures/capture';
import { advanceTime, createQueueHarness } from '@tests/support/upload-queue/queue-harness';

import { prefetchReferences } from './reference-photos';
import { storeListing } from './stored-listings';

const harbor = createSnapshotListing();
const studio = createSnapshotListing({ id: 'studio', snapshot: { id: 'snapshot-2', rooms: [BATHROOM] } });

async function openTestQueue() {
  const harness = createQueueHarness();
  return { ...harness, queue: await harness.launchQueue() };
}

it('replaces the last listing opened, with its reference photos', async () => {
  const { queue, services } = await openTestQueue();
  await storeListing(queue, harbor);
  await prefetchReferences(queue);

  await storeListing(queue, studio);

  expect(queue.store.getState().listings).toMatchObject([{ id: 'studio' }]);
  expect([...services.photoFiles.uris.keys()]).toEqual(['upload-queue/marta/references/basin.jpg']);
});

it('keeps a saved listing when it and another are opened', async () => {
  const { queue } = await openTestQueue();
  await storeListing(queue, harbor, true);

  await storeListing(queue, harbor);
  await storeListing(queue, studio);

  expect(queue.store.getState().listings).toMatchObject([{ id: 'harbor', isSavedOffline: true }, { id: 'studio' }]);
});

it('does not store the address note', async () => {
  const { queue, services } = await openTestQueue();
  const listing = { ...harbor, addressNote: 'Door code 4821' };

  await storeListing(queue, listing);

  expect(await services.keyValueStorage.getItem('upload-queue/marta/listings/harbor')).not.toContain('Door code');
});

it('downloads a reference photo once for concurrent requests', async () => {
  const { queue, server } = await openTestQueue();
  await storeListing(queue, studio);

  await Promise.all([prefetchReferences(queue), prefetchReferences(queue)]);

  expect(server).toHaveBeenCalledTimes(1);
});

it("updates a saved listing's snapshot at launch", async () => {
  const { queue, server, launchQueue } = await openTestQueue();
  await storeListing(queue, harbor, true);
  await advanceTime();
  server.mockResolvedValueOnce({ ...harbor, snapshot: studio.snapshot });

  const { store } = await launchQueue();
  await advanceTime();

  expect(store.getState().listings).toMatchObject([{ snapshot: { id: 'snapshot-2' } }]);
});

it('deletes a saved listing that the user can no longer access', async () => {
  const { queue, server, launchQueue } = await openTestQueue();
  await storeListing(queue, harbor, true);
  server.mockRejectedValue(createProblemError(404, 'not_found'));

  const { store } = await launchQueue();
  await advanceTime();

  expect(store.getState().listings).toEqual([]);
});
