import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { getBoxStyle, type Box } from './box';
import { FindingMarker, MARKER_SIZE, type FindingMarkerProps } from './finding-marker';

/** Closer to the photo's edge than this fraction, a marker outside the box's corner would be clipped. */
const EDGE_THRESHOLD = 0.12;

function getMarkerOffset(coordinate: number): number {
  return coordinate < EDGE_THRESHOLD ? spacing.xs : -MARKER_SIZE * 0.6;
}

export function FindingBox({ box, number, severity }: FindingMarkerProps & { box: Box }): ReactElement {
  const styles = useStyles();

  return (
    <View testID="finding-box" style={getBoxStyle(box)}>
      <View style={[StyleSheet.absoluteFill, styles.outline, styles[severity]]} />
      <View style={[styles.marker, { left: getMarkerOffset(box.x), top: getMarkerOffset(box.y) }]}>
        <FindingMarker number={number} severity={severity} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: { borderWidth: 2.5, borderRadius: radius.sm, boxShadow: `0 0 0 1.5px ${colors.white}` },
  major: { borderColor: colors.majorFinding },
  minor: { borderStyle: 'dashed', borderColor: colors.minorFinding },
  marker: { position: 'absolute' },
}));
