import { screen, waitFor } from '@testing-library/react-native';
import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { createCurrentUser, createSessionResponse } from '@tests/support/fixtures/accounts';
import { pressButton } from '@tests/support/press-button';
import { getPathname, renderApp } from '@tests/support/render-app';
import { submitForm } from '@tests/support/submit-form';

describe('first sign-in', () => {
  it('allows no other screen until the temporary password is replaced', async () => {
    await renderApp({ url: '/history', user: { mustChangePassword: true } });

    expect(await screen.findByText('Choose your own password')).toBeOnTheScreen();
  });

  it('rejects a password of 7 characters', async () => {
    await renderApp({ user: { mustChangePassword: true } });

    await submitForm({ 'New password': '1234567' }, 'Save and continue');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('opens Listings once the password is saved', async () => {
    await renderApp({ user: { mustChangePassword: true }, api: { changePassword: async () => createCurrentUser() } });

    await submitForm({ 'New password': 'fresh towels' }, 'Save and continue');

    expect(await screen.findByRole('tab', { name: 'Listings' })).toBeSelected();
  });

  it('signs out on Back', async () => {
    await renderApp({ user: { mustChangePassword: true }, api: { signOut: async () => undefined } });

    await pressButton('Back');

    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  });
});

describe('password reset', () => {
  const url = '/reset-password?email=dana@example.com';
  const acceptingApi = { resetPassword: async () => undefined, signIn: async () => createSessionResponse() };
  const values = { Code: '12345678', 'New password': 'fresh towels' };

  it('asks for the code after requesting it', async () => {
    await renderApp({ url: '/forgot-password', user: null, api: { requestPasswordReset: async () => undefined } });

    await submitForm({ Email: 'dana@example.com' }, 'Send code');

    expect(await screen.findByText(/^If dana@example.com has an account/)).toBeOnTheScreen();
  });

  it('accepts a code that was pasted with spaces', async () => {
    const { services } = await renderApp({ url, user: null, api: acceptingApi });

    await submitForm({ ...values, Code: ' 1234 5678 ' }, 'Save and sign in');

    expect(services.apiClient.resetPassword).toHaveBeenCalledWith({
      body: { email: 'dana@example.com', code: '12345678', newPassword: 'fresh towels' },
    });
  });

  it('shows a refused code beside its field', async () => {
    await renderApp({
      url,
      user: null,
      api: { resetPassword: () => Promise.reject(createProblemError(422, 'reset_code_invalid')) },
    });

    await submitForm(values, 'Save and sign in');

    expect(await screen.findByHintText('That code is wrong or has expired.')).toHaveAccessibleName('Code');
  });

  it('signs in with the new password', async () => {
    await renderApp({ url, user: null, api: acceptingApi });

    await submitForm(values, 'Save and sign in');

    await waitFor(() => expect(getPathname()).toBe('/'));
  });

  it('returns to Sign in if the connection fails after the password was saved', async () => {
    await renderApp({ url, user: null, api: { ...acceptingApi, signIn: () => Promise.reject(createNetworkError()) } });

    await submitForm(values, 'Save and sign in');

    await screen.findByText('Password changed');
    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  });
});

describe('password change', () => {
  const values = { 'Current password': 'old password', 'New password': 'fresh towels' };

  it('confirms the change', async () => {
    await renderApp({ url: '/change-password', api: { changePassword: async () => createCurrentUser() } });

    await submitForm(values, 'Save');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    const changePassword = () => Promise.reject(createProblemError(422, 'current_password_incorrect'));
    await renderApp({ url: '/change-password', api: { changePassword } });

    await submitForm(values, 'Save');

    expect(await screen.findByHintText("That isn't your current password.")).toHaveAccessibleName('Current password');
  });
});
