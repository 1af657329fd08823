import { screen } from '@testing-library/react-native';

import { openNewListing, startInspection } from '@tests/support/acceptance/capture-steps';
import { pressButton } from '@tests/support/press-button';

it('shows the reference overlay, the caption and "Room 1 of 2" when a room is opened', async () => {
  await openNewListing();
  await startInspection();

  await pressButton('Photograph Bedroom');

  expect(await screen.findByRole('img', { name: 'Reference overlay' })).toHaveStyle({ opacity: 0.35 });
  expect(screen.getByText('Bed from doorway')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Room 1 of 2' })).toBeOnTheScreen();
});
