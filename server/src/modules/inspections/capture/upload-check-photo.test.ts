import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { createUser } from '../../../../tests/support/account-factories.ts';
import { createFakePhoto } from '../../../../tests/support/fake-image-comparer.ts';
import {
  approveInspection,
  readInspection,
  sendCheckPhoto,
  startInspection,
} from '../../../../tests/support/inspection-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function createUpload() {
  const scenario = await createListingScenario(server);
  return { ...scenario, user: scenario.reporter, inspection: await startInspection(server, scenario) };
}

async function readPhotos({ inspection }) {
  return (await readInspection(server, inspection)).roomChecks[0].shots[0].photos;
}

it('acknowledges a photo with its id', async () => {
  const photoId = randomUUID();

  const response = await sendCheckPhoto(server, { ...(await createUpload()), photoId });

  expect(response.body).toEqual({ id: photoId });
});

it('stores both the device time and the server time', async () => {
  server.clock.setTime(new Date('2027-01-06T12:00:00Z'));
  const upload = await createUpload();

  await upload.reporterClient
    .put(`/inspections/${upload.inspection.id}/photos/${randomUUID()}`)
    .field({ referenceShotId: upload.shot.id, capturedAt: '2027-01-04T09:30:00Z', deviceTime: '2027-01-06T12:00:00Z' })
    .attach('photo', await createFakePhoto('clean'), 'photo.jpg');

  const [photo] = await readPhotos(upload);
  expect(photo.capturedAt.toISOString()).toBe('2027-01-04T09:30:00.000Z');
  expect(photo.uploadedAt.toISOString()).toMatch(/^2027-01-06T12:00/);
});

it('stores one photo when retries of an upload arrive together', async () => {
  const upload = { ...(await createUpload()), photoId: randomUUID() };

  const responses = await Promise.all([1, 2, 3].map(() => sendCheckPhoto(server, upload)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await readPhotos(upload)).toMatchObject([{ attempt: 1 }]);
});

it('keeps every attempt of a shot', async () => {
  const upload = await createUpload();

  await sendCheckPhoto(server, upload);
  await sendCheckPhoto(server, upload);

  expect(await readPhotos(upload)).toMatchObject([{ attempt: 1 }, { attempt: 2 }]);
});

it('writes no row and returns 500 when the media store fails', async () => {
  const upload = await createUpload();
  vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));

  const response = await sendCheckPhoto(server, upload);

  expect(response.status).toBe(500);
  expect(await readPhotos(upload)).toEqual([]);
});

it('accepts the retry of an upload that the media store failed', async () => {
  const upload = { ...(await createUpload()), photoId: randomUUID() };
  vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));
  await sendCheckPhoto(server, upload);

  await sendCheckPhoto(server, upload);

  expect(await readPhotos(upload)).toMatchObject([{ id: upload.photoId, attempt: 1 }]);
});

it.each([
  ['photo_empty', Buffer.alloc(0)],
  ['photo_unsupported_format', Buffer.from('<html>Welcome to the hotel Wi-Fi</html>')],
  ['photo_corrupt', (await createFakePhoto('clean')).subarray(0, -20)],
  ['photo_too_large', Buffer.alloc(25 * 1024 * 1024 + 1)],
])('returns %s and stores nothing', async (code, bytes) => {
  const upload = await createUpload();
  const writeObject = vi.spyOn(server.mediaStore, 'writeObject');

  const response = await sendCheckPhoto(server, { ...upload, bytes });

  expect(response.body.code).toBe(code);
  expect(writeObject).not.toHaveBeenCalled();
  expect(await readPhotos(upload)).toEqual([]);
});

it("returns 403 for a colleague's inspection", async () => {
  const upload = await createUpload();
  const colleague = await createUser(server, { orgId: upload.orgId, role: 'reporter' });

  const response = await sendCheckPhoto(server, { ...upload, user: colleague });

  expect(response.status).toBe(403);
});

it('stores a photo that arrives after submission as late, without changing the room', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await sendCheckPhoto(server, { ...scenario, user: scenario.reporter, variant: 'defect' });
  await server.runJobs();

  expect((await readInspection(server, scenario.inspection)).roomChecks).toMatchObject([
    { status: 'passed', shots: [{ latestPhoto: { attempt: 1 }, photos: [{ isLate: false }, { isLate: true }] }] },
  ]);
});

it('stores a photo that arrives after approval', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await approveInspection(server, scenario);

  await sendCheckPhoto(server, { ...scenario, user: scenario.reporter });

  expect(await readPhotos(scenario)).toMatchObject([{ isLate: false }, { isLate: true }]);
});
