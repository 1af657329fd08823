import { describe, expect, it } from 'vitest';
import { extractRegions } from './extract-regions.ts';

const SIZE = 100;
const ALL_COMPARED = new Uint8Array(SIZE * SIZE).fill(1);

/** Paints rectangles, given as [left, top, width, height, probability] in pixels, in order. */
function createChangeMap(...rectangles) {
  const probabilities = new Float32Array(SIZE * SIZE);
  for (const [left, top, width, height, probability] of rectangles) {
    for (let y = top; y < top + height; y++) probabilities.fill(probability, y * SIZE + left, y * SIZE + left + width);
  }
  return { width: SIZE, height: SIZE, probabilities };
}

describe('extractRegions', () => {
  it('merges nearby parts into one box', () => {
    const changeMap = createChangeMap([20, 20, 10, 10, 1], [35, 20, 10, 10, 1]);

    expect(extractRegions(changeMap, ALL_COMPARED)).toMatchObject([{ box: { x: 0.2, y: 0.2, w: 0.25, h: 0.1 } }]);
  });

  it('keeps distant changes separate', () => {
    const changeMap = createChangeMap([10, 20, 10, 10, 1], [70, 20, 10, 10, 1]);

    expect(extractRegions(changeMap, ALL_COMPARED)).toHaveLength(2);
  });

  it('counts the inside of an outline as changed area', () => {
    const changeMap = createChangeMap([20, 20, 50, 50, 1], [25, 25, 40, 40, 0]);

    expect(extractRegions(changeMap, ALL_COMPARED)).toMatchObject([{ area: 0.25 }]);
  });

  it('finds a change in the corner of the frame', () => {
    const changeMap = createChangeMap([0, 90, 10, 10, 1]);

    expect(extractRegions(changeMap, ALL_COMPARED)).toMatchObject([{ box: { x: 0, y: 0.9, w: 0.1, h: 0.1 } }]);
  });
});
