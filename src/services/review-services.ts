import type { ComponentType } from 'react';

import type { PushGateway } from './push-gateway';

export interface DatePickerProps {
  date: Date;
  onDateChange: (date: Date) => void;
  locale: string;
}

/** Each method opens the system share sheet, and also resolves if the user dismisses it. */
export interface Sharing {
  sharePdf(document: { html: string; fileName: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ReviewServices {
  pushGateway: PushGateway;
  sharing: Sharing;
  /** Mount one at a time: instances of react-native-date-picker remove each other's listeners. */
  DatePicker: ComponentType<DatePickerProps>;
}
