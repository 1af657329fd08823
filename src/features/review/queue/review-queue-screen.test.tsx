import { fireEventAsync, screen } from '@testing-library/react-native';

import { createNetworkError } from '@dev/fakes/fake-api-client';
import { refetchQueries } from '@tests/support/app-state';
import { createInspection, createInspectionSummary, createPage } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';
import { setWindowWidth } from '@tests/support/window-size';

const APPROVALS = [
  { inspectionId: 'villa', expectedRevision: 3 },
  { inspectionId: 'studio', expectedRevision: 4 },
];

const PAGES = {
  needs_decision: createPage(createInspectionSummary({ flaggedRoomCount: 2 })),
  all_passed: createPage(createInspectionSummary({ id: 'villa', listingName: 'Sunset Villa' })),
  waiting_for_retake: createPage(),
};

async function renderQueue(options = {}) {
  const { services } = await renderApp({
    url: '/review-queue',
    ...options,
    api: {
      getReviewQueueCounts: async () => ({ needs_decision: 1, all_passed: 2, waiting_for_retake: 4 }),
      listReviewQueue: async ({ query }) => PAGES[query.category],
      listPassedInspections: async () => ({ approvals: APPROVALS }),
      approveInspections: async () => ({ approvedCount: 2, changedInspections: [] }),
      getInspection: async () => createInspection(),
      ...options.api,
    },
  });
  return services.apiClient;
}

it('starts with the inspections that need a decision', async () => {
  await renderQueue();

  expect(await screen.findByRole('button', { name: 'Harbor Suite' })).toHaveTextContent(/Marta Ruiz.*2 flagged/);
});

it('labels a failed comparison that needs a decision while a retake is open', async () => {
  const inspection = createInspectionSummary({ status: 'needs_retake', flaggedRoomCount: 0, unresolvedRoomCount: 2 });
  await renderQueue({ api: { listReviewQueue: async () => createPage(inspection) } });

  expect(await screen.findByRole('button', { name: 'Harbor Suite' })).toHaveTextContent(/Not compared/);
});

it('lists the inspections of the selected category', async () => {
  await renderQueue();

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'All passed' }));

  expect(await screen.findByText('Sunset Villa')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Suite')).toBeNull();
});

it('excludes inspections that wait for a retake from the count on the Review tab', async () => {
  await renderQueue();

  await screen.findByText('2 inspections passed');
  expect(screen.getByRole('tab', { name: 'Review' })).toHaveTextContent(/3/);
});

it('marks the queue as stale after a refetch fails', async () => {
  const apiClient = await renderQueue();
  await screen.findByText('Harbor Suite');
  apiClient.listReviewQueue.mockRejectedValue(createNetworkError());

  await refetchQueries();

  expect(await screen.findByText('This may be out of date.')).toBeOnTheScreen();
});

it('navigates to the review on a phone', async () => {
  await renderQueue();

  await pressButton('Harbor Suite');

  await screen.findByText('Bed from doorway · 76% match');
  expect(getPathname()).toBe('/inspections/inspection-1');
});

it('opens the review beside the list on a tablet', async () => {
  setWindowWidth(1024);
  await renderQueue();

  await pressButton('Harbor Suite');

  await screen.findByText('Bed from doorway · 76% match');
  expect(getPathname()).toBe('/review-queue');
});

describe('Approve all', () => {
  it('approves the counted inspections at their listed revisions', async () => {
    const apiClient = await renderQueue();

    await pressButton('Approve all');
    await screen.findByText('Approve 2 inspections?');
    await pressButton('Approve');

    await screen.findByText('2 inspections approved');
    expect(apiClient.approveInspections).toHaveBeenCalledWith({ body: { approvals: APPROVALS } });
  });

  it('approves nothing when the confirmation is canceled', async () => {
    const apiClient = await renderQueue();

    await pressButton('Approve all');
    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Approve all', busy: false });
    expect(apiClient.approveInspections).not.toHaveBeenCalled();
  });

  it('lists the inspections that changed in the meantime', async () => {
    const changedInspections = [{ id: 'studio', listingName: 'Garden Studio' }];
    await renderQueue({ api: { approveInspections: async () => ({ approvedCount: 1, changedInspections }) } });

    await pressButton('Approve all');
    await pressButton('Approve');

    expect(await screen.findByText(/1 changed in the meantime/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Garden Studio' })).toBeOnTheScreen();
  });

  it('is absent while the subscription is canceled', async () => {
    await renderQueue({ subscriptionStatus: 'canceled' });

    await screen.findByText(/Contact your administrator/);
    await screen.findByText('Harbor Suite');
    expect(screen.queryByText('Approve all')).toBeNull();
  });
});
