import { expect, it } from 'vitest';
import { selectDisplacements } from './semi-global-matching.ts';

const PENALTY = 10;

/** One row of cells, each with the costs of the horizontal displacements -1, 0 and 1. */
function selectRowDisplacements(cellCosts) {
  const volume = {
    grid: { width: cellCosts.length, height: 1 },
    radius: { x: 1, y: 0 },
    costs: Int32Array.from(cellCosts.flat()),
  };
  return selectDisplacements(volume, PENALTY).map(({ x }) => x);
}

it('gives an ambiguous cell the displacement of its neighbors', () => {
  const shiftedRight = [100, 100, 0];

  expect(selectRowDisplacements([shiftedRight, [0, 5, 5], shiftedRight])).toEqual([1, 1, 1]);
});

it('lets a cell differ from its neighbors when that saves more than the penalties', () => {
  const stationary = [100, 0, 100];

  expect(selectRowDisplacements([stationary, [0, 100, 100], stationary])).toEqual([0, -1, 0]);
});

it('carries a vertical displacement along a column', () => {
  const volume = { grid: { width: 1, height: 2 }, radius: { x: 0, y: 1 }, costs: Int32Array.of(0, 100, 100, 8, 8, 0) };

  expect(selectDisplacements(volume, PENALTY).map(({ y }) => y)).toEqual([-1, -1]);
});
