import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, Row, Text, Touchable } from '@/design';
import type { DatePickerProps } from '@/services/review-services';

const COLUMNS = [
  { addUnits: addMonths, formatOptions: { month: 'short' } },
  { addUnits: addDays, formatOptions: { day: 'numeric' } },
  { addUnits: addYears, formatOptions: { year: 'numeric' } },
] as const;

/** Resembles the native wheels: a press on an adjacent value selects it. */
export function FakeDatePicker({ date, onDateChange, locale }: DatePickerProps): ReactElement {
  const styles = useStyles();

  return (
    <Row>
      {COLUMNS.map(({ addUnits, formatOptions }, index) => (
        <View key={index}>
          {[-1, 0, 1].map((offset) => (
            <Touchable
              key={offset}
              onPress={() => onDateChange(addUnits(date, offset))}
              style={[styles.cell, offset === 0 && styles.selected]}
            >
              <Text color={offset === 0 ? 'text' : 'muted'} weight={offset === 0 ? 'bold' : 'regular'}>
                {addUnits(date, offset).toLocaleDateString(locale, formatOptions)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { width: 84, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selected: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.fieldBorder },
}));
