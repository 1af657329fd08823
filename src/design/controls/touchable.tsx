import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/create-styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'scale', style, pressedStyle, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const feedbackStyle =
    feedback === 'highlight' ? styles.highlighted : [styles.dimmed, !isMotionReduced && styles.scaled];

  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && [feedbackStyle, pressedStyle]]} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.fill },
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
}));
