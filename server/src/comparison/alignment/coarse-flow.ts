import type { RgbImage } from '../decode.ts';
import { composeTransforms, FULL_FRAME, type Point, type Size, type Transform } from '../geometry.ts';
import { cv, withMatScope, type Mat, type MatScope } from '../opencv.ts';
import { convertToLogIntensity, NEUTRAL_CONTRAST, normalizeContrast } from './contrast.ts';
import { createBoxMask, createSamplingMap, warpReference } from './sampling-map.ts';
import { getWindowSize, selectDisplacements, type CostVolume } from './semi-global-matching.ts';

/** Photos are matched at this fraction of their size. The sizes below are in those reduced pixels. */
const REDUCTION_FACTOR = 4;
const CELL_SIZE = 2;
/** People step sideways more than they raise or lower the phone. */
const SEARCH_RADIUS: Point = { x: 9, y: 5 };
const DETAIL_WINDOW_SIZE = 5;
const COLOR_WINDOW_SIZE = 31;
/** Maps log RGB to weighted brightness, red minus green and blue minus green. */
const COLOR_MATRIX = [40, 40, 40, 320, -320, 0, 0, -320, 320];
const CHANNEL_COUNT = 4;
/** The cost of a pixel that leaves the reference. At a lower value, a defect near the edge is pushed out of view. */
const OUTSIDE_COST = 120;
const SMOOTHNESS_PENALTY = 190;

/** The warped reference, with a margin of SEARCH_RADIUS around the check frame. */
interface SearchArea {
  features: Uint8Array;
  mask: Uint8Array;
  width: number;
}

/**
 * Returns the displacement, in pixels, that remains after transform for each cell of the check photo. It searches
 * exhaustively, because furniture near the camera shifts further than gradient-based flow can follow.
 */
export function estimateCoarseFlow(scope: MatScope, reference: RgbImage, check: RgbImage, transform: Transform): Mat {
  const volume = withMatScope((featureScope) => {
    const checkFeatures = extractFeatures(featureScope, check);
    const searchArea = createSearchArea(extractFeatures(featureScope, reference), checkFeatures.size(), transform);
    return createCostVolume(checkFeatures.data, checkFeatures.size(), searchArea);
  });
  const displacements = selectDisplacements(volume, SMOOTHNESS_PENALTY);
  const flow = displacements.flatMap(({ x, y }) => [x * REDUCTION_FACTOR, y * REDUCTION_FACTOR]);
  return scope.add(cv.matFromArray(volume.grid.height, volume.grid.width, cv.CV_32FC2, flow));
}

/** Returns 8-bit local detail, and three channels of color relative to the surroundings, for plain surfaces. */
function extractFeatures(scope: MatScope, { width, height, data }: RgbImage): Mat {
  const reduced = scope.add(cv.matFromArray(height, width, cv.CV_8UC3, data));
  cv.resize(reduced, reduced, new cv.Size(width / REDUCTION_FACTOR, height / REDUCTION_FACTOR), 0, 0, cv.INTER_AREA);

  const color = convertToLogIntensity(scope, reduced);
  const surroundings = scope.createMat();
  cv.blur(color, surroundings, new cv.Size(COLOR_WINDOW_SIZE, COLOR_WINDOW_SIZE));
  cv.subtract(color, surroundings, color);
  cv.transform(color, color, scope.add(cv.matFromArray(3, 3, cv.CV_32FC1, COLOR_MATRIX)));
  color.convertTo(color, cv.CV_8U, 1, NEUTRAL_CONTRAST);

  const channels = scope.add(new cv.MatVector());
  channels.push_back(normalizeContrast(scope, { ...reduced.size(), data: reduced.data.slice() }, DETAIL_WINDOW_SIZE));
  channels.push_back(color);
  const features = scope.createMat();
  cv.merge(channels, features);
  return features;
}

function createSearchArea(referenceFeatures: Mat, checkSize: Size, transform: Transform): SearchArea {
  const width = checkSize.width + 2 * SEARCH_RADIUS.x;
  const height = checkSize.height + 2 * SEARCH_RADIUS.y;
  const addMargin = [
    [checkSize.width / width, 0, SEARCH_RADIUS.x / width],
    [0, checkSize.height / height, SEARCH_RADIUS.y / height],
    [0, 0, 1],
  ].flat();
  const map = createSamplingMap({ width, height }, composeTransforms(transform, addMargin));
  const features = withMatScope((scope) => warpReference(scope, referenceFeatures, map).data.slice());
  return { features, mask: createBoxMask(map, FULL_FRAME), width };
}

function createCostVolume(checkFeatures: Uint8Array, { width, height }: Size, searchArea: SearchArea): CostVolume {
  const grid = { width: width / CELL_SIZE, height: height / CELL_SIZE };
  const window = getWindowSize(SEARCH_RADIUS);
  const count = window.width * window.height;
  // Starting at the distance makes the homography win where nothing else decides.
  const distances = Int32Array.from({ length: count }, (_, index) =>
    Math.hypot((index % window.width) - SEARCH_RADIUS.x, Math.floor(index / window.width) - SEARCH_RADIUS.y),
  );
  const costs = new Int32Array(grid.width * grid.height * count);
  for (let offset = 0; offset < costs.length; offset += count) costs.set(distances, offset);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const cell = Math.floor(y / CELL_SIZE) * grid.width + Math.floor(x / CELL_SIZE);
      const pixel = checkFeatures.subarray((y * width + x) * CHANNEL_COUNT);
      addPixelCosts(costs.subarray(cell * count), pixel, { x, y }, searchArea);
    }
  }
  return { grid, radius: SEARCH_RADIUS, costs };
}

/** Adds the L1 distance between pixel and each reference pixel of its search window, whose top left is origin. */
function addPixelCosts(costs: Int32Array, pixel: Uint8Array, origin: Point, searchArea: SearchArea): void {
  const { features, mask, width } = searchArea;
  const window = getWindowSize(SEARCH_RADIUS);
  const [detail = 0, brightness = 0, redness = 0, blueness = 0] = pixel;
  for (let y = origin.y, index = 0; y < origin.y + window.height; y++) {
    for (let x = origin.x; x < origin.x + window.width; x++, index++) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      const distance =
        Math.abs(detail - (features[offset] ?? 0)) +
        Math.abs(brightness - (features[offset + 1] ?? 0)) +
        Math.abs(redness - (features[offset + 2] ?? 0)) +
        Math.abs(blueness - (features[offset + 3] ?? 0));
      costs[index] = (costs[index] ?? 0) + (mask[y * width + x] ? distance : OUTSIDE_COST);
    }
  }
}
