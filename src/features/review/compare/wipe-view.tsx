import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles, Icon, MIN_TOUCH_SIZE, radius } from '@/design';

export type WipeMode = 'reference' | 'split' | 'photo';

interface WipeViewProps {
  mode: WipeMode;
  width: number;
  reference: ReactNode;
  photo: ReactNode;
  /** Drawn over both photos. */
  children: ReactNode;
}

const DIVIDER_HIT_SLOP = 32;
const ACCESSIBILITY_STEP = 0.1;

/** Covers the left part of `photo` with `reference`, up to a draggable divider. */
export function WipeView({ mode, width, reference, photo, children }: WipeViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = useSharedValue(0.5);

  // The gesture is attached to the frame, whose coordinates are independent of the zoom and of the divider's position.
  // It fails for any touch but a single one on the divider, which leaves the others to the enclosing ZoomView.
  const dragGesture = Gesture.Pan()
    .enabled(mode === 'split')
    .minDistance(1)
    .onTouchesDown(({ allTouches }, manager) => {
      const isOnDivider = allTouches.every(({ x }) => Math.abs(x - position.get() * width) <= DIVIDER_HIT_SLOP);
      if (allTouches.length > 1 || !isOnDivider) manager.fail();
    })
    .onUpdate(({ x }) => position.set(clamp(x / width, 0, 1)));

  // Two opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: mode === 'split' ? (position.get() - 1) * width : 0 }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: mode === 'split' ? (1 - position.get()) * width : 0 }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    position.set(clamp(position.get() + step, 0, 1));
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.frame, { width }]}>
        {photo}
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, mode === 'photo' && styles.hidden, clipStyle]}>
          <Animated.View style={contentStyle}>{reference}</Animated.View>
        </Animated.View>
        {children}
        {mode === 'split' && (
          <Animated.View
            accessible
            role="slider"
            aria-label={t('review.compare.divider')}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={adjustPosition}
            style={[styles.divider, dividerStyle]}
          >
            <View style={styles.line} />
            <View style={styles.handle}>
              <Icon icon={ChevronsLeftRight} color="black" />
            </View>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  clip: { overflow: 'hidden', backgroundColor: colors.black },
  hidden: { opacity: 0 },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.white },
  handle: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
}));
