import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createUser, createUserActions } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

describe('Team', () => {
  const users = [
    createUser({ scopeAll: false, listingCount: 4 }),
    createUser({ id: 'user-2', displayName: 'Joel Tan', active: false }),
  ];
  const listUsers = async ({ query }) => ({
    items: users.filter((user) => user.displayName.includes(query.search)),
    nextCursor: null,
  });

  it("shows each person's role and scope", async () => {
    await renderApp({ url: '/team', api: { listUsers } });

    expect(await screen.findByRole('button', { name: /Marta Ruiz/ })).toHaveTextContent(/Reporter · 4 listings/);
  });

  it('marks a deactivated person', async () => {
    await renderApp({ url: '/team', api: { listUsers } });

    expect(await screen.findByRole('button', { name: /Joel Tan/ })).toHaveTextContent(/Deactivated/);
  });

  it('says so when a search finds nobody', async () => {
    await renderApp({ url: '/team', api: { listUsers } });

    await fireEventAsync.changeText(await screen.findByPlaceholderText('Search by name or email'), 'Zoe');

    expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
  });
});

describe('Role and access', () => {
  const listings = [
    { id: 'listing-1', name: 'Room 204', isChosen: true },
    { id: 'listing-2', name: 'Room 205', isChosen: false },
  ];

  async function renderAccessScreen({ user = {}, api = {}, ...options } = {}) {
    const { services } = await renderApp({
      url: '/team/user-1',
      api: {
        getUser: async () => createUser({ scopeAll: false, listingCount: 1, ...user }),
        listUserListings: async () => ({ items: listings, nextCursor: null }),
        updateUserAccess: async () => createUser(),
        ...api,
      },
      ...options,
    });
    return services.apiClient;
  }

  async function toggleListings(...names) {
    await pressButton(/Choose listings/);
    for (const name of names) {
      await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
    }
    await pressButton(/^Done/);
  }

  async function selectAllListings() {
    await fireEventAsync.press(await screen.findByRole('radio', { name: /All listings/ }));
  }

  it('saves a new role', async () => {
    const { updateUserAccess } = await renderAccessScreen();

    await pressButton(/^Role/);
    await fireEventAsync.press(await screen.findByText('Manager'));
    await pressButton('Save');

    expect(updateUserAccess.mock.lastCall[0].body).toEqual({
      role: 'manager',
      addListingIds: [],
      removeListingIds: [],
    });
  });

  it('saves the added and the removed listings', async () => {
    const { updateUserAccess } = await renderAccessScreen();

    await toggleListings('Room 204', 'Room 205');
    await pressButton('Save');

    expect(updateUserAccess.mock.lastCall[0].body).toEqual({
      addListingIds: ['listing-2'],
      removeListingIds: ['listing-1'],
    });
  });

  it('has nothing to save after a listing was toggled twice', async () => {
    await renderAccessScreen();

    await toggleListings('Room 205', 'Room 205');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the edits after a failed save', async () => {
    await renderAccessScreen({ api: { updateUserAccess: () => Promise.reject(createNetworkError()) } });

    await selectAllListings();
    await pressButton('Save');

    await screen.findByText("Can't reach the server");
    expect(screen.getByRole('radio', { name: /All listings/ })).toBeChecked();
  });

  it('asks before discarding edits', async () => {
    await renderAccessScreen();

    await selectAllListings();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('lets a scoped Manager change only the chosen listings', async () => {
    await renderAccessScreen({ user: { actions: createUserActions({ canChangeAccess: false }) } });

    expect(await screen.findByRole('radio', { name: /All listings/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Choose listings/ })).toBeEnabled();
  });

  it('explains why Managers cannot edit themselves', async () => {
    const actions = createUserActions({ canChangeAccess: false, canAssignListings: false });
    await renderAccessScreen({ user: { id: 'current-user', actions } });

    expect(await screen.findByText("You can't change your own role or access.")).toBeOnTheScreen();
  });

  it('offers no Save while the subscription is canceled', async () => {
    await renderAccessScreen({ subscriptionStatus: 'canceled' });

    await screen.findByText('Roomtrue is read-only.');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('Assign Reporters', () => {
  const url = '/listings/listing-1/reporters';
  const listListingUsers = async () => ({
    items: [{ ...createUser({ scopeAll: false }), hasAccess: false, canChangeAccess: true }],
    nextCursor: null,
  });

  it('adds the listing to a Reporter who is switched on', async () => {
    const { services } = await renderApp({
      url,
      api: { listListingUsers, updateUserAccess: async () => createUser() },
    });

    await fireEventAsync.press(await screen.findByRole('switch', { name: /Marta Ruiz/ }));

    expect(services.apiClient.updateUserAccess).toHaveBeenCalledWith({
      path: { userId: 'user-1' },
      body: { addListingIds: ['listing-1'] },
    });
  });

  it('switches back when the save fails', async () => {
    await renderApp({ url, api: { listListingUsers, updateUserAccess: () => Promise.reject(createNetworkError()) } });

    await fireEventAsync.press(await screen.findByRole('switch', { name: /Marta Ruiz/ }));

    await screen.findByText("Can't reach the server");
    await waitFor(() => expect(screen.getByRole('switch', { name: /Marta Ruiz/ })).not.toBeChecked());
  });
});
