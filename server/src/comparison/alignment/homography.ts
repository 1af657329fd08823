import { FULL_FRAME, getCorners, transformPoint, type Point, type Transform } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';
import type { KeypointMatch } from './keypoints.ts';

/** As a fraction of the frame. Loose, so that the fit covers near furniture as well as the far wall. */
const MAX_REPROJECTION_ERROR = 0.05;
const MIN_INLIER_COUNT = 10;
const MIN_TILT_COSINE = Math.cos(Math.PI / 4);

/** Fits the homography from reference to check coordinates, or returns null if too few matches agree on one. */
export function fitHomography(matches: KeypointMatch[]): Transform | null {
  if (matches.length < MIN_INLIER_COUNT) return null;
  return withMatScope((scope) => {
    // RANSAC fits an affine transform, because a homography bends to collect outliers.
    const inlierMask = scope.createMat();
    const affine = scope.add(
      cv.estimateAffine2D(...createPointMats(scope, matches), inlierMask, cv.RANSAC, MAX_REPROJECTION_ERROR),
    );
    const inliers = matches.filter((_, index) => inlierMask.data[index]);
    if (affine.empty() || inliers.length < MIN_INLIER_COUNT) return null;

    // The corners keep the homography close to the affine transform where the frame has no matches.
    const corners = getCorners(FULL_FRAME).map((corner) => ({
      reference: corner,
      check: transformPoint(corner, [...affine.data64F, 0, 0, 1]),
    }));
    const homography = scope.add(cv.findHomography(...createPointMats(scope, [...inliers, ...corners])));
    return homography.empty() ? null : [...homography.data64F];
  });
}

/** Reports whether transform turns every side of the frame by under 45 degrees, which also rules out a fold. */
export function isUpright(transform: Transform): boolean {
  const corners = getCorners(FULL_FRAME);
  return corners.every((end, index) => {
    const start = corners.at(index - 1) ?? end;
    const side = subtractPoints(end, start);
    const mapped = subtractPoints(transformPoint(end, transform), transformPoint(start, transform));
    return (side.x * mapped.x + side.y * mapped.y) / Math.hypot(mapped.x, mapped.y) > MIN_TILT_COSINE;
  });
}

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function createPointMats(scope: MatScope, matches: KeypointMatch[]): [reference: Mat, check: Mat] {
  const referenceCoordinates = matches.flatMap(({ reference }) => [reference.x, reference.y]);
  const checkCoordinates = matches.flatMap(({ check }) => [check.x, check.y]);
  return [
    scope.add(cv.matFromArray(matches.length, 1, cv.CV_32FC2, referenceCoordinates)),
    scope.add(cv.matFromArray(matches.length, 1, cv.CV_32FC2, checkCoordinates)),
  ];
}
