import { cleanupAsync, screen } from '@testing-library/react-native';

import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createCurrentUser } from '@tests/support/fixtures/accounts';
import { createBedroomRetake } from '@tests/support/fixtures/capture';
import { renderApp } from '@tests/support/render-app';
import { takePhotos } from '@tests/support/take-photos';

const ROUTE = { url: '/retakes/retake-1', role: 'reporter' } as const;

async function openRetake() {
  const { services } = await renderApp({
    ...ROUTE,
    api: {
      getRetakeRequest: async () => createBedroomRetake({ assignedTo: createCurrentUser() }),
      uploadCheckPhoto: async ({ path }) => ({ id: path.photoId }),
    },
  });
  return services;
}

it("shows the Manager's reason over the preview", async () => {
  await openRetake();

  expect(await screen.findByText('The bed still needs making.')).toBeOnTheScreen();
});

it("sends each of the room's shots for the request", async () => {
  const { apiClient } = await openRetake();

  await takePhotos(2);

  expect(apiClient.uploadCheckPhoto.mock.calls.map(([{ body }]) => body)).toMatchObject([
    { referenceShotId: 'bed', retakeRequestId: 'retake-1' },
    { referenceShotId: 'corner', retakeRequestId: 'retake-1' },
  ]);
});

it('continues at the next shot after a relaunch without a connection', async () => {
  const services = await openRetake();
  await takePhotos(1);
  await cleanupAsync();

  services.apiClient.getRetakeRequest.mockRejectedValue(createNetworkError());
  await renderApp({ ...ROUTE, services });

  expect(await screen.findByText('Reading corner · 2 of 2')).toBeOnTheScreen();
});
