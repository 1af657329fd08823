import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../layout/use-layout';
import { createStyles } from '../theme/create-styles';
import { spacing } from '../theme/metrics';
import { NavigationButton } from './navigation-button';
import type { NavigationProps } from './tab-bar';

const WIDTHS = { rail: 88, sidebar: 232 };

export function SideRail({ items, selectedKey, onSelect }: NavigationProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = useLayout().isWide ? 'sidebar' : 'rail';

  return (
    <View
      role="tablist"
      style={[
        styles.rail,
        {
          width: WIDTHS[variant] + insets.left,
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left + spacing.sm,
        },
      ]}
    >
      {items.map((item) => (
        <NavigationButton
          key={item.key}
          item={item}
          variant={variant}
          isSelected={item.key === selectedKey}
          onPress={() => onSelect(item.key)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: {
    gap: spacing.xs,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
