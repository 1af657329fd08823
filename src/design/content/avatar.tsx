import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/create-styles';
import { radius } from '../theme/metrics';
import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        weight="bold"
        color="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.brand.background,
  },
}));
