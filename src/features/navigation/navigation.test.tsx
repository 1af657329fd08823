import { screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser, createUser } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';

async function listTabNames() {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map((tab) => tab.props.accessibilityLabel);
}

it.each([
  ['admin', ['Listings', 'Review', 'History', 'Team', 'Settings']],
  ['manager', ['Listings', 'Review', 'History', 'Team', 'Settings']],
  ['reporter', ['Listings', 'Retakes', 'History', 'Settings']],
])('shows the role %s the tabs %j', async (role, expectedTabNames) => {
  await renderApp({ role });

  expect(await listTabNames()).toEqual(expectedTabNames);
});

it('leaves the Team tab when the server reports a demotion', async () => {
  await renderApp({ url: '/team', api: { getCurrentUser: async () => createCurrentUser({ role: 'reporter' }) } });

  await screen.findByRole('tab', { name: 'Retakes' });
  expect(screen.getByRole('tab', { name: 'Listings' })).toBeSelected();
});

it('opens Sign in for a link followed while signed out', async () => {
  await renderApp({ url: '/listings/1', user: null });

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

it("shows No access to a Reporter who follows a link to a Manager's screen", async () => {
  await renderApp({ url: '/listings/new', role: 'reporter' });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it('opens Listings for an unknown link', async () => {
  await renderApp({ url: '/no/such/screen' });

  await waitFor(() => expect(getPathname()).toBe('/'));
});

describe('after an error during rendering', () => {
  const options = { url: '/team/user-1', api: { getUser: async () => createUser({ displayName: null }) } };

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('sends a crash report', async () => {
    const { services } = await renderApp(options);

    await waitFor(() => expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError)));
  });

  it('restarts on Listings', async () => {
    await renderApp(options);

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Listings' })).toBeSelected();
  });
});
