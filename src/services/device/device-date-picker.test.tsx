import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

it('reports the date that the native wheels select', () => {
  // The library reads its native module on import.
  NativeModules.RNDatePicker = { addListener: jest.fn(), removeListeners: jest.fn() };
  const { DeviceDatePicker } = jest.requireActual('./device-date-picker');
  const onDateChange = jest.fn();
  const selectedDate = new Date(2025, 2, 5);
  render(<DeviceDatePicker date={new Date(2025, 2, 4)} onDateChange={onDateChange} locale="es" />);

  fireEvent(screen.root, 'change', {
    nativeEvent: Platform.select({
      ios: { timestamp: selectedDate.getTime() },
      android: { id: screen.root.props.id, date: selectedDate.toISOString() },
    }),
  });

  expect(onDateChange).toHaveBeenCalledWith(selectedDate);
});
