import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../theme/create-styles';
import { durationMs, radius } from '../theme/metrics';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: durationMs.fade }) }],
  }));

  return (
    <View style={[styles.track, value && styles.checked]}>
      <Animated.View style={[styles.thumb, offsetStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.disabled,
  },
  checked: { backgroundColor: colors.brandFill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.white },
}));
