import type { ViewStyle } from 'react-native';

interface Size {
  width: number;
  height: number;
}

type LayerTransform = Exclude<ViewStyle['transform'], string | undefined>;

/** Maps (x, y) to ((xx·x + xy·y) / w + translateX, (yx·x + yy·y) / w + translateY), where w = wx·x + wy·y + 1. */
type CenteredHomography = Record<'xx' | 'xy' | 'yx' | 'yy' | 'wx' | 'wy' | 'translateX' | 'translateY', number>;

/** Converts `homography` from 0–1 coordinates to points whose origin is the centre of each view. */
function centerHomography(homography: readonly number[], reference: Size, frame: Size): CenteredHomography {
  const [h11 = 1, h12 = 0, h13 = 0, h21 = 0, h22 = 1, h23 = 0, h31 = 0, h32 = 0, h33 = 1] = homography;
  const centerW = (h31 + h32) / 2 + h33;
  const centerX = ((h11 + h12) / 2 + h13) / centerW;
  const centerY = ((h21 + h22) / 2 + h23) / centerW;
  const xDivisor = reference.width * centerW;
  const yDivisor = reference.height * centerW;

  return {
    xx: (frame.width * (h11 - centerX * h31)) / xDivisor,
    xy: (frame.width * (h12 - centerX * h32)) / yDivisor,
    yx: (frame.height * (h21 - centerY * h31)) / xDivisor,
    yy: (frame.height * (h22 - centerY * h32)) / yDivisor,
    wx: h31 / xDivisor,
    wy: h32 / yDivisor,
    translateX: frame.width * (centerX - 0.5),
    translateY: frame.height * (centerY - 0.5),
  };
}

/** The closed-form singular value decomposition of the 2x2 matrix [[xx, xy], [yx, yy]]. */
function decomposeLinearMap(
  xx: number,
  xy: number,
  yx: number,
  yy: number,
): Record<'outerAngle' | 'scaleX' | 'scaleY' | 'innerAngle', number> {
  const scaleSum = Math.hypot(xx + yy, yx - xy);
  const scaleDifference = Math.hypot(xx - yy, yx + xy);
  const angleSum = Math.atan2(yx - xy, xx + yy);
  const angleDifference = Math.atan2(yx + xy, xx - yy);

  return {
    outerAngle: (angleSum + angleDifference) / 2,
    scaleX: (scaleSum + scaleDifference) / 2,
    scaleY: (scaleSum - scaleDifference) / 2,
    innerAngle: (angleSum - angleDifference) / 2,
  };
}

function formatAngle(radians: number): string {
  return `${radians.toFixed(6)}rad`;
}

/**
 * Returns the transforms of nested views, outermost first, that warp a centred `reference` onto `frame`.
 * `homography` is row-major, from 0–1 reference coordinates to 0–1 frame coordinates.
 *
 * A single `matrix` transform would work only on iOS: Android reduces it to translation, rotation, scale and camera
 * distance, which drops the shear and the projective terms. Each layer here needs only those four properties.
 */
export function getAlignmentLayers(homography: readonly number[], reference: Size, frame: Size): LayerTransform[] {
  const { xx, xy, yx, yy, wx, wy, translateX, translateY } = centerHomography(homography, reference, frame);

  // The projective terms are a tilt under perspective, after a rotation that makes the tilt axis horizontal.
  const axisAngle = Math.atan2(wx, wy);
  const perspective = Math.min(reference.width, reference.height) / 2;
  const tiltAngle = -Math.asin(perspective * Math.hypot(wx, wy));

  // The linear map must undo that rotation, and the foreshortening of the tilt.
  const [cos, sin, foreshortening] = [Math.cos(axisAngle), Math.sin(axisAngle), Math.cos(tiltAngle)];
  const { outerAngle, scaleX, scaleY, innerAngle } = decomposeLinearMap(
    xx * cos - xy * sin,
    (xx * sin + xy * cos) / foreshortening,
    yx * cos - yy * sin,
    (yx * sin + yy * cos) / foreshortening,
  );

  return [
    [{ translateX }, { translateY }, { rotate: formatAngle(outerAngle) }, { scaleX }, { scaleY }],
    [{ rotate: formatAngle(innerAngle) }],
    [{ perspective }, { rotateX: formatAngle(tiltAngle) }],
    [{ rotate: formatAngle(axisAngle) }],
  ];
}
