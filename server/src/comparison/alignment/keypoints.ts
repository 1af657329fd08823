import type { Point } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';

const KEYPOINT_COUNT = 500;
const PYRAMID_SCALE = 1.25;
const PYRAMID_LEVEL_COUNT = 3;
const BORDER_WIDTH = 8;
const MAX_DISTANCE_RATIO = 0.85;

/** One point of the room, in 0-1 coordinates of each photo. */
export interface KeypointMatch {
  reference: Point;
  check: Point;
}

interface Keypoints {
  points: Point[];
  descriptors: Mat;
}

/** Pairs each reference keypoint with its most similar check keypoint, if that is clearly better than the second. */
export function matchKeypoints(referenceContrast: Mat, checkContrast: Mat): KeypointMatch[] {
  return withMatScope((scope) => {
    const referenceKeypoints = detectKeypoints(scope, referenceContrast);
    const checkKeypoints = detectKeypoints(scope, checkContrast);
    if (checkKeypoints.points.length < 2) return [];

    const neighborLists = scope.add(new cv.DMatchVectorVector());
    const matcher = scope.add(new cv.BFMatcher(cv.NORM_HAMMING));
    matcher.knnMatch(referenceKeypoints.descriptors, checkKeypoints.descriptors, neighborLists, 2);

    return referenceKeypoints.points.flatMap((reference, index) => {
      const neighbors = scope.add(neighborLists.get(index));
      const [best, second] = [neighbors.get(0), neighbors.get(1)];
      const check = checkKeypoints.points[best.trainIdx];
      return check && best.distance < MAX_DISTANCE_RATIO * second.distance ? [{ reference, check }] : [];
    });
  });
}

function detectKeypoints(scope: MatScope, contrast: Mat): Keypoints {
  const detector = scope.add(new cv.ORB(KEYPOINT_COUNT, PYRAMID_SCALE, PYRAMID_LEVEL_COUNT, BORDER_WIDTH));
  const keypoints = scope.add(new cv.KeyPointVector());
  const descriptors = scope.createMat();
  detector.detectAndCompute(contrast, scope.createMat(), keypoints, descriptors);

  const { width, height } = contrast.size();
  const points = Array.from({ length: keypoints.size() }, (_, index) => {
    const { x, y }: Point = keypoints.get(index).pt;
    return { x: (x + 0.5) / width, y: (y + 0.5) / height };
  });
  return { points, descriptors };
}
