import { isFeatureless, normalizeContrast } from './alignment/contrast.ts';
import { estimateSamplingMap, measureCorrelation } from './alignment/dense-flow.ts';
import { fitHomography, isUpright } from './alignment/homography.ts';
import { matchKeypoints } from './alignment/keypoints.ts';
import {
  createBoxMask,
  createSamplingMap,
  measureCoverage,
  measureMaskArea,
  warpReference,
  type SamplingMap,
} from './alignment/sampling-map.ts';
import { rotateImage, type RgbImage } from './decode.ts';
import { FULL_FRAME, IDENTITY_TRANSFORM, type Transform } from './geometry.ts';
import { cv, withMatScope, type Mat } from './opencv.ts';

/** Unrelated photos measure up to 0.2; photos of one view about 0.4 after a long step and a change of lighting. */
const MIN_CORRELATION = 0.3;
const MIN_REFERENCE_COVERAGE = 0.6;
/** A wider view of the room can contain the whole reference, at too small a scale to show a defect. */
const MIN_CHECK_OVERLAP = 0.6;

/** The clockwise rotations to try on the check photo, each with the transform that undoes it. */
const ROTATIONS = [
  { degrees: 0, inverseRotation: IDENTITY_TRANSFORM },
  { degrees: 90, inverseRotation: [0, 1, 0, -1, 0, 1, 0, 0, 1] },
  { degrees: 270, inverseRotation: [0, -1, 1, 1, 0, 0, 0, 0, 1] },
  { degrees: 180, inverseRotation: [-1, 0, 1, 0, -1, 1, 0, 0, 1] },
];

interface Alignment {
  /** The homography from reference coordinates to those of the aligned pair. */
  transform: Transform;
  samplingMap: SamplingMap;
}

/** Two images of one size in which the same pixel shows the same point of the room. */
export interface AlignedPair extends Alignment {
  /** The reference, warped onto check. */
  reference: RgbImage;
  /** The check photo, rotated to the orientation of the reference. */
  check: RgbImage;
  /** From coordinates of the aligned pair to those of the check photo as stored. */
  inverseRotation: Transform;
}

/** Returns null if check shows another view, or too little of reference. */
export async function alignPhotos(reference: RgbImage, check: RgbImage): Promise<AlignedPair | null> {
  for (const align of [alignByKeypoints, alignByFraming]) {
    for (const { degrees, inverseRotation } of ROTATIONS) {
      const rotatedCheck = await rotateImage(check, degrees);
      const alignment = withMatScope((scope) =>
        align(normalizeContrast(scope, reference), normalizeContrast(scope, rotatedCheck)),
      );
      if (alignment) {
        return {
          ...alignment,
          reference: warpImage(reference, alignment.samplingMap),
          check: rotatedCheck,
          inverseRotation,
        };
      }
    }
  }
  return null;
}

function alignByKeypoints(referenceContrast: Mat, checkContrast: Mat): Alignment | null {
  const transform = fitHomography(matchKeypoints(referenceContrast, checkContrast));
  return transform && isUpright(transform) ? refineAlignment(referenceContrast, checkContrast, transform) : null;
}

/** For views with few keypoints: assumes that the photo was framed as the camera's overlay showed. */
function alignByFraming(referenceContrast: Mat, checkContrast: Mat): Alignment | null {
  const transform = IDENTITY_TRANSFORM;
  if (isFeatureless(referenceContrast) && isFeatureless(checkContrast)) {
    return { transform, samplingMap: createSamplingMap(checkContrast.size(), transform) };
  }
  return refineAlignment(referenceContrast, checkContrast, transform);
}

/** Adds dense flow to transform, and returns null unless the photos then agree. */
function refineAlignment(referenceContrast: Mat, checkContrast: Mat, transform: Transform): Alignment | null {
  const samplingMap = estimateSamplingMap(referenceContrast, checkContrast, transform);
  const isSameView =
    measureCoverage(samplingMap) >= MIN_REFERENCE_COVERAGE &&
    measureMaskArea(createBoxMask(samplingMap, FULL_FRAME)) >= MIN_CHECK_OVERLAP &&
    measureCorrelation(referenceContrast, checkContrast, samplingMap) >= MIN_CORRELATION;
  return isSameView ? { transform, samplingMap } : null;
}

function warpImage(reference: RgbImage, map: SamplingMap): RgbImage {
  return withMatScope((scope) => {
    const source = scope.add(cv.matFromArray(reference.height, reference.width, cv.CV_8UC3, reference.data));
    return { width: map.width, height: map.height, data: warpReference(scope, source, map).data.slice() };
  });
}
