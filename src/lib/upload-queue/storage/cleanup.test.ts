import { createBedroomRetake, createSnapshotListing } from '@tests/support/fixtures/capture';
import {
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
} from '@tests/support/upload-queue/queue-harness';

import { prefetchReferences } from '../snapshots/reference-photos';
import { startInspection } from '../snapshots/stored-inspections';
import { storeListing } from '../snapshots/stored-listings';
import { storeRetakes } from '../snapshots/stored-retakes';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00Z') }));
afterEach(() => jest.clearAllTimers());

async function openTestQueue() {
  const { services, launchQueue } = createQueueHarness();
  const queue = await launchQueue();

  async function relaunchOffline(date: string) {
    await prefetchReferences(queue);
    await advanceTime();
    services.network.setOnline(false);
    jest.setSystemTime(new Date(`${date}T12:00:00Z`));
    return (await launchQueue()).store.getState();
  }

  return { services, queue, relaunchOffline };
}

it('keeps the last listing opened for 6 days', async () => {
  const { queue, relaunchOffline } = await openTestQueue();
  await storeListing(queue, createSnapshotListing());

  const { storedMediaKeys } = await relaunchOffline('2027-01-07');

  expect([...storedMediaKeys]).toEqual(['bed.jpg', 'corner.jpg', 'basin.jpg']);
});

it('deletes snapshots and their photos after 7 days without use', async () => {
  const { queue, services, relaunchOffline } = await openTestQueue();
  await storeListing(queue, createSnapshotListing());
  await storeRetakes(queue, [createBedroomRetake()]);
  await startInspection(queue, createSnapshotListing());

  await relaunchOffline('2027-01-08');

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  expect(services.photoFiles.uris.size).toBe(0);
});

it('keeps a listing that is saved for offline', async () => {
  const { queue, relaunchOffline } = await openTestQueue();
  await storeListing(queue, createSnapshotListing(), true);

  const { listings } = await relaunchOffline('2027-03-01');

  expect(listings).toMatchObject([{ name: 'Harbor Suite' }]);
});

it('keeps an inspection with a queued photo, however old', async () => {
  const { queue, services, relaunchOffline } = await openTestQueue();
  const inspectionId = await startInspection(queue, createSnapshotListing());
  await advanceTime();
  services.network.setOnline(false);
  await enqueuePhoto(queue, { inspectionId });

  const { inspections, entries } = await relaunchOffline('2027-03-01');

  expect([inspections.length, entries.length]).toEqual([1, 1]);
});

it('deletes a submitted inspection at the next launch', async () => {
  const { queue, relaunchOffline } = await openTestQueue();
  await enqueueSubmission(queue, await startInspection(queue, createSnapshotListing()));

  const { inspections } = await relaunchOffline('2027-01-01');

  expect(inspections).toEqual([]);
});

it('deletes a photo file that has no entry', async () => {
  const { services, relaunchOffline } = await openTestQueue();
  await services.photoFiles.moveFile('file:///cache/photo.jpg', 'upload-queue/marta/photos/orphan.jpg');

  await relaunchOffline('2027-01-01');

  expect(services.photoFiles.uris.size).toBe(0);
});
