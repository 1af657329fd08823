import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton } from '@tests/support/press-button';
import { renderWithProviders } from '@tests/support/render-with-providers';

import { SelectField } from './select-field';

const OPTIONS = [
  { value: 'manager', label: 'Manager' },
  { value: 'reporter', label: 'Reporter' },
];

it('does not call onChange when iOS reports the dismissal of the options', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<SelectField label="Role" options={OPTIONS} value="manager" onChange={onChange} />);
  await pressButton('Role');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(onChange).not.toHaveBeenCalled();
});
