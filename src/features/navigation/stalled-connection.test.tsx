import { screen, waitFor } from '@testing-library/react-native';

import { createBedroomRetake } from '@tests/support/fixtures/capture';
import { createListing } from '@tests/support/fixtures/listings';
import { createPage } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

/** Stores a listing and a retake, then launches at `url` with requests that never settle. */
async function relaunchStalled(url: string) {
  const { services } = await renderApp({
    url: '/listings/listing-1',
    role: 'reporter',
    api: {
      getListing: async () => createListing(),
      listRetakeRequests: async () => createPage(createBedroomRetake()),
    },
  });
  await waitFor(async () =>
    expect(await services.keyValueStorage.getAllKeys()).toEqual(
      expect.arrayContaining([expect.stringContaining('/listings/'), expect.stringContaining('/retakes/')]),
    ),
  );
  await screen.unmountAsync();
  for (const operation of Object.values(services.apiClient)) {
    operation.mockImplementation(() => new Promise<never>(() => undefined));
  }
  await renderApp({ url, role: 'reporter', services });
}

it('lists a stored listing before any response', async () => {
  await relaunchStalled('/');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('starts an inspection of a stored listing before any response', async () => {
  await relaunchStalled('/listings/listing-1');

  await pressButton('Start inspection');

  expect(await screen.findByText('Room 1 of 1')).toBeOnTheScreen();
});

it('lists a stored retake before any response', async () => {
  await relaunchStalled('/retakes');

  expect(await screen.findByText('The bed still needs making.')).toBeOnTheScreen();
});

it('opens the camera for a stored retake before any response', async () => {
  await relaunchStalled('/retakes/retake-1');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
