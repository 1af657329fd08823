import { fireEventAsync, screen } from '@testing-library/react-native';

import { createCheckPhoto } from '@tests/support/fixtures/check-photos';
import { createApprovedInspection, createPassedRoomCheck, createShotCheck } from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

function createShot(caption, canPromotePhoto) {
  const photos = [createCheckPhoto({ id: `${caption}-photo` })];
  return createShotCheck({ id: caption, caption, photos, actions: { canRememberPhoto: false, canPromotePhoto } });
}

async function openPromoteSheet(...shots) {
  const inspection = createApprovedInspection({ roomChecks: [createPassedRoomCheck({ shots })] });
  const { apiClient } = await renderReview(inspection, { api: { promoteCheckPhotos: async () => undefined } });
  await pressButton('Use these photos as the references');
  return apiClient;
}

it('promotes every eligible photo by default', async () => {
  const apiClient = await openPromoteSheet(
    createShot('Basin', true),
    createShot('Bath', false),
    createShot('Shower', true),
  );

  await pressButton('Replace 2 references');

  await screen.findByText('References replaced');
  expect(apiClient.promoteCheckPhotos.mock.lastCall[0].body).toEqual({ photoIds: ['Basin-photo', 'Shower-photo'] });
});

it('omits a deselected photo', async () => {
  const apiClient = await openPromoteSheet(createShot('Basin', true), createShot('Bath', true));

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Basin' }));
  await pressButton('Replace 1 reference');

  await screen.findByText('References replaced');
  expect(apiClient.promoteCheckPhotos.mock.lastCall[0].body).toEqual({ photoIds: ['Bath-photo'] });
});

it('is absent when no photo is eligible', async () => {
  await renderReview(createApprovedInspection());

  await screen.findByText('Bathroom');
  expect(screen.queryByText('Use these photos as the references')).toBeNull();
});
