import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../layout/use-layout';
import { spacing } from '../theme/metrics';

/** Scrolls chips horizontally, across the gutters of the enclosing screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const { gutter } = useLayout();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the part of each chip's touch target that is outside its visible pill.
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs },
});
