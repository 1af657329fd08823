import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../content/text';
import { spacing } from '../theme/metrics';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="detail" weight="bold" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
