import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useElementSize } from '../layout/use-element-size';

interface ZoomViewProps {
  children: ReactNode;
  /** Called for a horizontal swipe at scale 1, with 1 for leftward and -1 for rightward. */
  onSwipe?: (step: number) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent, and lets the user pinch, pan and double-tap its vertically centred `children`. */
export function ZoomView({ children, onSwipe }: ZoomViewProps): ReactElement {
  const { width, height, onLayout } = useElementSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    // These offsets keep the content under the focal point stationary.
    offsetX.set(clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale));
    offsetY.set(clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale));
    scale.set(nextScale);
  });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const swipeGesture = Gesture.Pan()
    .maxPointers(1)
    .onEnd(({ translationX }, isSuccessful) => {
      const isSwipe = isSuccessful && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
      scale.set(withTiming(nextScale));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, swipeGesture, doubleTapGesture)}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
});
