import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/text';
import { ButtonRow } from '../controls/button-row';
import { Callout } from '../feedback/callout';
import { useSurface } from '../layout/surface';
import { useLayout } from '../layout/use-layout';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';

interface ActionBarProps {
  children: ReactNode;
  /** Why the action failed, shown above the buttons. */
  error?: string;
  note?: string;
}

export function ActionBar({ children, error, note }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[useSurface()];
  const { gutter, maxContentWidth } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingBottom: insets.bottom + spacing.md, backgroundColor }}>
      <LinearGradient colors={[`${backgroundColor}00`, backgroundColor]} style={styles.gradient} />
      <View style={[styles.content, { maxWidth: maxContentWidth, paddingHorizontal: gutter }]}>
        {error !== undefined && <Callout tone="critical" message={error} />}
        <ButtonRow>{children}</ButtonRow>
        {note !== undefined && (
          <Text variant="detail" color="muted" align="center">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: -spacing.lg, right: 0, left: 0, height: spacing.lg, pointerEvents: 'none' },
  content: { alignSelf: 'center', gap: spacing.md, width: '100%', paddingTop: spacing.xs },
});
