import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@tests/support/render-with-providers';

import { confirmAction } from './confirm-action';

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expected) => {
  await renderWithProviders(<></>);
  let result: Promise<boolean> | undefined;
  act(() => {
    result = confirmAction({ title: 'Delete this?', confirmLabel: 'Delete' });
  });

  fireEvent.press(screen.getByRole('button', { name: label }));

  await expect(result).resolves.toBe(expected);
});
