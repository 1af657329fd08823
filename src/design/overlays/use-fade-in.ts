import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs } from '../theme/metrics';

/** Returns a style whose opacity animates from 0 to 1 on mount. */
export function useFadeIn(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationMs.fade }));
  }, [opacity]);

  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}
