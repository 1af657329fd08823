import type { Point, Size } from '../geometry.ts';

/** The cost of each displacement for each cell of a grid. */
export interface CostVolume {
  grid: Size;
  /** Displacements run from -radius to radius. */
  radius: Point;
  /** Indexed by cell, then by displacement, both in row-major order. */
  costs: Int32Array;
}

/** The cells of one row or column of the grid, as indices. */
type Scanline = number[];

/** Scales the sums along rows to about one cell's cost, so that the penalty still smooths the columns. */
const ROW_COST_DIVISOR = 4;

/**
 * Returns the displacement of each cell, trading its own cost against agreement with its neighbors
 * (after Hirschmüller, 2008).
 *
 * @param penalty The cost of a difference of 1 between neighbors along either axis. They never differ by more.
 */
export function selectDisplacements(volume: CostVolume, penalty: number): Point[] {
  const { grid, radius } = volume;
  const rows = createRange(grid.height).map((y) => createRange(grid.width).map((x) => y * grid.width + x));
  const columns = createRange(grid.width).map((x) => createRange(grid.height).map((y) => y * grid.width + x));

  const rowCosts = aggregateCosts(volume, rows, penalty);
  for (let index = 0; index < rowCosts.length; index++) rowCosts[index] = (rowCosts[index] ?? 0) / ROW_COST_DIVISOR;
  const totals = aggregateCosts({ ...volume, costs: rowCosts }, columns, penalty);

  const window = getWindowSize(radius);
  const count = window.width * window.height;
  return rows.flat().map((cell) => {
    const best = findMinimumIndex(totals.subarray(cell * count, (cell + 1) * count));
    return { x: (best % window.width) - radius.x, y: Math.floor(best / window.width) - radius.y };
  });
}

export function getWindowSize(radius: Point): Size {
  return { width: 2 * radius.x + 1, height: 2 * radius.y + 1 };
}

/** Adds to each cost those of the cheapest paths that reach it from both ends of its scanline. */
function aggregateCosts({ radius, costs }: CostVolume, scanlines: Scanline[], penalty: number): Int32Array {
  const window = getWindowSize(radius);
  const count = window.width * window.height;
  const totals = costs.slice();
  const pathCosts = new Int32Array(count);

  for (const scanline of [...scanlines, ...scanlines.map((cells) => cells.toReversed())]) {
    pathCosts.fill(0);
    for (const cell of scanline) {
      for (let index = 0, offset = cell * count; index < count; index++, offset++) {
        const pathCost = pathCosts[index] ?? 0;
        totals[offset] = (totals[offset] ?? 0) + pathCost;
        pathCosts[index] = pathCost + (costs[offset] ?? 0);
      }
      for (let y = 0; y < window.height; y++) relaxCosts(pathCosts, y * window.width, 1, window.width, penalty);
      for (let x = 0; x < window.width; x++) relaxCosts(pathCosts, x, window.width, window.height, penalty);
    }
  }
  return totals;
}

/** Along one line of the displacement window, lowers each cost to that of an adjacent displacement plus penalty. */
function relaxCosts(costs: Int32Array, start: number, stride: number, length: number, penalty: number): void {
  const end = start + (length - 1) * stride;
  let previous = costs[start] ?? 0;
  for (let index = start; index <= end; index += stride) {
    const current = costs[index] ?? 0;
    const next = index < end ? (costs[index + stride] ?? 0) : current;
    costs[index] = getMinimum(current, getMinimum(previous, next) + penalty);
    previous = current;
  }
}

/** For 32-bit integers. It has no branch, and is faster here than Math.min. */
function getMinimum(first: number, second: number): number {
  const difference = first - second;
  return second + (difference & (difference >> 31));
}

function findMinimumIndex(values: Int32Array): number {
  let minimumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) < (values[minimumIndex] ?? 0)) minimumIndex = index;
  }
  return minimumIndex;
}

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
