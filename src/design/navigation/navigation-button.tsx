import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../content/count-badge';
import { Icon, type IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';

export interface NavigationItem {
  key: string;
  label: string;
  icon: IconComponent;
  count?: number;
}

interface NavigationButtonProps {
  item: NavigationItem;
  variant: 'tab' | 'rail' | 'sidebar';
  isSelected: boolean;
  onPress: () => void;
}

// Five labels fit across a 320-point screen up to this font scale.
const MAX_LABEL_FONT_SCALE = 1.15;

export function NavigationButton({ item, variant, isSelected, onPress }: NavigationButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, icon, count = 0 } = item;
  const color = isSelected ? 'text' : 'muted';
  const isSidebar = variant === 'sidebar';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-valuetext={count > 0 ? t('design.pendingCount', { count }) : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, styles[variant], isSelected && variant !== 'tab' && styles.selected]}
    >
      <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.4 : 1.8} />
      <Text
        variant={isSidebar ? 'body' : 'tiny'}
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </Text>
      <View style={isSidebar ? styles.trailingCount : styles.cornerCount}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, borderRadius: radius.md },
  tab: { flex: 1, minHeight: 58 },
  rail: { minHeight: 64 },
  sidebar: { flexDirection: 'row', gap: spacing.md, minHeight: 48, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.fill },
  cornerCount: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
  trailingCount: { marginLeft: 'auto' },
}));
