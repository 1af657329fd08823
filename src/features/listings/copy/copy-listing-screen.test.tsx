import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ApiClient, Schemas } from '@/lib/api';
import { createListing } from '@tests/support/fixtures/listings';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/press-button';

const RUNNING_JOB: Schemas['CopyJob'] = {
  id: 'job-1',
  isFinished: false,
  createdCount: 1,
  targets: [
    { name: 'Room 101', status: 'created', createdListingId: 'listing-2' },
    { name: 'Room 103', status: 'pending', createdListingId: null },
  ],
};

async function renderRangeForm(api: Partial<ApiClient> = {}) {
  const { services } = await renderApp({
    url: '/listings/listing-1/copy',
    api: {
      getListing: async () => createListing(),
      findTakenListingNames: async () => ({ takenNames: ['Room 102'] }),
      copyListing: async () => RUNNING_JOB,
      ...api,
    },
  });
  await fireEventAsync.press(await screen.findByText('Range'));
  await fireEventAsync.changeText(screen.getByLabelText('Name before the number'), 'Room');
  await fireEventAsync.changeText(screen.getByLabelText('From'), '101');
  await fireEventAsync.changeText(screen.getByLabelText('To'), '103');
  return services.apiClient;
}

it('marks taken names in the preview', async () => {
  await renderRangeForm();

  expect(await screen.findByText('Room 102 · taken')).toBeOnTheScreen();
});

it('copies to the available names only', async () => {
  const apiClient = await renderRangeForm();

  await pressButton(/^Create/);
  await screen.findByText('Copying…');

  expect(apiClient.copyListing).toHaveBeenCalledWith({
    path: { listingId: 'listing-1' },
    body: { names: ['Room 101', 'Room 103'] },
  });
});

it('shows an inline error when every name is taken', async () => {
  await renderRangeForm({ findTakenListingNames: async ({ body }) => ({ takenNames: body.names }) });

  await pressButton(/^Create/);

  expect(await screen.findByText('All of these names are taken.')).toBeOnTheScreen();
});

it('shows the progress of a running job', async () => {
  await renderRangeForm();

  await pressButton(/^Create/);

  expect(await screen.findByRole('progressbar', { name: 'Copying…' })).toHaveAccessibilityValue({ now: 50 });
});

it('reports a name that was taken while the job ran', async () => {
  const targets = [RUNNING_JOB.targets[0], { name: 'Room 103', status: 'name_taken', createdListingId: null } as const];
  await renderRangeForm({ getCopyJob: async () => ({ ...RUNNING_JOB, isFinished: true, targets }) });

  await pressButton(/^Create/);
  await screen.findByText('1 listing created');

  expect(screen.getByText('Name taken')).toBeOnTheScreen();
});
