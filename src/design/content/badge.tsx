import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import type { IconComponent } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon: Glyph }: BadgeProps): ReactElement {
  const { background, text } = useTheme().tones[tone];

  // The outer row keeps the badge at its content width inside a column that stretches its children.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {Glyph && <Glyph size={12} color={text} strokeWidth={2.5} />}
        <Text variant="small" weight="bold" numberOfLines={1} style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.xs,
  },
  label: { flexShrink: 1 },
});
