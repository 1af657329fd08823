import { getBoxStyle, getContainedBox } from './box';

it('converts 0–1 coordinates to percentages', () => {
  expect(getBoxStyle({ x: 0.25, y: 0.5, w: 0.5, h: 0.125 })).toEqual({
    position: 'absolute',
    left: '25%',
    top: '50%',
    width: '50%',
    height: '12.5%',
  });
});

it('fills a frame that has the aspect ratio of the image', () => {
  expect(getContainedBox(3 / 4, 3 / 4)).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

it('centres a wider image vertically', () => {
  expect(getContainedBox(2, 1)).toEqual({ x: 0, y: 0.25, w: 1, h: 0.5 });
});

it('centres a taller image horizontally', () => {
  expect(getContainedBox(0.5, 1)).toEqual({ x: 0.25, y: 0, w: 0.5, h: 1 });
});
