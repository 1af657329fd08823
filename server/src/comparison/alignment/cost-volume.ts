import { isEdge, type EdgeMap } from './edge-map.ts';

/** For each cell of a grid over the check photo, the cost of each displacement within radius. */
export interface CostVolume {
  columnCount: number;
  rowCount: number;
  radius: number;
  /** Indexed by [row][column][dy + radius][dx + radius]. */
  costs: Float32Array;
}

/**
 * The cost is the negated correlation of edges. Matching edges are rewarded and unmatched ones cost nothing, so the
 * flow gains nothing by hiding an object or a shadow that only one photo shows.
 */
export function computeCostVolume(reference: EdgeMap, check: EdgeMap, cellSize: number, radius: number): CostVolume {
  const { width, height } = check;
  const { gradientX: referenceX, gradientY: referenceY } = reference;
  const columnCount = width / cellSize;
  const rowCount = height / cellSize;
  const side = 2 * radius + 1;
  const costs = new Float32Array(columnCount * rowCount * side * side);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const checkX = check.gradientX[y * width + x] ?? 0;
      const checkY = check.gradientY[y * width + x] ?? 0;
      if (!isEdge(checkX, checkY)) continue;

      const cellIndex = Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize);
      const minDx = Math.max(0, x - radius) - x;
      const maxDx = Math.min(radius, width - 1 - x);
      const maxDy = Math.min(radius, height - 1 - y);
      for (let dy = Math.max(0, y - radius) - y; dy <= maxDy; dy++) {
        const costIndex = (cellIndex * side + dy + radius) * side + radius;
        const pixelIndex = (y + dy) * width + x;
        for (let dx = minDx; dx <= maxDx; dx++) {
          const correlation = checkX * (referenceX[pixelIndex + dx] ?? 0) + checkY * (referenceY[pixelIndex + dx] ?? 0);
          costs[costIndex + dx] = (costs[costIndex + dx] ?? 0) - correlation;
        }
      }
    }
  }
  return { columnCount, rowCount, radius, costs };
}
