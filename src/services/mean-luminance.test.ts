import { getMeanLuminance } from './mean-luminance';

it.each([
  ['red', [255, 0, 0, 255], 0.299],
  ['green', [0, 255, 0, 255], 0.587],
  ['blue', [0, 0, 255, 255], 0.114],
  ['black and white', [0, 0, 0, 255, 255, 255, 255, 255], 0.5],
])('returns the Rec. 601 luma of %s', (_colors, pixels, expectedLuminance) => {
  expect(getMeanLuminance(Uint8Array.from(pixels))).toBeCloseTo(expectedLuminance, 6);
});
