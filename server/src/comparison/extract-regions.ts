import type { ChangeMap } from './detect-change.ts';
import { cv, withMatScope, type Mat, type MatScope } from './opencv.ts';
import type { Box } from './types.ts';

/** A pixel belongs to a region from this probability. */
const REGION_PROBABILITY = 0.4;
/** A pixel counts towards confidentArea from this probability. */
const CONFIDENT_PROBABILITY = 0.85;
/** Parts with a gap of fewer pixels than this are one region. */
const MERGE_DISTANCE = 11;

/** One connected change. Areas are fractions of the frame. */
export interface Region {
  box: Box;
  /** The area inside the region's outline, holes included. */
  area: number;
  confidentArea: number;
}

/** @param comparedMask 1 for each pixel that may belong to a region, 0 for the others. */
export function extractRegions({ width, height, probabilities }: ChangeMap, comparedMask: Uint8Array): Region[] {
  return withMatScope((scope) => {
    const compared = scope.add(cv.matFromArray(height, width, cv.CV_8UC1, comparedMask));
    const change = scope.add(cv.matFromArray(height, width, cv.CV_32FC1, probabilities));
    const changed = intersectMasks(scope, thresholdChange(scope, change, REGION_PROBABILITY), compared);
    const confident = intersectMasks(scope, thresholdChange(scope, change, CONFIDENT_PROBABILITY), compared);

    const kernel = scope.add(cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(MERGE_DISTANCE, MERGE_DISTANCE)));
    cv.morphologyEx(changed, changed, cv.MORPH_CLOSE, kernel);
    const outlines = scope.add(new cv.MatVector());
    cv.findContours(changed, outlines, scope.createMat(), cv.RETR_EXTERNAL, cv.CHAIN_APPROX_SIMPLE);

    return Array.from({ length: outlines.size() }, (_, index) => {
      const filled = scope.add(new cv.Mat(height, width, cv.CV_8UC1, new cv.Scalar(0)));
      cv.drawContours(filled, outlines, index, new cv.Scalar(1), cv.FILLED);
      const bounds = cv.boundingRect(filled);
      return {
        box: { x: bounds.x / width, y: bounds.y / height, w: bounds.width / width, h: bounds.height / height },
        area: cv.countNonZero(intersectMasks(scope, filled, compared)) / comparedMask.length,
        confidentArea: cv.countNonZero(intersectMasks(scope, filled, confident)) / comparedMask.length,
      };
    });
  });
}

function thresholdChange(scope: MatScope, change: Mat, minProbability: number): Mat {
  const mask = scope.createMat();
  cv.threshold(change, mask, minProbability, 1, cv.THRESH_BINARY);
  mask.convertTo(mask, cv.CV_8U);
  return mask;
}

function intersectMasks(scope: MatScope, first: Mat, second: Mat): Mat {
  const intersection = scope.createMat();
  cv.bitwise_and(first, second, intersection);
  return intersection;
}
