import { screen } from '@testing-library/react-native';

import { createProblemError } from '@dev/fakes/fake-api-client';
import { createListing, createListingInspection, createRoom } from '@tests/support/fixtures/listings';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/press-button';

const REPORTER_ACTIONS = { canStartInspection: true, canEdit: false, canCopy: false };

async function renderDetail(overrides?: Parameters<typeof createListing>[0]) {
  await renderApp({ url: '/listings/listing-1', api: { getListing: async () => createListing(overrides) } });
  await screen.findByText('Building B, second floor');
}

it('marks a room without shots as missing', async () => {
  await renderDetail({ rooms: [createRoom({ shots: [] })] });

  expect(screen.getByRole('button', { name: /Bedroom/ })).toHaveTextContent(/Missing/);
});

it("shows an inspection's time in the timezone of the listing", async () => {
  await renderDetail({ timezone: 'Asia/Tokyo', recentInspections: [createListingInspection()] });

  expect(screen.getByText('Mar 5, 2025, 1:42 AM')).toBeOnTheScreen();
});

it('does not link to an inspection that the user cannot open', async () => {
  await renderDetail({ recentInspections: [createListingInspection({ canOpen: false })] });

  expect(screen.getByText('Marta Ruiz')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Marta Ruiz/ })).not.toBeOnTheScreen();
});

it('omits the edit actions when canEdit is false', async () => {
  await renderDetail({ actions: REPORTER_ACTIONS });

  expect(screen.queryByLabelText(/Edit rooms|More actions/)).not.toBeOnTheScreen();
});

it("opens a room's reference photos when canEdit is false", async () => {
  await renderDetail({ actions: REPORTER_ACTIONS });

  await pressButton(/Bedroom/);

  expect(screen.getByText('Bedroom · Bed from doorway')).toBeOnTheScreen();
});

it('leads a Manager from a listing without rooms to the new room form', async () => {
  await renderDetail({ rooms: [] });

  await pressButton('Add rooms');

  expect(await screen.findByText('New room')).toBeOnTheScreen();
});

it('shows "No access" after a 404', async () => {
  await renderApp({
    url: '/listings/listing-1',
    api: { getListing: () => Promise.reject(createProblemError(404, 'not_found')) },
  });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
