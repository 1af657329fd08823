import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, getBoxStyle, radius, Text, type Box } from '@/design';

export function RegionBox({ region, number }: { region: Box; number: number }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[getBoxStyle(region), styles.box]}>
      <View style={[StyleSheet.absoluteFill, styles.mask]} />
      <Text variant="subheading" color="white" allowFontScaling={false}>
        {number}
      </Text>
      <View style={styles.resizeHandle} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.white,
    pointerEvents: 'none',
  },
  mask: { borderRadius: radius.xs, backgroundColor: colors.photoOverlay, opacity: 0.8 },
  resizeHandle: {
    position: 'absolute',
    right: -10,
    bottom: -10,
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.medium,
  },
}));
