import { fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { pressButton } from './press-button';

export async function submitCredentials({ email, password }: { email: string; password: string }): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

/** Presses the dialog's button, which has the same name as the Settings row that opened the dialog. */
export async function confirmSignOut(): Promise<void> {
  const dialog = await screen.findByTestId('confirm-dialog');
  await fireEventAsync.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Password');
}

/** Starts from any tab. */
export async function signOutFromSettings(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Sign out');
  await confirmSignOut();
}
