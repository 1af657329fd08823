import { describe, expect, it } from 'vitest';
import { composeTransforms, transformBox } from './geometry.ts';

const SHIFT_RIGHT = [1, 0, 0.5, 0, 1, 0, 0, 0, 1];
const ROTATE_CLOCKWISE = [0, -1, 1, 1, 0, 0, 0, 0, 1];

describe('transformBox', () => {
  it('returns the bounding box of the transformed corners', () => {
    expect(transformBox({ x: 0, y: 0, w: 0.5, h: 0.25 }, ROTATE_CLOCKWISE)).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
  });

  it('applies the perspective division', () => {
    expect(transformBox({ x: 0, y: 0, w: 1, h: 1 }, [1, 0, 0, 0, 1, 0, 1, 0, 1])).toEqual({ x: 0, y: 0, w: 0.5, h: 1 });
  });

  it('clips the box to the frame', () => {
    expect(transformBox({ x: 0.25, y: 0, w: 0.5, h: 0.5 }, SHIFT_RIGHT)).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
  });

  it('returns null for a box outside the frame', () => {
    expect(transformBox({ x: 0.75, y: 0, w: 0.25, h: 0.5 }, SHIFT_RIGHT)).toBeNull();
  });
});

describe('composeTransforms', () => {
  it('applies its first argument first', () => {
    expect(composeTransforms(SHIFT_RIGHT, ROTATE_CLOCKWISE)).toEqual([0, -1, 1, 1, 0, 0.5, 0, 0, 1]);
  });
});
