import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { Text } from './text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={styles.badge}>
      <Text variant="tiny" weight="bold" color="white" tabular allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandFill,
  },
}));
