import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@tests/support/acceptance/capture-steps';
import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { suppressInteractionManagerWarning } from '@tests/support/interaction-manager-warning';
import { pressButton } from '@tests/support/press-button';

beforeAll(suppressInteractionManagerWarning);

it('sets up a listing whose reference shot is captured in airplane mode', async () => {
  const { manager } = await runServerCommand('createOrganization');
  const phone = await launchApp({ user: manager, url: '/listings/new' });
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Basement Studio');
  await pressButton('Create listing');
  await pressButton('Add rooms');
  await pressButton('Create room');
  await pressButton('Add reference photo');

  await setOnline(phone, false);
  await pressButton('Bed from doorway');
  await pressButton('Open camera');
  await pressButton('Take photo');
  await screen.findByText('Waiting to upload');
  await setOnline(phone, true);
  await screen.findByLabelText('Actions for Bed from doorway');
  await pressButton('Back');

  await waitFor(() => expect(screen.getByRole('button', { name: /Bedroom/ })).toHaveTextContent(/Complete/));
});
