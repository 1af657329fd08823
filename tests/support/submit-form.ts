import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from './press-button';

export async function submitForm(valuesByLabel: Record<string, string>, buttonName: string): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
  }
  await pressButton(buttonName);
}
