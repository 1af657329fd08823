import { FULL_FRAME, type Transform } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';
import { estimateCoarseFlow } from './coarse-flow.ts';
import { NEUTRAL_CONTRAST, type PreparedPhoto } from './contrast.ts';
import { createBoxMask, createSamplingMap, warpReference, type SamplingMap } from './sampling-map.ts';

const REDUCTION_FACTOR = 2;
/** The coarse flow replaces an image pyramid, so the scale has no effect. */
const FLOW_PYRAMID_SCALE = 0.5;
const FLOW_LEVEL_COUNT = 0;
/** In reduced pixels. Wider than a small object, so that the flow cannot shrink one that only the reference shows. */
const FLOW_WINDOW_SIZE = 15;
const ITERATION_COUNT = 2;
const POLYNOMIAL_SIZE = 5;
const POLYNOMIAL_SIGMA = 1.1;

/** Adds optical flow to the homography, because near and far objects shift differently when the camera moves. */
export function estimateSamplingMap(reference: PreparedPhoto, check: PreparedPhoto, transform: Transform): SamplingMap {
  return withMatScope((scope) => {
    const size = check.contrast.size();
    const reduced = reduceToOverlap(scope, reference.contrast, check.contrast, createSamplingMap(size, transform));

    const flow = estimateCoarseFlow(scope, reference.image, check.image, transform);
    flow.convertTo(flow, cv.CV_32F, 1 / REDUCTION_FACTOR);
    cv.resize(flow, flow, reduced.check.size());
    cv.calcOpticalFlowFarneback(
      reduced.check,
      reduced.reference,
      flow,
      FLOW_PYRAMID_SCALE,
      FLOW_LEVEL_COUNT,
      FLOW_WINDOW_SIZE,
      ITERATION_COUNT,
      POLYNOMIAL_SIZE,
      POLYNOMIAL_SIGMA,
      cv.OPTFLOW_USE_INITIAL_FLOW,
    );
    flow.convertTo(flow, cv.CV_32F, REDUCTION_FACTOR);
    cv.resize(flow, flow, size);
    return createSamplingMap(size, transform, flow.data32F);
  });
}

/** Returns the correlation of the two photos' detail under map: 1 if identical, near 0 if unrelated. */
export function measureCorrelation(referenceContrast: Mat, checkContrast: Mat, map: SamplingMap): number {
  return withMatScope((scope) => {
    const { reference, check } = reduceToOverlap(scope, referenceContrast, checkContrast, map);
    for (const image of [reference, check]) image.convertTo(image, cv.CV_32F, 1, -NEUTRAL_CONTRAST);
    // The type declarations give dot() the wrong return type.
    return Number(reference.dot(check)) / (cv.norm(reference) * cv.norm(check) + Number.EPSILON);
  });
}

/** Returns both contrast images in the check frame at reduced size, neutral wherever only one photo reaches. */
function reduceToOverlap(
  scope: MatScope,
  referenceContrast: Mat,
  checkContrast: Mat,
  map: SamplingMap,
): { reference: Mat; check: Mat } {
  const overlapMask = scope.add(cv.matFromArray(map.height, map.width, cv.CV_8UC1, createBoxMask(map, FULL_FRAME)));

  function reduceImage(contrast: Mat): Mat {
    const reduced = scope.add(new cv.Mat(map.height, map.width, cv.CV_8UC1, new cv.Scalar(NEUTRAL_CONTRAST)));
    contrast.copyTo(reduced, overlapMask);
    cv.resize(
      reduced,
      reduced,
      new cv.Size(map.width / REDUCTION_FACTOR, map.height / REDUCTION_FACTOR),
      0,
      0,
      cv.INTER_AREA,
    );
    return reduced;
  }

  return { reference: reduceImage(warpReference(scope, referenceContrast, map)), check: reduceImage(checkContrast) };
}
