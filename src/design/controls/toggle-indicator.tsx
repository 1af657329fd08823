import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/icon';
import { createStyles } from '../theme/create-styles';
import { radius } from '../theme/metrics';
import { SwitchIndicator } from './switch-indicator';

export interface ToggleIndicatorProps {
  control: 'checkbox' | 'radio' | 'switch';
  value: boolean;
}

/** Displays `value` only; the enclosing row handles presses and accessibility. */
export function ToggleIndicator({ control, value }: ToggleIndicatorProps): ReactElement {
  const styles = useStyles();
  if (control === 'switch') return <SwitchIndicator value={value} />;

  return (
    <View style={[styles.box, styles[control], value && styles.checked]}>
      {value && <Icon icon={Check} size={16} color="onInverted" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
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
