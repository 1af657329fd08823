import { screen } from '@testing-library/react-native';

import { launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { submitCredentials } from '@tests/support/session-actions';

it('invites the Manager of a new organization to add the first listing', async () => {
  const { manager } = await runServerCommand('createOrganization');
  await launchApp();

  await submitCredentials(manager);

  expect(await screen.findByText('Add your first listing')).toBeOnTheScreen();
});
