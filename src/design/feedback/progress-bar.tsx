import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../theme/create-styles';
import { durationMs, radius } from '../theme/metrics';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  value: number;
  label: string;
}

export function ProgressBar({ value, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.progress }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
