import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../theme/metrics';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', justify, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: spacing[gap], justifyContent: justify }, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xxs },
});
