import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '../theme/metrics';

/** A virtualized list of `ListRow` items for a `Sheet` whose `isScrollable` is false. */
export function SheetList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" style={styles.list} {...props} />;
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
});
