import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/text';
import { useAnnouncement } from '../feedback/use-announcement';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import { hideToast, type ToastMessage } from './show-toast';
import { useFadeIn } from './use-fade-in';

const TONE_OPTIONS = {
  positive: { Glyph: CircleCheck, timeoutMs: 2200 },
  info: { Glyph: Info, timeoutMs: 3200 },
  critical: { Glyph: CircleAlert, timeoutMs: 4000 },
};

/** Clears a tab bar or an action bar. */
const BOTTOM_OFFSET = 76;

export function Toast({ message }: { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFadeIn();
  const insets = useSafeAreaInsets();
  const invertedTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const { Glyph, timeoutMs } = TONE_OPTIONS[message.tone];
  const keyboardHeight = Keyboard.isVisible() ? Keyboard.metrics()?.height : undefined;
  useAnnouncement(message.text);

  useEffect(() => {
    const timer = setTimeout(hideToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [message, timeoutMs]);

  return (
    <Animated.View
      style={[styles.container, { bottom: (keyboardHeight ?? 0) + insets.bottom + BOTTOM_OFFSET }, fadeStyle]}
    >
      <View style={styles.toast}>
        <Glyph size={18} color={invertedTheme.tones[message.tone].icon} />
        <Text variant="detail" weight="medium" color="onInverted" style={styles.text}>
          {message.text}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', right: spacing.lg, left: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 448,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.md,
    backgroundColor: colors.inverted,
    boxShadow: shadows.medium,
  },
  text: { flex: 1 },
}));
