import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { getBoxStyle, type Box } from './box';
import { FindingMarker, MARKER_SIZE, type FindingMarkerProps } from './finding-marker';

/** Closer to the photo's edge than this fraction, a marker outside the box's corner would be clipped. */
const EDGE_THRESHOLD = 0.12;

/** Below this fraction of the photo, a marker centred on the box's corner would cover the finding. */
const SMALL_BOX_THRESHOLD = 0.2;

function getMarkerOffset(start: number, length: number): number {
  if (start < EDGE_THRESHOLD) return spacing.xs;
  return -MARKER_SIZE * (length < SMALL_BOX_THRESHOLD ? 0.8 : 0.5);
}

export function FindingBox({ box, number, severity }: FindingMarkerProps & { box: Box }): ReactElement {
  const styles = useStyles();

  return (
    <View testID="finding-box" style={getBoxStyle(box)}>
      <View style={[StyleSheet.absoluteFill, styles.outline, styles[severity]]} />
      <View style={[styles.marker, { left: getMarkerOffset(box.x, box.w), top: getMarkerOffset(box.y, box.h) }]}>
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
