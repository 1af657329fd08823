import type { Point } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';

const KEYPOINT_COUNT = 600;
const PYRAMID_SCALE = 1.25;
const PYRAMID_LEVEL_COUNT = 3;
const BORDER_WIDTH = 10;
const PATCH_SIZE = 31;
const FAST_THRESHOLD = 20;
const NORMALIZATION_WINDOW = 15;
/** Deviation of log luma below which local contrast is not amplified. */
const NOISE_DEVIATION = 0.02;
const MAX_DISTANCE_RATIO = 0.85;
/** Loose, in pixels, so that the fit covers near furniture as well as the far wall. */
const MAX_REPROJECTION_ERROR = 8;
const MIN_INLIER_COUNT = 12;

interface Features {
  points: Point[];
  descriptors: Mat;
}

/** Estimates the homography from reference to check pixels, or returns null if too few keypoints agree on one. */
export function estimateHomography(referenceLogLuma: Mat, checkLogLuma: Mat): number[] | null {
  return withMatScope((scope) => {
    const matches = matchFeatures(scope, detectFeatures(scope, referenceLogLuma), detectFeatures(scope, checkLogLuma));
    if (matches.length < MIN_INLIER_COUNT) return null;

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
    if (homography.empty() || cv.countNonZero(inlierMask) < MIN_INLIER_COUNT) return null;
    return Array.from(homography.data64F);
  });
}

function createPointMat(scope: MatScope, points: Point[]): Mat {
  return scope.add(
    cv.matFromArray(
      points.length,
      1,
      cv.CV_32FC2,
      points.flatMap(({ x, y }) => [x, y]),
    ),
  );
}

/** Equalizes local contrast, so that dim and bright areas yield the same keypoints. */
function normalizeContrast(scope: MatScope, logLuma: Mat): Mat {
  const window = new cv.Size(NORMALIZATION_WINDOW, NORMALIZATION_WINDOW);
  const detail = scope.createMat();
  const deviation = scope.createMat();
  cv.blur(logLuma, detail, window);
  cv.absdiff(logLuma, detail, deviation);
  cv.subtract(logLuma, detail, detail);
  cv.blur(deviation, deviation, window);
  deviation.convertTo(deviation, cv.CV_32F, 1, NOISE_DEVIATION);
  cv.divide(detail, deviation, detail);
  detail.convertTo(detail, cv.CV_8U, 40, 128);
  return detail;
}

function detectFeatures(scope: MatScope, logLuma: Mat): Features {
  const detector = scope.add(
    new cv.ORB(
      KEYPOINT_COUNT,
      PYRAMID_SCALE,
      PYRAMID_LEVEL_COUNT,
      BORDER_WIDTH,
      0,
      2,
      cv.ORB_HARRIS_SCORE,
      PATCH_SIZE,
      FAST_THRESHOLD,
    ),
  );
  const keypoints = scope.add(new cv.KeyPointVector());
  const descriptors = scope.createMat();
  detector.detectAndCompute(normalizeContrast(scope, logLuma), scope.createMat(), keypoints, descriptors);
  return { points: Array.from({ length: keypoints.size() }, (_, index) => keypoints.get(index).pt), descriptors };
}

/** Pairs each reference keypoint with its nearest check keypoint, if that is clearly nearer than the second. */
function matchFeatures(
  scope: MatScope,
  referenceFeatures: Features,
  checkFeatures: Features,
): { reference: Point; check: Point }[] {
  if (Math.min(referenceFeatures.points.length, checkFeatures.points.length) < MIN_INLIER_COUNT) return [];

  const neighborLists = scope.add(new cv.DMatchVectorVector());
  const matcher = scope.add(new cv.BFMatcher(cv.NORM_HAMMING));
  matcher.knnMatch(referenceFeatures.descriptors, checkFeatures.descriptors, neighborLists, 2);

  return referenceFeatures.points.flatMap((reference, index) => {
    const neighbors = scope.add(neighborLists.get(index));
    const [nearest, second] = [neighbors.get(0), neighbors.get(1)];
    const check = checkFeatures.points[nearest.trainIdx];
    return check && nearest.distance < MAX_DISTANCE_RATIO * second.distance ? [{ reference, check }] : [];
  });
}
