import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';

/** Cancels the horizontal padding of its `ListRow` children, which aligns their content with adjacent text. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.md },
});
