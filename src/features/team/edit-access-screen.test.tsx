import { fireEventAsync, screen } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createUser, createUserActions } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';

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
