import { createNetworkError } from '@dev/fakes/fake-api-client';
import { emitAppState } from '@tests/support/app-state';
import {
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
  ignoreRequest,
} from '@tests/support/upload-queue/queue-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function queuePhotoOffline() {
  const harness = createQueueHarness();
  harness.services.network.setOnline(false);
  const queue = await harness.launchQueue();
  await enqueuePhoto(queue, { uri: 'file:///container-1/photo.jpg' });
  await advanceTime(300);
  return { ...harness, queue };
}

it('sends the photo and the submission after a relaunch', async () => {
  const { queue, server, services, launchQueue } = await queuePhotoOffline();
  await enqueueSubmission(queue);

  await launchQueue();
  await advanceTime();
  services.network.setOnline(true);
  await advanceTime();

  expect(server.mock.calls.map(([{ operationId }]) => operationId)).toEqual(['uploadCheckPhoto', 'submitInspection']);
});

it('uploads from the new path after an app update moves the document directory', async () => {
  const { server, services, launchQueue, closeQueue, listPhotoFiles } = await queuePhotoOffline();
  closeQueue();
  services.photoFiles.uris.set(listPhotoFiles()[0], 'file:///container-2/photo.jpg');
  services.network.setOnline(true);

  await launchQueue();
  await advanceTime();

  expect(server.mock.calls.flat()).toMatchObject([{ body: { photo: { uri: 'file:///container-2/photo.jpg' } } }]);
});

it("neither loads, sends nor deletes another user's photo", async () => {
  const { server, services, launchQueue, listPhotoFiles } = await queuePhotoOffline();

  const otherQueue = await launchQueue('joel');
  services.network.setOnline(true);
  await advanceTime(120);

  expect(otherQueue.store.getState().entries).toEqual([]);
  expect(server).not.toHaveBeenCalled();
  expect(listPhotoFiles()).toHaveLength(1);
});

it('sends on a timer when the network listener misses the reconnection', async () => {
  const { server, services } = await queuePhotoOffline();

  jest.spyOn(services.network, 'isAirplaneMode').mockReturnValue(false);
  await advanceTime(60);

  expect(server).toHaveBeenCalledTimes(1);
});

it('does not interrupt an upload when the network listener repeats that it is online', async () => {
  const { server, services, launchQueue } = createQueueHarness();
  const subscribe = jest.spyOn(services.network, 'subscribe');
  server.mockImplementation(ignoreRequest);
  await enqueuePhoto(await launchQueue());

  subscribe.mock.lastCall?.[0](true);

  expect(server.mock.lastCall?.[0].signal?.aborted).toBe(false);
});

it.each([
  ['hangs', ignoreRequest],
  ['fails', () => Promise.reject(createNetworkError())],
])('resumes at once an upload that %s while the screen is locked', async (_description, interruptRequest) => {
  const { server, launchQueue, listPhotoFiles } = createQueueHarness();
  server.mockImplementationOnce(interruptRequest);
  await enqueuePhoto(await launchQueue());
  emitAppState('background');
  await advanceTime();

  emitAppState('active');
  await advanceTime();

  expect(listPhotoFiles()).toEqual([]);
});
