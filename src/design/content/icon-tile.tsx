import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/use-theme';
import type { IconComponent } from './icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Glyph, tone = 'neutral', size = 40 }: IconTileProps): ReactElement {
  const { background, icon } = useTheme().tones[tone];

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}
    >
      <Glyph size={size / 2} color={icon} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
