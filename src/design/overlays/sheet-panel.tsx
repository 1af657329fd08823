import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { useLayout } from '../layout/use-layout';
import { createStyles } from '../theme/create-styles';
import { durationMs, MAX_SHEET_WIDTH, radius, spacing } from '../theme/metrics';

interface SheetPanelProps {
  title: string;
  isOpen: boolean;
  isFullHeight: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 800;

/** The scrim and the animated, draggable surface of a `Sheet`. */
export function SheetPanel({ title, isOpen, isFullHeight, onRequestClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const bottomInset = isTablet ? 0 : insets.bottom;

  useEffect(() => {
    progress.set(
      isOpen
        ? withTiming(1, { duration: durationMs.enter, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: durationMs.exit }),
    );
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) scheduleOnRN(onRequestClose);
      dragOffset.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.container, isTablet && styles.centered, { paddingTop: insets.top + spacing.md }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onRequestClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          isTablet && styles.floating,
          { paddingBottom: bottomInset + spacing.md },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('design.close')} onPress={onRequestClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.floating,
  },
  fullHeight: { height: '100%' },
  floating: { maxHeight: 720, borderBottomLeftRadius: radius.xxl, borderBottomRightRadius: radius.xxl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginVertical: spacing.sm },
}));
