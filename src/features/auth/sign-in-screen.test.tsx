import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { createSessionResponse } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';
import { submitCredentials } from '@tests/support/session-actions';

const credentials = { email: 'dana@example.com', password: 'correct horse' };

it('shows the administrator hint in place of a sign-up link', async () => {
  await renderApp({ user: null });

  expect(await screen.findByText('Ask your administrator for an account.')).toBeOnTheScreen();
});

it('opens Listings after a successful sign-in', async () => {
  await renderApp({ user: null, api: { signIn: async () => createSessionResponse() } });

  await submitCredentials(credentials);

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('removes the space that a keyboard suggestion adds after the email', async () => {
  const { services } = await renderApp({ user: null, api: { signIn: async () => createSessionResponse() } });

  await submitCredentials({ ...credentials, email: 'dana@example.com ' });

  expect(services.apiClient.signIn).toHaveBeenCalledWith({ body: credentials });
});

it('shows an inline error for a malformed email', async () => {
  await renderApp({ user: null });

  await submitCredentials({ ...credentials, email: 'dana' });

  expect(await screen.findByText('Enter your email, like name@company.com.')).toBeOnTheScreen();
});

it('shows an inline error for a wrong password and keeps the input', async () => {
  await renderApp({
    user: null,
    api: { signIn: () => Promise.reject(createProblemError(401, 'credentials_invalid')) },
  });

  await submitCredentials(credentials);

  expect(await screen.findByHintText('Wrong email or password.')).toHaveDisplayValue('correct horse');
});

it('signs in on retry after the server was unreachable', async () => {
  const signIn = jest.fn().mockRejectedValueOnce(createNetworkError()).mockResolvedValue(createSessionResponse());
  await renderApp({ user: null, api: { signIn } });
  await submitCredentials(credentials);
  await screen.findByText("Can't reach the server");

  await pressButton('Try again');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('shows an error for an expired temporary password', async () => {
  await renderApp({
    user: null,
    api: { signIn: () => Promise.reject(createProblemError(401, 'temporary_password_expired')) },
  });

  await submitCredentials(credentials);

  expect(await screen.findByText(/Your temporary password has expired/)).toBeOnTheScreen();
});

it('passes the typed email to the password reset', async () => {
  await renderApp({ user: null });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'dana+hotel@example.com');

  await pressButton('Forgot password?');

  await screen.findByText('Reset your password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana+hotel@example.com');
});
