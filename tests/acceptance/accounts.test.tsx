import { fireEventAsync, screen } from '@testing-library/react-native';
import { waitForMail } from '@tests/support/acceptance/mail';
import { createUserClient, launchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { submitCredentials } from '@tests/support/session-actions';
import { submitForm } from '@tests/support/submit-form';

it('takes a new Reporter from a temporary password to Listings', async () => {
  const { admin } = await runServerCommand('createOrganization');
  const adminClient = await createUserClient(admin);
  const body = { displayName: 'Ana Silva', email: 'ana@example.com', role: 'reporter', scopeAll: false };
  const { temporaryPassword } = await adminClient.createUser({ body });
  await launchApp();

  await submitCredentials({ email: 'Ana@example.com', password: temporaryPassword });
  await submitForm({ 'New password': 'fresh towels daily' }, 'Save and continue');

  expect(await screen.findByText('No listings assigned yet')).toBeOnTheScreen();
});

it('resets a forgotten password with the mailed code', async () => {
  const { manager } = await runServerCommand('createOrganization');
  await launchApp({ url: '/forgot-password' });

  await submitForm({ Email: manager.email }, 'Send code');
  const [code] = (await waitForMail(manager.email)).text.match(/\d{8}/);
  await submitForm({ Code: code, 'New password': 'fresh towels daily' }, 'Save and sign in');

  expect(await screen.findByText('Add your first listing')).toBeOnTheScreen();
});

it('limits a Reporter to the listing that a Manager chooses in Team', async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  await runServerCommand('createListing', { manager, name: 'Room 204', rooms: [] });
  await runServerCommand('createListing', { manager, name: 'Room 205', rooms: [] });
  await launchApp({ user: manager, url: '/team' });

  await pressButton(/Marta Ruiz/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: /Chosen listings/ }));
  await pressButton(/Choose listings/);
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Room 205' }));
  await pressButton(/^Done/);
  await pressButton('Save');

  await screen.findByText('Reporter · 1 listing');
  const { items } = await (await createUserClient(reporter)).listListings({});
  expect(items.map(({ name }) => name)).toEqual(['Room 205']);
});

it('mails the administrator when a user requests data deletion', async () => {
  const { admin, reporter } = await runServerCommand('createOrganization');
  await launchApp({ user: reporter, url: '/settings' });

  await pressButton('Request data deletion');
  await pressButton('Request deletion');

  await screen.findByText('Deletion requested');
  expect((await waitForMail(admin.email)).subject).toBe('Data deletion request in Roomtrue');
});
