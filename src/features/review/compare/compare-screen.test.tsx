import { fireEventAsync, screen } from '@testing-library/react-native';

import { createCheckPhoto } from '@tests/support/fixtures/check-photos';
import {
  createInspection,
  createInspectionWithPhotos,
  createPassedRoomCheck,
  createRoomCheck,
} from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

async function openCompare(inspection = createInspection()) {
  await renderApp({ url: '/inspections/inspection-1', api: { getInspection: async () => inspection } });
  await pressButton('Compare Bed from doorway');
  await fireEventAsync(await screen.findByTestId('compare-viewport'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
}

it('starts with the divider in the middle of the photo', async () => {
  await openCompare();

  expect(screen.getByRole('slider')).toHaveStyle({ transform: [{ translateX: 150 }] });
});

it('removes the divider while one photo is displayed whole', async () => {
  await openCompare();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'New photo' }));

  expect(screen.queryByRole('slider')).toBeNull();
});

it('pages to the photo of the next room', async () => {
  await openCompare(createInspection({ roomChecks: [createRoomCheck(), createPassedRoomCheck()] }));

  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Bathroom' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'New photo: Basin and mirror' })).toBeOnTheScreen();
});

it('shows "Not lined up" for a photo without a transform', async () => {
  await openCompare(createInspectionWithPhotos(createCheckPhoto({ transform: null })));

  expect(screen.getByText(/Not lined up/)).toBeOnTheScreen();
});
