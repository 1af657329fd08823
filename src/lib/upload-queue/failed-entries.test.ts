import { createProblemError } from '@dev/fakes/fake-api-client';
import { CORNER_SHOT, createSnapshotListing } from '@tests/support/fixtures/capture';
import {
  acknowledgeRequest,
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
} from '@tests/support/upload-queue/queue-harness';

import { removeEntry, replacePhoto, retryEntries } from './failed-entries';
import { startInspection } from './snapshots/stored-inspections';
import type { UploadQueue } from './upload-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createFailedEntry(enqueue: (queue: UploadQueue) => Promise<unknown> = enqueuePhoto) {
  const harness = createQueueHarness();
  const queue = await harness.launchQueue();
  harness.server.mockRejectedValue(createProblemError(413, 'photo_too_large'));
  await enqueue(queue);
  await advanceTime(60);
  harness.server.mockReset().mockImplementation(acknowledgeRequest);
  return { ...harness, queue, entry: queue.store.getState().entries[0] };
}

it('uploads a failed photo when the user retries', async () => {
  const { queue, entry, listPhotoFiles } = await createFailedEntry();

  await retryEntries(queue, [entry]);
  await advanceTime();

  expect(listPhotoFiles()).toEqual([]);
});

it('sends later photos, but not the submission, while a photo is failed', async () => {
  const { queue, server } = await createFailedEntry();

  await enqueuePhoto(queue, { shot: CORNER_SHOT });
  await enqueueSubmission(queue);
  await advanceTime(60);

  expect(server.mock.calls.flat()).toMatchObject([{ body: { referenceShotId: 'corner' } }]);
});

it('sends a replacement photo before the submission that was queued earlier', async () => {
  const { queue, entry, server } = await createFailedEntry();
  await enqueueSubmission(queue);

  await replacePhoto(queue, entry, { uri: 'file:///cache/second.jpg', width: 768, height: 1024 });
  await advanceTime();

  expect(server.mock.calls.flat()).toMatchObject([
    { body: { referenceShotId: 'bed', photo: { uri: 'file:///cache/second.jpg' } } },
    { operationId: 'submitInspection' },
  ]);
});

it('deletes a failed photo once a newer photo of its shot is acknowledged', async () => {
  const { queue } = await createFailedEntry();

  await enqueuePhoto(queue);
  await advanceTime();

  expect(queue.store.getState().entries).toEqual([]);
});

it('removes the submission when a failed photo is removed', async () => {
  const { queue, entry, server } = await createFailedEntry();
  await enqueueSubmission(queue);

  await removeEntry(queue, entry);
  await advanceTime(60);

  expect(queue.store.getState().entries).toEqual([]);
  expect(server).not.toHaveBeenCalled();
});

it('does not send the photos of an inspection whose start failed', async () => {
  const { queue, entry, server } = await createFailedEntry((queue) => startInspection(queue, createSnapshotListing()));

  await enqueuePhoto(queue, { inspectionId: entry.inspectionId });
  await advanceTime(60);

  expect(server).not.toHaveBeenCalled();
});

it('removes a failed start together with its photos only', async () => {
  const { queue, entry, services } = await createFailedEntry((queue) =>
    startInspection(queue, createSnapshotListing()),
  );
  services.network.setOnline(false);
  await enqueuePhoto(queue, { inspectionId: entry.inspectionId });
  await enqueuePhoto(queue, { inspectionId: 'inspection-2' });

  await removeEntry(queue, entry);

  expect(queue.store.getState().entries).toMatchObject([{ inspectionId: 'inspection-2' }]);
});
