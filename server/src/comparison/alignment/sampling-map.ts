import { containsPoint, type Size, type Transform } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';
import type { Box } from '../types.ts';

const COVERAGE_GRID_SIZE = 64;

/** For each pixel of the check photo, the position in the reference that shows the same point of the room. */
export interface SamplingMap extends Size {
  /** Interleaved x and y, in 0-1 reference coordinates; outside that range where the reference does not reach. */
  positions: Float32Array;
}

/**
 * @param transform The homography from reference to check coordinates.
 * @param flow Interleaved displacements of each check pixel, in pixels, that remain after transform.
 */
export function createSamplingMap(
  { width, height }: Size,
  transform: Transform,
  flow: Float32Array = new Float32Array(width * height * 2),
): SamplingMap {
  const checkPositions = new Float32Array(flow.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index += 2) {
      checkPositions[index] = (x + 0.5 + (flow[index] ?? 0)) / width;
      checkPositions[index + 1] = (y + 0.5 + (flow[index + 1] ?? 0)) / height;
    }
  }
  return withMatScope((scope) => {
    const inverse = scope.add(cv.matFromArray(3, 3, cv.CV_64FC1, transform));
    cv.invert(inverse, inverse);
    const positions = scope.add(cv.matFromArray(height, width, cv.CV_32FC2, checkPositions));
    cv.perspectiveTransform(positions, positions, inverse);
    return { width, height, positions: positions.data32F.slice() };
  });
}

/** Resamples reference into the frame of the check photo, repeating its edge pixels where it does not reach. */
export function warpReference(scope: MatScope, reference: Mat, map: SamplingMap): Mat {
  const pixelPositions = scope.add(cv.matFromArray(map.height, map.width, cv.CV_32FC2, map.positions));
  const toPixels = scope.add(cv.matFromArray(2, 3, cv.CV_32FC1, [reference.cols, 0, -0.5, 0, reference.rows, -0.5]));
  cv.transform(pixelPositions, pixelPositions, toPixels);

  const warped = scope.createMat();
  cv.remap(reference, warped, pixelPositions, scope.createMat(), cv.INTER_LINEAR, cv.BORDER_REPLICATE);
  return warped;
}

/** Returns 1 for each check pixel that shows a point inside referenceBox, and 0 for the others. */
export function createBoxMask({ positions }: SamplingMap, referenceBox: Box): Uint8Array {
  const mask = new Uint8Array(positions.length / 2);
  for (let index = 0; index < mask.length; index++) {
    mask[index] = containsPoint(referenceBox, { x: positions[index * 2] ?? 0, y: positions[index * 2 + 1] ?? 0 })
      ? 1
      : 0;
  }
  return mask;
}

/** Returns the fraction of the frame in which mask is 1. */
export function measureMaskArea(mask: Uint8Array): number {
  return mask.reduce((count, value) => count + value, 0) / mask.length;
}

/** Returns the fraction of the reference that the check photo shows. */
export function measureCoverage({ positions }: SamplingMap): number {
  const isCellShown = new Uint8Array(COVERAGE_GRID_SIZE ** 2);
  for (let index = 0; index < positions.length; index += 2) {
    const column = Math.floor((positions[index] ?? 0) * COVERAGE_GRID_SIZE);
    const row = Math.floor((positions[index + 1] ?? 0) * COVERAGE_GRID_SIZE);
    if (Math.min(column, row) >= 0 && Math.max(column, row) < COVERAGE_GRID_SIZE)
      isCellShown[row * COVERAGE_GRID_SIZE + column] = 1;
  }
  return isCellShown.filter(Boolean).length / isCellShown.length;
}
