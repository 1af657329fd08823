import fc from 'fast-check';

import { getAlignmentLayers } from './alignment-layers';

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 300, height: 225 };

/** Applies one view's `transform` as CSS defines it, and flattens the result into the parent's plane. */
function applyLayer([x, y], layer) {
  let [z, w] = [0, 1];
  for (const step of [...layer].reverse()) {
    const angle = parseFloat(step.rotate ?? step.rotateX);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    if (step.rotate) [x, y] = [x * cos - y * sin, x * sin + y * cos];
    if (step.rotateX) [y, z] = [y * cos - z * sin, y * sin + z * cos];
    if (step.perspective) w -= z / step.perspective;
    x = x * (step.scaleX ?? 1) + (step.translateX ?? 0);
    y = y * (step.scaleY ?? 1) + (step.translateY ?? 0);
  }
  return [x / w, y / w];
}

/** Maps 0–1 reference coordinates through the layers to 0–1 frame coordinates. */
function mapPoint(homography, reference, [u, v]) {
  const centeredPoint = [(u - 0.5) * reference.width, (v - 0.5) * reference.height];
  const [x, y] = getAlignmentLayers(homography, reference, PORTRAIT).reduceRight(applyLayer, centeredPoint);
  return [x / PORTRAIT.width + 0.5, y / PORTRAIT.height + 0.5];
}

function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

it('leaves a point in place under the identity', () => {
  expect(mapPoint([1, 0, 0, 0, 1, 0, 0, 0, 1], PORTRAIT, [0.2, 0.9])).toEqual([
    expect.closeTo(0.2, 4),
    expect.closeTo(0.9, 4),
  ]);
});

it('maps the top-left corner of a landscape reference to the top right under a quarter turn', () => {
  expect(mapPoint([0, -1, 1, 1, 0, 0, 0, 0, 1], LANDSCAPE, [0, 0])).toEqual([
    expect.closeTo(1, 4),
    expect.closeTo(0, 4),
  ]);
});

it('maps every point as the homography does, with shear and perspective', () => {
  const [diagonal, other, unit] = [
    createDecimalArbitrary(0.7, 1.4),
    createDecimalArbitrary(-0.3, 0.3),
    createDecimalArbitrary(0, 1),
  ];
  const homographies = fc.tuple(diagonal, other, other, other, diagonal, other, other, other, diagonal);

  fc.assert(
    fc.property(homographies, fc.constantFrom(PORTRAIT, LANDSCAPE), unit, unit, (h, reference, u, v) => {
      const w = h[6] * u + h[7] * v + h[8];

      expect(mapPoint(h, reference, [u, v])).toEqual([
        expect.closeTo((h[0] * u + h[1] * v + h[2]) / w, 3),
        expect.closeTo((h[3] * u + h[4] * v + h[5]) / w, 3),
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
