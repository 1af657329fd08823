import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  count,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverted' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="detail" weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {count === undefined ? label : `${label} ${count}`}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: 280, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.inverted, backgroundColor: colors.inverted },
  label: { flexShrink: 1 },
}));
