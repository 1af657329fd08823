import type { Point } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';

/** Coarse levels survive parallax and repeated patterns, and matches between levels absorb a change of zoom. */
const LEVEL_SCALES = [0.8, 0.57, 0.4];
const KEYPOINTS_PER_LEVEL = 220;
const MIN_CORNER_QUALITY = 0.01;
/** In pixels of a level. Spreads keypoints over the room, where a patterned blanket would take them all. */
const MIN_KEYPOINT_SPACING = 4;
const BORDER_WIDTH = 8;
const PATCH_SIZE = 31;
const MAX_DISTANCE_RATIO = 0.92;
/** As a fraction of the frame. */
const MAX_DISPLACEMENT = 0.4;

/** One point of the room, in 0-1 coordinates of each photo. */
export interface KeypointMatch {
  reference: Point;
  check: Point;
}

interface Keypoints {
  points: Point[];
  descriptors: Uint8Array;
}

/** Pairs each reference keypoint with its most similar check keypoint, if that is clearly better than the second. */
export function matchKeypoints(referenceContrast: Mat, checkContrast: Mat): KeypointMatch[] {
  return withMatScope((scope) => {
    const referenceKeypoints = detectKeypoints(scope, referenceContrast);
    const checkKeypoints = detectKeypoints(scope, checkContrast);
    if (referenceKeypoints.points.length < 2 || checkKeypoints.points.length < 2) return [];

    const neighborLists = scope.add(new cv.DMatchVectorVector());
    const matcher = scope.add(new cv.BFMatcher(cv.NORM_HAMMING));
    matcher.knnMatch(
      createDescriptorMat(scope, referenceKeypoints),
      createDescriptorMat(scope, checkKeypoints),
      neighborLists,
      2,
    );

    return referenceKeypoints.points.flatMap((reference, index) => {
      const neighbors = scope.add(neighborLists.get(index));
      const [best, second] = [neighbors.get(0), neighbors.get(1)];
      const check = checkKeypoints.points[best.trainIdx];
      if (!check || best.distance >= MAX_DISTANCE_RATIO * second.distance) return [];
      return Math.hypot(check.x - reference.x, check.y - reference.y) < MAX_DISPLACEMENT ? [{ reference, check }] : [];
    });
  });
}

function detectKeypoints(scope: MatScope, contrast: Mat): Keypoints {
  const levels = LEVEL_SCALES.map((scale) => {
    const level = scope.createMat();
    cv.resize(contrast, level, new cv.Size(0, 0), scale, scale);
    return detectLevelKeypoints(scope, level);
  });
  return {
    points: levels.flatMap(({ points }) => points),
    descriptors: Buffer.concat(levels.map(({ descriptors }) => descriptors)),
  };
}

function detectLevelKeypoints(scope: MatScope, level: Mat): Keypoints {
  const corners = scope.createMat();
  cv.goodFeaturesToTrack(level, corners, KEYPOINTS_PER_LEVEL, MIN_CORNER_QUALITY, MIN_KEYPOINT_SPACING);

  const keypoints = scope.add(new cv.KeyPointVector());
  for (let index = 0; index < corners.rows; index++) {
    const [x, y] = corners.floatPtr(index, 0);
    // Both photos are upright, and descriptors with a fixed angle are more distinctive than rotated ones.
    keypoints.push_back({ pt: { x, y }, size: PATCH_SIZE, angle: 0, response: 0, octave: 0, class_id: -1 });
  }
  const descriptors = scope.createMat();
  scope.add(new cv.ORB(KEYPOINTS_PER_LEVEL, 1, 1, BORDER_WIDTH)).compute(level, keypoints, descriptors);

  // compute() removes the keypoints within BORDER_WIDTH of the edge.
  const { width, height } = level.size();
  const points = Array.from({ length: keypoints.size() }, (_, index) => {
    const { x, y }: Point = keypoints.get(index).pt;
    return { x: (x + 0.5) / width, y: (y + 0.5) / height };
  });
  return { points, descriptors: descriptors.data.slice() };
}

function createDescriptorMat(scope: MatScope, { points, descriptors }: Keypoints): Mat {
  return scope.add(cv.matFromArray(points.length, descriptors.length / points.length, cv.CV_8UC1, descriptors));
}
