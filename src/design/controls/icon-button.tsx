import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '../content/icon';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on top of a photo. */
  variant?: 'plain' | 'filled' | 'overlay';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback={variant === 'plain' ? 'highlight' : 'scale'}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon icon={icon} size={variant === 'plain' ? 24 : 22} color={variant === 'overlay' ? 'white' : 'text'} />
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
  filled: { backgroundColor: colors.fill },
  overlay: { backgroundColor: colors.photoOverlay },
  disabled: { opacity: 0.35 },
}));
