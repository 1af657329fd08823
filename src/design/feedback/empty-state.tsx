import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../content/icon';
import { Text } from '../content/text';
import { Button } from '../controls/button';
import { Stack } from '../layout/stack';
import { useSurface } from '../layout/surface';
import { radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description?: string;
  /** `brand` also presents `action` as the screen's main action. */
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconComponent };
}

export function EmptyState({
  icon: Glyph,
  title,
  description,
  tone = 'neutral',
  action,
}: EmptyStateProps): ReactElement {
  const { strongBackground, text } = useTheme().tones[tone];
  const isOnPage = useSurface() === 'page';
  useAnnouncement(title);

  return (
    <Stack gap="lg" style={[styles.container, isOnPage && styles.centered]}>
      <View aria-hidden style={[styles.tile, { backgroundColor: strongBackground }]}>
        <Glyph size={28} color={text} />
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="detail" color="muted" align="center">
            {description}
          </Text>
        )}
      </Stack>
      {action && <Button size="medium" variant={tone === 'brand' ? 'brand' : 'inverted'} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Inside a card, flexGrow would stretch the card to the available height.
  centered: { flexGrow: 1, justifyContent: 'center' },
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  tile: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  text: { width: '100%', maxWidth: 300 },
});
