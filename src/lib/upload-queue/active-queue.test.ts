import { saveSession } from '@/lib/session';
import { createSession, writeSession } from '@/lib/session/session-storage';
import { endSession } from '@/lib/session/session-store';
import { createSessionResponse } from '@tests/support/fixtures/accounts';
import { createTestServices } from '@tests/support/test-services';
import { seedQueue } from '@tests/support/upload-queue/seed-queue';

import { closeActiveQueue, getActiveQueue, registerBackgroundUpload } from './active-queue';

afterEach(closeActiveQueue);

async function createPhoneWithPhotos() {
  const services = createTestServices({ api: { uploadCheckPhoto: async ({ path }) => ({ id: path.photoId }) } });
  await seedQueue(services, 3);
  registerBackgroundUpload(services);
  return services;
}

it('uploads in a background launch, with no component mounted', async () => {
  const services = await createPhoneWithPhotos();
  await writeSession(services, createSession(createSessionResponse()));

  await services.backgroundTask.runTask();

  expect(services.apiClient.uploadCheckPhoto).toHaveBeenCalledTimes(3);
  expect(services.photoFiles.uris.size).toBe(0);
});

it('uploads nothing in the background while signed out', async () => {
  const services = await createPhoneWithPhotos();

  await services.backgroundTask.runTask();

  expect(services.apiClient.uploadCheckPhoto).not.toHaveBeenCalled();
});

it('sends each photo once when the background task runs beside the screens', async () => {
  const services = await createPhoneWithPhotos();
  await saveSession(services, createSessionResponse());

  await Promise.all([getActiveQueue(services, 'current-user'), services.backgroundTask.runTask()]);

  expect(services.apiClient.uploadCheckPhoto).toHaveBeenCalledTimes(3);
});

it('aborts the upload in flight when the session ends', async () => {
  const services = await createPhoneWithPhotos();
  services.apiClient.uploadCheckPhoto.mockReturnValue(new Promise(() => undefined));
  await saveSession(services, createSessionResponse());
  await getActiveQueue(services, 'current-user');

  await endSession(services, null);

  expect(services.apiClient.uploadCheckPhoto.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
});
