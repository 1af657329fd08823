import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/create-styles';
import { NavigationButton, type NavigationItem } from './navigation-button';

export interface NavigationProps {
  items: readonly NavigationItem[];
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function TabBar({ items, selectedKey, onSelect }: NavigationProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items.map((item) => (
        <NavigationButton
          key={item.key}
          item={item}
          variant="tab"
          isSelected={item.key === selectedKey}
          onPress={() => onSelect(item.key)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
}));
