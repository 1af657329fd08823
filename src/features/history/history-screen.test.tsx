import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { createInspection, createInspectionSummary, createPage } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

async function renderHistory(listInspections, options = {}) {
  const { services } = await renderApp({ url: '/history', api: { listInspections }, ...options });
  return services.apiClient;
}

it('groups the inspections by their local date', async () => {
  await renderHistory(async () =>
    createPage(
      createInspectionSummary({ id: '1' }),
      createInspectionSummary({ id: '2' }),
      createInspectionSummary({ id: '3', localDate: '2025-03-03' }),
    ),
  );

  const headings = await screen.findAllByRole('heading', { name: /2025/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Mar 4, 2025', 'Mar 3, 2025']);
});

it('labels a deleted listing', async () => {
  const listing = { ...createInspection().listing, deletedAt: '2025-04-01T00:00:00Z' };
  await renderHistory(async () => createPage(createInspectionSummary({ listing })));

  expect(await screen.findByText('Harbor Suite (deleted)')).toBeOnTheScreen();
});

it('labels a discarded inspection', async () => {
  await renderHistory(async () =>
    createPage(createInspectionSummary({ status: 'in_progress', discardedAt: '2025-03-04T18:00:00Z' })),
  );

  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  await renderHistory(async ({ query }) =>
    query.cursor === 'page-2'
      ? createPage(createInspectionSummary({ id: '2', listingName: 'Dune Cottage' }))
      : { items: [createInspectionSummary()], nextCursor: 'page-2' },
  );

  await fireEventAsync(await screen.findByText('Harbor Suite'), 'endReached');

  expect(await screen.findByText('Dune Cottage')).toBeOnTheScreen();
  expect(screen.getByText('Harbor Suite')).toBeOnTheScreen();
});

it('shows the failure to load the next page', async () => {
  await renderHistory(async ({ query }) => {
    if (query.cursor) throw createNetworkError();
    return { items: [createInspectionSummary()], nextCursor: 'page-2' };
  });

  await fireEventAsync(await screen.findByText('Harbor Suite'), 'endReached');

  expect(await screen.findByText("Can't reach the server.")).toBeOnTheScreen();
});

it('shows the empty state when there are no inspections', async () => {
  await renderHistory(async () => createPage());

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

it('restores the list from a search without results', async () => {
  await renderHistory(async ({ query }) => (query.search ? createPage() : createPage(createInspectionSummary())));
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'Penthouse');

  await pressButton('Show all inspections');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('removes a filter when its chip is pressed', async () => {
  await renderHistory(async ({ query }) => (query.status ? createPage() : createPage(createInspectionSummary())));
  await pressButton('Status');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Approved' }));
  await screen.findByText('No inspections match');

  await pressButton('Remove filter: Approved');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('sends the selected date range', async () => {
  const apiClient = await renderHistory(async () => createPage());

  await pressButton('Dates');
  await pressButton('Today');

  const today = new Date().toLocaleDateString('sv');
  await waitFor(() =>
    expect(apiClient.listInspections.mock.lastCall[0].query).toEqual({ fromDate: today, toDate: today }),
  );
});

it('offers a Reporter no person filter', async () => {
  await renderHistory(async () => createPage(), { role: 'reporter' });

  await screen.findByText('No inspections yet');
  expect(screen.queryByRole('button', { name: 'Person' })).toBeNull();
});

it('loads the list on a retry after a server error', async () => {
  await renderHistory(
    jest
      .fn()
      .mockRejectedValueOnce(createProblemError(500, 'internal_error'))
      .mockResolvedValue(createPage(createInspectionSummary())),
  );

  await pressButton('Try again');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});
