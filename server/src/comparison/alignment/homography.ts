import { FULL_FRAME, getCorners, transformPoint, type Point, type Transform } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';
import type { KeypointMatch } from './keypoints.ts';

/** As a fraction of the frame. Loose, so that the fit covers near furniture as well as the far wall. */
const MAX_REPROJECTION_ERROR = 0.025;
const MIN_INLIER_COUNT = 12;
const MIN_TILT_COSINE = Math.cos(Math.PI / 4);

/** Fits the homography from reference to check coordinates, or returns null if too few matches agree on one. */
export function fitHomography(matches: KeypointMatch[]): Transform | null {
  if (matches.length < MIN_INLIER_COUNT) return null;
  return withMatScope((scope) => {
    const source = createPointMat(
      scope,
      matches.map(({ reference }) => reference),
    );
    const target = createPointMat(
      scope,
      matches.map(({ check }) => check),
    );
    const inlierMask = scope.createMat();
    const homography = scope.add(cv.findHomography(source, target, cv.RANSAC, MAX_REPROJECTION_ERROR, inlierMask));
    return homography.empty() || cv.countNonZero(inlierMask) < MIN_INLIER_COUNT ? null : [...homography.data64F];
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

function createPointMat(scope: MatScope, points: Point[]): Mat {
  const coordinates = points.flatMap(({ x, y }) => [x, y]);
  return scope.add(cv.matFromArray(points.length, 1, cv.CV_32FC2, coordinates));
}
