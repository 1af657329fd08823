import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { pressButton } from './press-button';
import { submitForm } from './submit-form';

export async function submitCredentials({ email, password }: { email: string; password: string }): Promise<void> {
  await submitForm({ Email: email, Password: password }, 'Sign in');
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

/** Presses the dialog's button, which has the same name as the Settings row that opened the dialog. */
export async function confirmSignOut(): Promise<void> {
  const dialog = await screen.findByLabelText(/^Sign out\?$|uploaded yet$/);
  await fireEventAsync.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Password');
}

/** Starts from any tab. */
export async function signOutFromSettings(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Sign out');
  await confirmSignOut();
}
