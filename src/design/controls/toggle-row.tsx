import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../layout/list-row';
import { radius } from '../theme/metrics';
import { ToggleIndicator, type ToggleIndicatorProps } from './toggle-indicator';
import { Touchable } from './touchable';

interface ToggleRowProps extends ToggleIndicatorProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ control, value, onChange, disabled, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role={control}
      aria-checked={value}
      disabled={disabled}
      feedback="highlight"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow {...rowProps} disabled={disabled} trailing={<ToggleIndicator control={control} value={value} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.lg },
});
