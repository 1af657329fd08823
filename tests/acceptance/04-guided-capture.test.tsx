import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { listFiles, openNewListing, startInspection } from '@tests/support/acceptance/capture-steps';
import { pressButton } from '@tests/support/press-button';

it('shows the reference overlay, the caption and "Room 1 of 2" when a room is opened', async () => {
  await openNewListing();
  await startInspection();

  await pressButton('Photograph Bedroom');

  expect(await screen.findByRole('img', { name: 'Reference overlay' })).toHaveStyle({ opacity: 0.35 });
  expect(screen.getByText('Bed from doorway')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Room 1 of 2' })).toBeOnTheScreen();
});

it("draws the opened room's own reference photo as the overlay", async () => {
  const { phone, listing } = await openNewListing();
  const { mediaKey } = listing.rooms[0].shots[0];
  const referencePath = listFiles(phone, 'references').find((path) => path.includes(mediaKey));
  await startInspection();

  await pressButton('Photograph Bedroom');

  const overlay = await screen.findByRole('img', { name: 'Reference overlay' });
  expect(within(overlay).UNSAFE_getByType(Image).props.source.uri).toBe(phone.photoFiles.uris.get(referencePath));
});
