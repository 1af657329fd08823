import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api';
import { createCurrentUser } from '@tests/support/fixtures/accounts';
import { createListing, createListingInspection } from '@tests/support/fixtures/listings';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';

function renderListing(runningInspections: Schemas['ListingInspection'][] = []) {
  return renderApp({
    url: '/listings/listing-1',
    role: 'reporter',
    api: { getListing: async () => createListing({ runningInspections }) },
  });
}

it('opens the run screen without waiting for the server, pinned to the displayed snapshot', async () => {
  const { services } = await renderListing();

  await pressButton('Start inspection');

  expect(await screen.findByRole('button', { name: 'Photograph Bedroom' })).toBeOnTheScreen();
  expect(services.apiClient.startInspection.mock.lastCall?.[0].body.snapshotId).toBe('snapshot-1');
});

it('offers to resume an inspection that the server has not received', async () => {
  await renderListing();
  await pressButton('Start inspection');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Resume inspection' })).toBeOnTheScreen();
});

it("resumes the user's inspection from another phone", async () => {
  await renderListing([createListingInspection({ id: 'mine', status: 'in_progress', reporter: createCurrentUser() })]);

  await pressButton('Resume inspection');

  expect(getPathname()).toBe('/inspections/mine/run');
});

it("warns of a colleague's inspection, and allows another", async () => {
  await renderListing([createListingInspection({ status: 'in_progress' })]);

  await pressButton('Start inspection');
  expect(await screen.findByText(/Marta Ruiz has an inspection in progress here/)).toBeOnTheScreen();
  await pressButton('Start anyway');

  expect(await screen.findByRole('button', { name: 'Photograph Bedroom' })).toBeOnTheScreen();
});
