import type { CostVolume } from './cost-volume.ts';

/**
 * Semi-global smoothing: adds to each cell's costs the lowest cost that the other cells can reach, when neighbors
 * pay stepPenalty per pixel of difference in displacement. A cell without edges then follows its surroundings.
 */
export function aggregateCosts(volume: CostVolume, stepPenalty: number): CostVolume {
  const { columnCount, rowCount } = volume;
  const rows = createRange(rowCount).map((row) => createRange(columnCount).map((column) => row * columnCount + column));
  const columns = createRange(columnCount).map((column) =>
    createRange(rowCount).map((row) => row * columnCount + column),
  );
  return aggregateAlongLines(aggregateAlongLines(volume, rows, stepPenalty), columns, stepPenalty);
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Runs dynamic programming in both directions of each line, which is a list of cell indices. */
function aggregateAlongLines(volume: CostVolume, lines: number[][], stepPenalty: number): CostVolume {
  const side = 2 * volume.radius + 1;
  const { costs } = volume;
  const totals = costs.slice();
  const pathCosts = new Float32Array(side * side);

  for (const path of lines.flatMap((line) => [line, line.toReversed()])) {
    pathCosts.fill(0);
    for (const cellIndex of path) {
      const offset = cellIndex * pathCosts.length;
      for (let index = 0; index < pathCosts.length; index++) {
        const pathCost = pathCosts[index] ?? 0;
        totals[offset + index] = (totals[offset + index] ?? 0) + pathCost;
        pathCosts[index] = pathCost + (costs[offset + index] ?? 0);
      }
      applyDistanceTransform(pathCosts, side, stepPenalty);
    }
  }
  return { ...volume, costs: totals };
}

/** Lowers each entry of a side x side grid to the minimum of any entry plus stepPenalty times their L1 distance. */
function applyDistanceTransform(grid: Float32Array, side: number, stepPenalty: number): void {
  for (let row = 0; row < side; row++) {
    propagateMinimum(grid, row * side, 1, side, stepPenalty);
    propagateMinimum(grid, row * side + side - 1, -1, side, stepPenalty);
  }
  for (let column = 0; column < side; column++) {
    propagateMinimum(grid, column, side, side, stepPenalty);
    propagateMinimum(grid, column + (side - 1) * side, -side, side, stepPenalty);
  }
}

function propagateMinimum(grid: Float32Array, start: number, stride: number, count: number, stepPenalty: number): void {
  let minimum = grid[start] ?? 0;
  for (let step = 1, index = start + stride; step < count; step++, index += stride) {
    const cost = grid[index] ?? 0;
    minimum += stepPenalty;
    if (cost < minimum) minimum = cost;
    else grid[index] = minimum;
  }
}
