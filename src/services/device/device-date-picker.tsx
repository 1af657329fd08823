import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';

import type { DatePickerProps } from '../review-services';

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return <DatePicker mode="date" {...props} />;
}
