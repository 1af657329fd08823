import { applyDrag } from './apply-drag';

const REGION = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

it('adds a region for a drag outside every region', () => {
  expect(applyDrag([], { start: { x: 0.25, y: 0.25 }, end: { x: 0.75, y: 0.5 } })).toEqual([
    { x: 0.25, y: 0.25, w: 0.5, h: 0.25 },
  ]);
});

it('adds the same region for a drag in the opposite direction', () => {
  expect(applyDrag([], { start: { x: 0.75, y: 0.5 }, end: { x: 0.25, y: 0.25 } })).toEqual([
    { x: 0.25, y: 0.25, w: 0.5, h: 0.25 },
  ]);
});

it('clips a new region to the photo', () => {
  expect(applyDrag([], { start: { x: 0.5, y: 0.5 }, end: { x: 1.5, y: -1 } })).toEqual([
    { x: 0.5, y: 0, w: 0.5, h: 0.5 },
  ]);
});

it('ignores a drag below the minimum size', () => {
  expect(applyDrag([], { start: { x: 0.5, y: 0.5 }, end: { x: 0.51, y: 0.9 } })).toEqual([]);
});

it('moves a region no further than the edge of the photo', () => {
  expect(applyDrag([REGION], { start: { x: 0.5, y: 0.5 }, end: { x: 1, y: 0.375 } })).toEqual([
    { x: 0.5, y: 0.125, w: 0.5, h: 0.5 },
  ]);
});

it('resizes a region from its bottom-right corner', () => {
  expect(applyDrag([REGION], { start: { x: 0.75, y: 0.75 }, end: { x: 0.5, y: 2 } })).toEqual([
    { x: 0.25, y: 0.25, w: 0.25, h: 0.75 },
  ]);
});
