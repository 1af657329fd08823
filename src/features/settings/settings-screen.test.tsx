import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '@dev/fakes/fake-api-client';
import { createCurrentUser, createUser } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { renderApp } from '@tests/support/render-app';
import { signOutFromSettings } from '@tests/support/session-actions';

const url = '/settings';

async function selectSpanish() {
  await pressButton(/Language/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Español' }));
}

it('shows the subscription status as managed by the administrator', async () => {
  await renderApp({ url, subscriptionStatus: 'past_due' });

  expect(await screen.findByText('Subscription past due')).toBeOnTheScreen();
  expect(screen.getByText('Managed by your administrator')).toBeOnTheScreen();
});

it('switches to the chosen language', async () => {
  await renderApp({ url });

  await selectSpanish();

  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('sends the chosen language to the server', async () => {
  const updateCurrentUser = jest.fn().mockResolvedValue(createCurrentUser({ locale: 'es' }));
  await renderApp({ url, api: { getCurrentUser: async () => createCurrentUser(), updateCurrentUser } });

  await selectSpanish();

  await waitFor(() => expect(updateCurrentUser.mock.calls).toEqual([[{ body: { locale: 'es' } }]]));
});

describe('sign-out', () => {
  it('revokes the refresh token', async () => {
    const { services } = await renderApp({
      url,
      api: { signOut: async () => undefined, unregisterDevice: async () => undefined },
    });

    await signOutFromSettings();

    expect(services.apiClient.signOut.mock.lastCall[0]).toEqual({ body: { refreshToken: 'refresh-1' } });
  });

  it('deletes the tokens from the phone while offline', async () => {
    const failRequest = () => Promise.reject(createNetworkError());
    const { services } = await renderApp({ url, api: { signOut: failRequest, unregisterDevice: failRequest } });

    await signOutFromSettings();

    expect(await services.tokenStorage.read()).toBeNull();
  });
});

describe('data deletion', () => {
  const requestDataDeletion = async () => createCurrentUser({ deletionDueAt: '2020-02-08T18:00:00Z' });
  const lastAdministrator = { role: 'admin', isLastAdministrator: true };

  it('shows the due date after a confirmed request', async () => {
    await renderApp({ url, api: { requestDataDeletion } });

    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(await screen.findByText('Your personal data will be removed by Feb 8, 2020.')).toBeOnTheScreen();
  });

  it('shows a failed request', async () => {
    await renderApp({ url, api: { requestDataDeletion: () => Promise.reject(createNetworkError()) } });

    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  });

  it('warns the last administrator that the subscription would be canceled', async () => {
    await renderApp({ url, user: lastAdministrator });

    await pressButton('Request data deletion');

    expect(await screen.findByText(/Without a successor, the subscription is canceled/)).toBeOnTheScreen();
  });

  it('sends the successor that the last administrator names', async () => {
    const listUsers = async () => ({ items: [createUser()], nextCursor: null });
    const { services } = await renderApp({ url, user: lastAdministrator, api: { listUsers, requestDataDeletion } });

    await pressButton('Request data deletion');
    await pressButton(/Next administrator/);
    await fireEventAsync.press(await screen.findByRole('radio', { name: /Marta Ruiz/ }));
    await pressButton('Request deletion');

    expect(services.apiClient.requestDataDeletion).toHaveBeenCalledWith({ body: { successorId: 'user-1' } });
  });
});
