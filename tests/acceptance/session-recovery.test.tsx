import { screen } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { startLocalServer } from '@tests/support/acceptance/local-server';
import { createUserClient, launchApp, relaunchApp } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';
import { getPathname } from '@tests/support/render-app';
import { signOutFromSettings, submitCredentials } from '@tests/support/session-actions';

/** `faults` maps an operationId to a function that handles its requests in place of the real transport. */
async function launchReporterApp() {
  const organization = await runServerCommand('createOrganization');
  await runServerCommand('createListing', { manager: organization.manager, name: 'Harbor Suite', rooms: [] });
  const faults = new Map();
  const phone = await launchApp({
    user: organization.reporter,
    wrapTransport: (transport) => (request) =>
      faults.get(request.operationId)?.(request, transport) ?? transport(request),
  });
  await screen.findByText('Harbor Suite');
  return { ...organization, phone, faults };
}

async function relaunchWithExpiredToken(phone) {
  await runServerCommand('advanceTime', { durationMs: 16 * 60_000 });
  await relaunchApp(phone);
}

it('stays signed in after a cold launch in airplane mode', async () => {
  const { phone } = await launchReporterApp();
  phone.network.setOnline(false);

  await relaunchApp(phone);

  await screen.findByText("Can't reach the server");
  expect(getPathname()).toBe('/');
});

it('stays signed in when the response to a token refresh is lost', async () => {
  const { phone, faults } = await launchReporterApp();
  faults.set('refreshSession', (request, transport) =>
    transport(request).then(() => Promise.reject(createNetworkError())),
  );
  await relaunchWithExpiredToken(phone);
  await screen.findByText("Can't reach the server");

  faults.clear();
  await pressButton('Try again');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('stays signed in when a captive portal responds to a token refresh with its login page', async () => {
  const { phone, faults } = await launchReporterApp();
  faults.set('refreshSession', await startLocalServer((_request, response) => response.end('<h1>Hotel Wi-Fi</h1>')));
  await relaunchWithExpiredToken(phone);
  await screen.findByText("Can't reach the server");

  faults.clear();
  await pressButton('Try again');

  expect(await screen.findByText('Harbor Suite')).toBeOnTheScreen();
});

it('sends a deactivated user to Sign in with the reason', async () => {
  const { phone, admin, reporter } = await launchReporterApp();
  const adminClient = await createUserClient(admin);

  await adminClient.updateUser({ path: { userId: reporter.id }, body: { active: false } });
  await phone.apiClient.listListings({}).catch(() => undefined);

  expect(await screen.findByText('Your account was deactivated. Contact your administrator.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("shows the next user none of the first user's listings while their own are loading", async () => {
  const { faults } = await launchReporterApp();
  const { reporter: nextUser } = await runServerCommand('createOrganization');
  await signOutFromSettings();
  faults.set('listListings', () => new Promise(() => undefined));

  await submitCredentials(nextUser);

  await screen.findByRole('tab', { name: 'Listings', selected: true });
  expect(screen.queryByText('Harbor Suite')).toBeNull();
});
