import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../content/text';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { useSurface } from './surface';

export function Inset({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isOnCard = useSurface() === 'card';

  return (
    <View style={[styles.inset, isOnCard && styles.onCard]}>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inset: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  onCard: { backgroundColor: colors.inset },
}));
