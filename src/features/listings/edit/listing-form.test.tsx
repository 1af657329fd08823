import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { ApiClient } from '@/lib/api';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { refetchQueries } from '@tests/support/app-state';
import { createListing } from '@tests/support/fixtures/listings';
import { getPathname, renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/press-button';

const TIMEZONES = [
  { id: 'Europe/Lisbon', name: 'Western European Time', country: 'Portugal', cities: [], standardOffsetMinutes: 0 },
  {
    id: 'Europe/Madrid',
    name: 'Central European Time',
    country: 'Spain',
    cities: ['Málaga'],
    standardOffsetMinutes: 60,
  },
];

async function renderNewListing(name: string, api: Partial<ApiClient> = {}) {
  const { services } = await renderApp({ url: '/listings/new', api });
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
  return services.apiClient;
}

async function renderExistingListing() {
  const { services } = await renderApp({
    url: '/listings/listing-1/edit',
    api: {
      getListing: async () => createListing(),
      updateListing: async () => createListing(),
      deleteListing: async () => undefined,
    },
  });
  await screen.findByDisplayValue('Harbor Suite');
  return services.apiClient;
}

it("creates a listing with a trimmed name in the phone's timezone", async () => {
  const apiClient = await renderNewListing(' Room 101 ', { createListing: async () => createListing() });

  await pressButton('Create listing');

  await waitFor(() => expect(getPathname()).toBe('/listings/listing-1'));
  expect(apiClient.createListing).toHaveBeenCalledWith({
    body: { name: 'Room 101', addressNote: null, timezone: 'America/New_York' },
  });
});

it('rejects a name of only spaces', async () => {
  await renderNewListing('   ');

  await pressButton('Create listing');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('shows a duplicate name as an error of the name field', async () => {
  await renderNewListing('Room 101', {
    createListing: () => Promise.reject(createProblemError(409, 'listing_name_taken')),
  });

  await pressButton('Create listing');

  expect(await screen.findByHintText('Another listing already has this name.')).toHaveDisplayValue('Room 101');
});

it('keeps the input after a network error', async () => {
  await renderNewListing('Room 101', { createListing: () => Promise.reject(createNetworkError()) });

  await pressButton('Create listing');
  await screen.findByText(/Can't reach the server/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 101');
});

it('selects a timezone found by one of its cities', async () => {
  await renderNewListing('Room 101', { listTimezones: async () => ({ items: TIMEZONES }) });

  await pressButton('Timezone');
  await fireEventAsync.changeText(screen.getByLabelText('Search by city or country'), 'malaga');
  await fireEventAsync.press(await screen.findByRole('radio'));

  expect(screen.getByLabelText('Timezone')).toHaveTextContent('Madrid');
});

it.each([
  ['Keep editing', '/listings/new'],
  ['Discard', '/'],
])('after "%s" on closing with unsaved edits, has pathname=%s', async (buttonName, expectedPathname) => {
  await renderNewListing('Room 101');

  await pressButton('Close');
  await pressButton(buttonName);

  expect(getPathname()).toBe(expectedPathname);
});

it('keeps the address note and timezone when renaming', async () => {
  const apiClient = await renderExistingListing();

  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Harbor Loft');
  await pressButton('Save');
  await screen.findByText('Listing saved');

  expect(apiClient.updateListing).toHaveBeenCalledWith({
    path: { listingId: 'listing-1' },
    body: { name: 'Harbor Loft', addressNote: 'Building B, second floor', timezone: 'America/New_York' },
  });
});

it('updates only the unedited fields when another Manager has changed the listing', async () => {
  const apiClient = await renderExistingListing();
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Harbor Loft');
  apiClient.getListing.mockResolvedValue(createListing({ addressNote: 'Door code 4821' }));

  await refetchQueries();

  expect(await screen.findByDisplayValue('Door code 4821')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Loft');
});

it('still asks before discarding an edit after a refetch has updated another field', async () => {
  const apiClient = await renderExistingListing();
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Harbor Loft');
  apiClient.getListing.mockResolvedValue(createListing({ addressNote: 'Door code 4821' }));
  await refetchQueries();
  await screen.findByDisplayValue('Door code 4821');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('returns to Listings after a confirmed deletion', async () => {
  await renderExistingListing();

  await pressButton('Delete listing');
  await pressButton('Delete');
  await screen.findByText('Listing deleted');

  expect(getPathname()).toBe('/');
});

it('does not delete when the confirmation is canceled', async () => {
  const apiClient = await renderExistingListing();

  await pressButton('Delete listing');
  await pressButton('Cancel');

  expect(apiClient.deleteListing).not.toHaveBeenCalled();
});
