import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function submitCredentials({ email, password }: { email: string; password: string }): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
