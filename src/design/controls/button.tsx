import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { Spinner } from '../feedback/spinner';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import type { ColorName, Theme } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import { Touchable } from './touchable';

type ButtonVariant = 'brand' | 'neutral' | 'inverted' | 'critical' | 'criticalSolid';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

interface ButtonColors {
  fill: string;
  pressedFill: string;
  content: ColorName;
}

const SIZES = {
  large: { textVariant: 'subheading', iconSize: 20, hitSlop: 0 },
  medium: { textVariant: 'body', iconSize: 18, hitSlop: 0 },
  small: { textVariant: 'detail', iconSize: 16, hitSlop: 4 },
} as const;

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant | 'disabled'): ButtonColors {
  switch (variant) {
    case 'brand':
      return { fill: colors.brandFill, pressedFill: colors.brandFillPressed, content: 'white' };
    case 'neutral':
      return { fill: colors.fill, pressedFill: colors.fillPressed, content: 'text' };
    case 'inverted':
      return { fill: colors.inverted, pressedFill: colors.invertedPressed, content: 'onInverted' };
    case 'critical':
      return { fill: tones.critical.strongBackground, pressedFill: tones.critical.background, content: 'critical' };
    case 'criticalSolid':
      return { fill: colors.criticalFill, pressedFill: colors.criticalFillPressed, content: 'white' };
    case 'disabled':
      return { fill: colors.fill, pressedFill: colors.fill, content: 'muted' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { fill, pressedFill, content } = getButtonColors(useTheme(), disabled ? 'disabled' : variant);
  const { textVariant, iconSize, hitSlop } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      style={[styles.centered, styles[size], { backgroundColor: fill }]}
      pressedStyle={{ backgroundColor: pressedFill, opacity: 1 }}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} size={iconSize} color={content} />}
        <Text variant={textVariant} weight="bold" color={content} align="center" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Spinner color={content} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.lg, borderRadius: radius.md },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radius.md },
  small: { minHeight: 36, paddingHorizontal: 14, borderRadius: radius.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
