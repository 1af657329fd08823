import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing, Text } from '@/design';

export interface ShotCaptionProps {
  caption: string;
  /** The shot's position within its room, such as "1 of 3". */
  position?: string;
}

export function ShotCaption({ caption, position }: ShotCaptionProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Text variant="detail" color="white" align="center" numberOfLines={3}>
        <Text variant="detail" color="white" weight="bold">
          {caption}
        </Text>
        {position !== undefined && ` · ${position}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.photoOverlay,
  },
}));
