import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../content/text';
import { createStyles } from '../theme/create-styles';
import { radius } from '../theme/metrics';

export interface FindingMarkerProps {
  number: number;
  severity: 'minor' | 'major';
}

export const MARKER_SIZE = 22;

export function FindingMarker({ number, severity }: FindingMarkerProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.marker, styles[severity]]}>
      <Text variant="small" weight="bold" color={severity === 'major' ? 'white' : 'black'} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
    borderColor: colors.white,
  },
  major: { backgroundColor: colors.criticalFill },
  minor: { backgroundColor: colors.warningFill },
}));
