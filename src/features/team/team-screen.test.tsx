import { fireEventAsync, screen } from '@testing-library/react-native';
import { createUser } from '@tests/support/fixtures/accounts';
import { renderApp } from '@tests/support/render-app';
import { selectTab } from '@tests/support/session-actions';

const users = [
  createUser({ scopeAll: false, listingCount: 4 }),
  createUser({ id: 'user-2', displayName: 'Joel Tan', active: false }),
];
const listUsers = async ({ query }) => ({
  items: users.filter((user) => user.displayName.includes(query.search ?? '')),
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

it('reloads the users when the Manager returns to the tab', async () => {
  const { services } = await renderApp({ url: '/team', api: { listUsers } });
  await screen.findByText('Marta Ruiz');
  await selectTab('Settings');
  services.apiClient.listUsers.mockResolvedValue({
    items: [createUser({ displayName: 'Ana Silva' })],
    nextCursor: null,
  });

  await selectTab('Team');

  expect(await screen.findByText('Ana Silva')).toBeOnTheScreen();
});

it('shows the empty state for a search without results', async () => {
  await renderApp({ url: '/team', api: { listUsers } });

  await fireEventAsync.changeText(await screen.findByPlaceholderText('Search by name or email'), 'Zoe');

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});
