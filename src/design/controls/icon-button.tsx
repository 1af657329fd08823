import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../content/icon';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on top of a photo, and `active` for a toggle that is on. */
  variant?: keyof typeof ICON_PROPS;
  disabled?: boolean;
}

const ICON_PROPS = {
  plain: { size: 24, color: 'text' },
  active: { size: 24, color: 'black' },
  filled: { size: 22, color: 'text' },
  overlay: { size: 18, color: 'white' },
} as const;

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback={variant === 'plain' ? 'highlight' : 'scale'}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={[styles.button, styles[variant]]}>
        <Icon icon={icon} {...ICON_PROPS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: { backgroundColor: colors.transparent },
  active: { backgroundColor: colors.warningFill },
  filled: { backgroundColor: colors.fill },
  overlay: { width: 30, height: 30, backgroundColor: colors.photoOverlay },
  disabled: { opacity: 0.35 },
}));
