import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { Icon } from '../content/icon';
import { createStyles } from '../theme/create-styles';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';

export interface ToggleIndicatorProps {
  control: 'checkbox' | 'radio' | 'switch';
  value: boolean;
}

/** Displays `value` only; the enclosing row handles presses and accessibility. */
export function ToggleIndicator({ control, value }: ToggleIndicatorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  if (control === 'switch') {
    return (
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor={colors.white}
          trackColor={{ false: colors.disabled, true: colors.brandFill }}
        />
      </View>
    );
  }

  return (
    <View style={[styles.box, styles[control], value && styles.checked]}>
      {value && <Icon icon={Check} size={16} color="onInverted" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  switch: { pointerEvents: 'none' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.disabled,
  },
  checkbox: { borderRadius: radius.xs },
  radio: { borderRadius: radius.pill },
  checked: { borderColor: colors.inverted, backgroundColor: colors.inverted },
}));
