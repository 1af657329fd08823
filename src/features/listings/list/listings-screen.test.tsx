import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import {
  createListing,
  createListingCounts,
  createListingInspection,
  createListingSummary,
} from '@tests/support/fixtures/listings';
import { createBedroomRetake } from '@tests/support/fixtures/capture';
import { createInspectionSummary, createPage } from '@tests/support/fixtures/review';
import { getPathname, renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/press-button';
import { selectTab } from '@tests/support/session-actions';

function createListApi(items = [createListingSummary()]) {
  return {
    listListings: async () => ({ items, nextCursor: null }),
    countListings: async () => createListingCounts({ all: items.length }),
  };
}

it('shows the room count and the last inspection of a listing', async () => {
  await renderApp({ api: createListApi([createListingSummary({ lastInspection: createListingInspection() })]) });

  expect(await screen.findByText('5 rooms · Mar 4, 2025')).toBeOnTheScreen();
});

it.each([
  [{ turnoverStatus: 'needs_review', flaggedRoomCount: 2 }, /2 flagged/],
  [{ turnoverStatus: 'needs_review' }, /Needs review/],
  [{ isReferenceSetComplete: false }, /Incomplete/],
] as const)('shows the badge for %j', async (overrides, expected) => {
  await renderApp({ api: createListApi([createListingSummary(overrides)]) });

  expect(await screen.findByRole('button', { name: /Harbor Suite/ })).toHaveTextContent(expected);
});

it('tells a Reporter with an empty scope that no listings are assigned', async () => {
  await renderApp({ role: 'reporter', api: createListApi([]) });

  expect(await screen.findByText('No listings assigned yet')).toBeOnTheScreen();
});

it.each([{ role: 'reporter' }, { subscriptionStatus: 'canceled' }] as const)(
  'omits Add and Copy for %j',
  async (options) => {
    await renderApp({ ...options, api: createListApi() });
    await screen.findByText('Harbor Suite');

    expect(screen.queryByLabelText(/Add listing|Copy listing/)).not.toBeOnTheScreen();
  },
);

it('opens the copy form for the chosen source listing', async () => {
  await renderApp({ api: createListApi() });

  await pressButton('Copy listing');
  await fireEventAsync.press(await screen.findByText('5 rooms'));

  expect(getPathname()).toBe('/listings/listing-1/copy');
});

it('appends the next page at the end of the list', async () => {
  const firstPage = { items: [createListingSummary()], nextCursor: 'cursor-1' };
  const secondPage = { items: [createListingSummary({ id: 'listing-2', name: 'Room 204' })], nextCursor: null };
  await renderApp({ api: { listListings: async ({ query }) => (query?.cursor ? secondPage : firstPage) } });

  await fireEventAsync(await screen.findByText('Harbor Suite'), 'endReached');

  expect(await screen.findByText('Room 204')).toBeOnTheScreen();
});

it('loads the listings on retry after a 500', async () => {
  const { services } = await renderApp({
    api: { listListings: () => Promise.reject(createProblemError(500, 'internal_error')) },
  });
  await screen.findByText('Something went wrong');
  services.apiClient.listListings.mockImplementation(createListApi().listListings);

  await pressButton('Try again');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('reloads the listings when the user returns to the tab', async () => {
  const { services } = await renderApp({ api: createListApi() });
  await screen.findByText('Harbor Suite');
  await selectTab('Settings');
  services.apiClient.listListings.mockResolvedValue(createPage(createListingSummary({ name: 'Harbor Loft' })));

  await selectTab('Listings');

  expect(await screen.findByText('Harbor Loft')).toBeOnTheScreen();
});

it("counts a Reporter's open retakes in the headline", async () => {
  await renderApp({ role: 'reporter', api: { listRetakeRequests: async () => createPage(createBedroomRetake()) } });

  expect(await screen.findByRole('heading', { name: '1 room needs a retake' })).toBeOnTheScreen();
});

it('links a Manager to their own retakes', async () => {
  await renderApp({ api: { listRetakeRequests: async () => createPage(createBedroomRetake()) } });

  await pressButton(/Your retakes/);

  expect(getPathname()).toBe('/retakes');
});

it('resumes an inspection that the user started on another phone', async () => {
  const inspection = createInspectionSummary({ id: 'inspection-7', status: 'in_progress' });
  await renderApp({ role: 'reporter', api: { listInspections: async () => createPage(inspection) } });

  await pressButton(/^Resume/);

  expect(getPathname()).toBe('/inspections/inspection-7/run');
});

describe('after a cold launch without a connection', () => {
  async function relaunchOffline() {
    const { services } = await renderApp({
      url: '/listings/listing-1',
      api: { getListing: async () => createListing(), getMedia: async () => new ArrayBuffer(8) },
    });
    await fireEventAsync.press(await screen.findByText('Save for offline'));
    await screen.findByText('Saved on this phone');
    await screen.unmountAsync();
    for (const operation of Object.values(services.apiClient)) operation.mockRejectedValue(createNetworkError());
    await renderApp({ services });
    await screen.findByText('Showing what is saved on this phone.');
  }

  it('opens a stored listing with its rooms', async () => {
    await relaunchOffline();

    await pressButton(/Harbor Suite/);

    expect(await screen.findByText('1 reference photo')).toBeOnTheScreen();
  });

  it('searches the stored listings', async () => {
    await relaunchOffline();

    fireEvent.changeText(screen.getByLabelText('Search listings'), 'dune');

    expect(await screen.findByText('No matching listings')).toBeOnTheScreen();
  });
});
