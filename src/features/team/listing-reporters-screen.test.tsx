import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createUser } from '@tests/support/fixtures/accounts';
import { renderApp } from '@tests/support/render-app';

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
