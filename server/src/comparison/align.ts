import { isFeatureless, normalizeContrast, type PreparedPhoto } from './alignment/contrast.ts';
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
import { cv, withMatScope } from './opencv.ts';

/** Unrelated photos measure up to 0.3; photos of one view about 0.5 after a long step and a change of lighting. */
const MIN_CORRELATION = 0.35;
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
        align(
          { image: reference, contrast: normalizeContrast(scope, reference) },
          { image: rotatedCheck, contrast: normalizeContrast(scope, rotatedCheck) },
        ),
      );
      if (alignment) {
        // Trying further would let the flow stretch a close-up over the reference.
        if (!hasEnoughOverlap(alignment.samplingMap)) return null;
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

function alignByKeypoints(reference: PreparedPhoto, check: PreparedPhoto): Alignment | null {
  const transform = fitHomography(matchKeypoints(reference.contrast, check.contrast));
  return transform && isUpright(transform) ? refineAlignment(reference, check, transform) : null;
}

/** For views with few keypoints: assumes that the photo was framed as the camera's overlay showed. */
function alignByFraming(reference: PreparedPhoto, check: PreparedPhoto): Alignment | null {
  const transform = IDENTITY_TRANSFORM;
  if (isFeatureless(reference.contrast) && isFeatureless(check.contrast)) {
    return { transform, samplingMap: createSamplingMap(check.contrast.size(), transform) };
  }
  return refineAlignment(reference, check, transform);
}

/** Adds dense flow to transform, and returns null unless the photos then agree. */
function refineAlignment(reference: PreparedPhoto, check: PreparedPhoto, transform: Transform): Alignment | null {
  const samplingMap = estimateSamplingMap(reference, check, transform);
  const correlation = measureCorrelation(reference.contrast, check.contrast, samplingMap);
  return correlation >= MIN_CORRELATION ? { transform, samplingMap } : null;
}

function hasEnoughOverlap(map: SamplingMap): boolean {
  return (
    measureCoverage(map) >= MIN_REFERENCE_COVERAGE &&
    measureMaskArea(createBoxMask(map, FULL_FRAME)) >= MIN_CHECK_OVERLAP
  );
}

function warpImage(reference: RgbImage, map: SamplingMap): RgbImage {
  return withMatScope((scope) => {
    const source = scope.add(cv.matFromArray(reference.height, reference.width, cv.CV_8UC3, reference.data));
    return { width: map.width, height: map.height, data: warpReference(scope, source, map).data.slice() };
  });
}
