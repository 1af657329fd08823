import { act, screen } from '@testing-library/react-native';

import { ApiError, type ApiClient } from '@/lib/api';
import { createProblemError } from '@dev/fakes/fake-api-client';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';
import { takePhotos } from '@tests/support/take-photos';
import { createTestServices } from '@tests/support/test-services';
import { seedQueue } from '@tests/support/upload-queue/seed-queue';

const TOO_LARGE = { refusalCount: 3, refusalCode: 'photo_too_large' };
const acknowledgePhoto: ApiClient['uploadCheckPhoto'] = async ({ path }) => ({ id: path.photoId });

async function renderUploads({
  uploadCheckPhoto = acknowledgePhoto,
  refusal = undefined,
  photoCount = 1,
  url = '/uploads',
}) {
  const services = createTestServices({ api: { uploadCheckPhoto } });
  await seedQueue(services, photoCount, refusal);
  await renderApp({ url, role: 'reporter', services });
  return services;
}

it('shows the empty state when nothing is queued', async () => {
  await renderUploads({ photoCount: 0 });

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('opens from the callout that counts the unsent photos', async () => {
  await renderUploads({ url: '/', photoCount: 4, uploadCheckPhoto: () => new Promise(() => undefined) });

  await pressButton(/^4 photos waiting to upload/);

  expect(getPathname()).toBe('/uploads');
});

it("shows an upload's progress", async () => {
  const { apiClient } = await renderUploads({ uploadCheckPhoto: () => new Promise(() => undefined) });

  await act(async () => apiClient.uploadCheckPhoto.mock.lastCall?.[1]?.onUploadProgress?.(0.45));

  expect(screen.getByText('45% sent')).toBeOnTheScreen();
});

it.each([
  [/This Wi-Fi may need you to sign in/, new ApiError('foreign_response')],
  [/The server is having trouble/, createProblemError(500, 'internal_error')],
  [/the subscription was canceled/, createProblemError(403, 'subscription_canceled')],
])('gives the reason %s', async (expectedReason, error) => {
  await renderUploads({ uploadCheckPhoto: () => Promise.reject(error) });

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

it('ends a pause on "Upload now"', async () => {
  const { apiClient } = await renderUploads({
    uploadCheckPhoto: () => Promise.reject(createProblemError(403, 'subscription_canceled')),
  });
  apiClient.uploadCheckPhoto.mockImplementation(acknowledgePhoto);

  await pressButton('Upload now');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

describe('a failed photo', () => {
  it("shows the server's reason", async () => {
    await renderUploads({ refusal: TOO_LARGE });

    expect(await screen.findByText('The photo is larger than 25 MB.')).toBeOnTheScreen();
  });

  it('is sent on "Try again"', async () => {
    const { apiClient } = await renderUploads({ refusal: TOO_LARGE });

    await pressButton('Try again');

    expect(apiClient.uploadCheckPhoto).toHaveBeenCalledTimes(1);
  });

  it('is replaced on "Shoot again"', async () => {
    const { apiClient } = await renderUploads({ refusal: TOO_LARGE });

    await pressButton('Shoot again');
    await takePhotos(1);

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
    expect(apiClient.uploadCheckPhoto.mock.calls.map(([{ body }]) => body.photo.uri)).toEqual([
      expect.stringMatching(/clean\.jpg$/),
    ]);
  });

  it('is deleted only after a confirmation', async () => {
    const { photoFiles } = await renderUploads({ refusal: TOO_LARGE });

    await pressButton('Remove');
    expect(photoFiles.uris.size).toBe(1);
    await pressButton('Delete');

    expect(photoFiles.uris.size).toBe(0);
  });
});
