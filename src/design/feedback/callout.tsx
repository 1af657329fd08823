import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import { useAnnouncement } from './use-announcement';

interface CalloutProps {
  tone: Tone;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  message: string;
  icon?: IconComponent;
  /** Makes the whole callout a button. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  brand: Info,
  info: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  critical: CircleAlert,
};

export function Callout({ tone, title, message, icon, onPress, action }: CalloutProps): ReactElement {
  const { tones, isDark } = useTheme();
  const { background, strongBackground, text: color } = tones[tone];
  const Glyph = icon ?? TONE_ICONS[tone];
  const style = [styles.callout, { backgroundColor: isDark ? background : strongBackground }];
  useAnnouncement(tone === 'critical' ? [title, message].join(' ').trim() : undefined);

  const content = (
    <>
      <Glyph size={18} color={color} />
      <View style={styles.body}>
        <Text variant="detail" style={[styles.message, { color }]}>
          {title !== undefined && (
            <>
              <Text variant="detail" weight="bold" style={{ color }}>
                {title}
              </Text>{' '}
            </>
          )}
          <Text variant="detail" style={{ color }}>
            {message}
          </Text>
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="detail" weight="bold" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
        <ChevronRight size={18} color={color} />
      </Touchable>
    );
  }

  return (
    <View role={tone === 'critical' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  // The negative margin keeps the touch target from increasing the callout's height.
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
