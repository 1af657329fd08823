import type { Size, Transform } from '../geometry.ts';
import { cv, type Mat, type MatScope } from '../opencv.ts';
import { aggregateCosts } from './cost-aggregation.ts';
import { computeCostVolume, type CostVolume } from './cost-volume.ts';
import { computeEdgeMap } from './edge-map.ts';

interface FlowLevel {
  /** Working pixels per pixel of this level. */
  scale: number;
  /** Side of a cell that moves as one, in pixels of this level. */
  cellSize: number;
  /** Search radius, in pixels of this level. */
  radius: number;
  stepPenalty: number;
}

const FLOW_LEVELS: FlowLevel[] = [
  { scale: 4, cellSize: 3, radius: 7, stepPenalty: 1 },
  { scale: 2, cellSize: 4, radius: 2, stepPenalty: 1 },
];

/** Returns, for each check pixel, the reference position that shows the same point, as a map for cv.remap. */
export function estimateSamplingMap(
  scope: MatScope,
  referenceLogLuma: Mat,
  checkLogLuma: Mat,
  homography: Transform,
): Mat {
  const inverseHomography = scope.add(cv.matFromArray(3, 3, cv.CV_64FC1, homography));
  cv.invert(inverseHomography, inverseHomography);
  const positions = createPixelGrid(scope, checkLogLuma.size());
  const samplingMap = scope.createMat();
  const warped = scope.createMat();
  cv.perspectiveTransform(positions, samplingMap, inverseHomography);

  for (const level of FLOW_LEVELS) {
    cv.remap(referenceLogLuma, warped, samplingMap, scope.createMat(), cv.INTER_LINEAR, cv.BORDER_REPLICATE);
    cv.add(positions, estimateFlow(scope, warped, checkLogLuma, level), positions);
    cv.perspectiveTransform(positions, samplingMap, inverseHomography);
  }
  return samplingMap;
}

function createPixelGrid(scope: MatScope, { width, height }: Size): Mat {
  const grid = scope.add(new cv.Mat(height, width, cv.CV_32FC2));
  const coordinates = grid.data32F;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index += 2) {
      coordinates[index] = x;
      coordinates[index + 1] = y;
    }
  }
  return grid;
}

/** Returns the displacement, in working pixels, from each check pixel to its match in the reference. */
function estimateFlow(
  scope: MatScope,
  reference: Mat,
  check: Mat,
  { scale, cellSize, radius, stepPenalty }: FlowLevel,
): Mat {
  const size = {
    width: Math.ceil(check.cols / scale / cellSize) * cellSize,
    height: Math.ceil(check.rows / scale / cellSize) * cellSize,
  };
  const volume = computeCostVolume(computeEdgeMap(reference, size), computeEdgeMap(check, size), cellSize, radius);
  const displacements = selectDisplacements(aggregateCosts(volume, stepPenalty)).map((value) => value * scale);

  const flow = scope.add(cv.matFromArray(volume.rowCount, volume.columnCount, cv.CV_32FC2, displacements));
  cv.medianBlur(flow, flow, 3);
  cv.resize(flow, flow, check.size(), 0, 0, cv.INTER_LINEAR);
  return flow;
}

/** Returns each cell's lowest-cost displacement as interleaved dx and dy. */
function selectDisplacements({ columnCount, rowCount, radius, costs }: CostVolume): Float32Array {
  const side = 2 * radius + 1;
  const displacements = new Float32Array(columnCount * rowCount * 2);
  for (let cellIndex = 0; cellIndex < columnCount * rowCount; cellIndex++) {
    const offset = cellIndex * side * side;
    let bestIndex = offset + radius * side + radius;
    for (let index = offset; index < offset + side * side; index++) {
      if ((costs[index] ?? 0) < (costs[bestIndex] ?? 0)) bestIndex = index;
    }
    const dx = ((bestIndex - offset) % side) - radius;
    const dy = Math.floor((bestIndex - offset) / side) - radius;
    displacements[cellIndex * 2] = dx + (Math.abs(dx) < radius ? interpolateMinimum(costs, bestIndex, 1) : 0);
    displacements[cellIndex * 2 + 1] = dy + (Math.abs(dy) < radius ? interpolateMinimum(costs, bestIndex, side) : 0);
  }
  return displacements;
}

/** Returns the sub-pixel offset of the parabola through costs[index] and its two neighbors at stride. */
function interpolateMinimum(costs: Float32Array, index: number, stride: number): number {
  const previous = costs[index - stride] ?? 0;
  const next = costs[index + stride] ?? 0;
  const curvature = previous + next - 2 * (costs[index] ?? 0);
  return curvature > 0 ? (previous - next) / (2 * curvature) : 0;
}
