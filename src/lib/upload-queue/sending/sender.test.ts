import { ApiError } from '@/lib/api';
import { createProblemError } from '@dev/fakes/fake-api-client';
import { CORNER_SHOT } from '@tests/support/fixtures/capture';
import {
  acknowledgeRequest,
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
  ignoreRequest,
} from '@tests/support/upload-queue/queue-harness';

import { isFailed } from '../upload-state';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openTestQueue() {
  const harness = createQueueHarness();
  const queue = await harness.launchQueue();
  return { ...harness, queue, getEntries: () => queue.store.getState().entries };
}

it("sends an inspection's operations first in, first out", async () => {
  const { queue, server } = await openTestQueue();

  await Promise.all([enqueuePhoto(queue), enqueuePhoto(queue, { shot: CORNER_SHOT }), enqueueSubmission(queue)]);
  await advanceTime();

  expect(server.mock.calls.flat()).toMatchObject([
    { body: { referenceShotId: 'bed' } },
    { body: { referenceShotId: 'corner' } },
    { operationId: 'submitInspection' },
  ]);
});

it('sends the time of capture and the time of sending', async () => {
  const { queue, server, services } = await openTestQueue();
  services.network.setOnline(false);
  jest.setSystemTime(new Date('2027-01-04T10:00:00Z'));
  await enqueuePhoto(queue);

  jest.setSystemTime(new Date('2027-01-06T08:00:00Z'));
  services.network.setOnline(true);
  await advanceTime();

  expect(server.mock.lastCall?.[0].body).toMatchObject({
    capturedAt: '2027-01-04T10:00:00.000Z',
    deviceTime: '2027-01-06T08:00:00.000Z',
  });
});

it('leaves no file after 200 photos are acknowledged', async () => {
  const { queue, server, listPhotoFiles } = await openTestQueue();

  await Promise.all(Array.from({ length: 200 }, () => enqueuePhoto(queue)));
  await advanceTime();

  expect(server).toHaveBeenCalledTimes(200);
  expect(listPhotoFiles()).toEqual([]);
});

it('keeps the file when the response names another id', async () => {
  const { queue, server, listPhotoFiles } = await openTestQueue();
  server.mockResolvedValue({ id: 'another-photo' });

  await enqueuePhoto(queue);
  await advanceTime(10);

  expect(listPhotoFiles()).toHaveLength(1);
});

it.each([
  ['a network error', new ApiError('network')],
  ["a captive portal's page", new ApiError('foreign_response')],
  ['408', createProblemError(408, 'request_timeout')],
  ['429', createProblemError(429, 'rate_limited')],
  ['500', createProblemError(500, 'internal_error')],
])('uploads without user action after ten minutes of %s', async (_description, error) => {
  const { queue, server, listPhotoFiles } = await openTestQueue();
  server.mockRejectedValue(error);
  await enqueuePhoto(queue);
  await advanceTime(600);
  expect(listPhotoFiles()).toHaveLength(1);

  server.mockImplementation(acknowledgeRequest);
  await advanceTime(60);

  expect(listPhotoFiles()).toEqual([]);
});

it('marks a photo failed after three 413 responses, and keeps its file', async () => {
  const { queue, server, getEntries, listPhotoFiles } = await openTestQueue();
  server.mockRejectedValue(createProblemError(413, 'photo_too_large'));

  await enqueuePhoto(queue);
  await advanceTime(600);

  expect(server).toHaveBeenCalledTimes(3);
  expect(getEntries().filter(isFailed)).toMatchObject([{ refusalCode: 'photo_too_large' }]);
  expect(listPhotoFiles()).toHaveLength(1);
});

it('marks a photo failed when its file is missing', async () => {
  const { queue, services, getEntries } = await openTestQueue();
  services.network.setOnline(false);
  await enqueuePhoto(queue);

  services.photoFiles.uris.clear();
  await advanceTime(60);

  expect(getEntries().filter(isFailed)).toMatchObject([{ refusalCode: 'file_missing' }]);
});

it.each([
  [401, 'access_token_invalid'],
  [403, 'subscription_canceled'],
])('pauses every inspection after %i %s', async (status, code) => {
  const { queue, server } = await openTestQueue();
  server.mockRejectedValue(createProblemError(status, code));
  await enqueuePhoto(queue);
  await advanceTime();

  await enqueuePhoto(queue, { inspectionId: 'inspection-2' });
  await advanceTime(59);

  expect(server).toHaveBeenCalledTimes(1);
});

it('uploads after a canceled subscription is restored', async () => {
  const { queue, server, getEntries } = await openTestQueue();
  server.mockRejectedValue(createProblemError(403, 'subscription_canceled'));
  await enqueuePhoto(queue);
  await advanceTime(600);

  server.mockImplementation(acknowledgeRequest);
  await advanceTime(60);

  expect(getEntries()).toEqual([]);
});

it('sends a new inspection before the rest of a backlog', async () => {
  const { queue, server, services } = await openTestQueue();
  services.network.setOnline(false);
  for (const inspectionId of ['a', 'a', 'b', 'b', 'c', 'c', 'new']) await enqueuePhoto(queue, { inspectionId });
  await advanceTime();

  services.network.setOnline(true);
  await advanceTime();

  expect(server.mock.calls.map(([{ path }]) => path?.inspectionId)).toEqual(['a', 'b', 'c', 'new', 'a', 'b', 'c']);
});

describe('an upload that hangs', () => {
  it('is aborted after 60 seconds', async () => {
    const { queue, server } = await openTestQueue();
    server.mockImplementationOnce(ignoreRequest);
    await enqueuePhoto(queue);

    await advanceTime(59);
    expect(server.mock.calls[0]?.[0].signal?.aborted).toBe(false);
    await advanceTime(1);
    expect(server.mock.calls[0]?.[0].signal?.aborted).toBe(true);
  });

  it('does not delay another inspection', async () => {
    const { queue, server, getEntries } = await openTestQueue();
    server.mockImplementationOnce(ignoreRequest);

    await enqueuePhoto(queue);
    await enqueuePhoto(queue, { inspectionId: 'inspection-2' });
    await advanceTime();

    expect(getEntries()).toMatchObject([{ inspectionId: 'inspection-1' }]);
  });

  it('has a timer that aborts no later request', async () => {
    const { queue, server } = await openTestQueue();
    server.mockImplementation(ignoreRequest);
    await enqueuePhoto(queue);
    await advanceTime(50);

    queue.sender.restart();
    await advanceTime(50);

    expect(server.mock.calls.map(([{ signal }]) => signal?.aborted)).toEqual([true, false]);
  });

  it('is sent once when it completes after being aborted', async () => {
    const { queue, server, getEntries, listPhotoFiles } = await openTestQueue();
    server.mockImplementationOnce(
      (request) => new Promise((resolve) => setTimeout(() => resolve(acknowledgeRequest(request)), 90_000)),
    );

    await enqueuePhoto(queue);
    await advanceTime(120);

    expect(server).toHaveBeenCalledTimes(1);
    expect([...getEntries(), ...listPhotoFiles()]).toEqual([]);
  });

  it('is repeated with the same photo id, so that a late arrival creates no duplicate', async () => {
    const { queue, server } = await openTestQueue();
    server.mockImplementationOnce(ignoreRequest);

    await enqueuePhoto(queue);
    await advanceTime(62);

    const [firstId, secondId] = server.mock.calls.map(([{ path }]) => path?.photoId);
    expect(secondId).toBe(firstId);
  });

  it('shows no progress after being aborted', async () => {
    const { queue, server } = await openTestQueue();
    server.mockImplementationOnce(ignoreRequest);
    await enqueuePhoto(queue);
    await advanceTime(62);

    server.mock.calls[0]?.[0].onUploadProgress?.(0.9);

    expect(queue.store.getState().progressByEntryId).toEqual({});
  });
});

it('does not abort a slow upload that reports progress', async () => {
  const { queue, server } = await openTestQueue();
  server.mockImplementation(ignoreRequest);
  await enqueuePhoto(queue);

  await advanceTime(50);
  server.mock.calls[0]?.[0].onUploadProgress?.(0.5);
  await advanceTime(50);

  expect(server.mock.calls[0]?.[0].signal?.aborted).toBe(false);
});
