import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './text-field';

it('replaces the hint with the error', () => {
  render(<TextField label="Name" hint="As on the door" error="Enter a name" />);

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.queryByText('As on the door')).not.toBeOnTheScreen();
});

it('counts characters against maxLength', () => {
  render(<TextField label="Reason" value="Towels" maxLength={300} hasCounter />);

  expect(screen.getByText('6/300')).toBeOnTheScreen();
});

it('reveals a password on request', () => {
  render(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
