import { screen } from '@testing-library/react-native';

import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';

it('blocks an inspection while one of three rooms has no reference shot', async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const rooms = [
    { name: 'Bedroom', views: ['bed-doorway'] },
    { name: 'Bathroom', views: ['basin'] },
    { name: 'Kitchen', views: [] },
  ];
  const listing = await runServerCommand('createListing', { manager, rooms });
  await launchApp({ user: reporter, url: `/listings/${listing.id}` });

  await pressButton('Start inspection');

  expect(await screen.findByText('Reference set incomplete — ask a manager.')).toBeOnTheScreen();
  expect(getPathname()).toBe(`/listings/${listing.id}`);
});
