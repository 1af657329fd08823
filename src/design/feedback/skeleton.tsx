import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';

interface SkeletonProps {
  width?: DimensionValue;
  /** Ignored when `aspectRatio` is set. */
  height?: number;
  aspectRatio?: number;
  cornerRadius?: number;
}

const PULSE_DURATION_MS = 700;

export function Skeleton({
  width = '100%',
  height = 16,
  aspectRatio,
  cornerRadius = radius.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, borderRadius: cornerRadius, backgroundColor: colors.fieldBorder },
        aspectRatio ? { aspectRatio } : { height },
        opacityStyle,
      ]}
    />
  );
}
