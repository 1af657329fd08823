import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'muted',
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="detail" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
