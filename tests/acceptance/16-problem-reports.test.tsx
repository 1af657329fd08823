import { fireEventAsync, screen } from '@testing-library/react-native';

import { openNewListing, setOnline, startInspection } from '@tests/support/acceptance/capture-steps';
import { launchApp } from '@tests/support/acceptance/phone';
import { pressButton } from '@tests/support/press-button';
import { takePhotos } from '@tests/support/take-photos';

it('shows the Manager damage that was reported offline, under "Needs a decision" although every room passed', async () => {
  const { phone, manager } = await openNewListing();
  await setOnline(phone, false);
  await startInspection();

  await pressButton('Add a note or report a problem');
  await pressButton('Damage');
  await fireEventAsync.changeText(screen.getByLabelText('Details'), 'The lamp shade is cracked');
  await pressButton('Add a photo');
  await takePhotos(1);
  await pressButton('Add to inspection');
  await pressButton('Photograph Bedroom');
  await takePhotos(2);
  await pressButton('Submit inspection');
  await setOnline(phone, true);
  await screen.findByText('Every room passed. Nice work.');

  await launchApp({ user: manager, url: '/review-queue' });
  await screen.findByRole('tab', { name: /^Needs a decision/, selected: true });
  await pressButton(/^Harbor Suite/);

  expect(await screen.findByText('The lamp shade is cracked')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Photo: .*Damage/)).toBeOnTheScreen();
});
