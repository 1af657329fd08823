import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getIou } from '../../benchmarks/comparison/accuracy.ts';
import { readComparisonFixture } from '../../tests/support/comparison-fixtures.ts';
import { encodeWithOrientation } from '../../tests/support/photo-orientation.ts';
import { normalizePhoto } from '../modules/media/normalize-photo.ts';
import { transformBox } from './geometry.ts';
import { compareImages } from './index.ts';
import { isFlagged } from './verdict.ts';

const bedReference = readComparisonFixture('bed-reference');
const missingTowel = readComparisonFixture('missing-towel');

const VIEW_MISMATCH = {
  score: 0,
  findings: [{ x: 0, y: 0, w: 1, h: 1, severity: 'major', label: 'view_mismatch' }],
  transform: null,
};

function comparePhotos(reference, check, ignoreRegions = []) {
  return compareImages({ reference, check, ignoreRegions });
}

function expectOneMajorFinding({ findings }, defectBox) {
  expect(findings).toMatchObject([{ severity: 'major', label: 'region_changed' }]);
  expect(getIou(findings[0], defectBox)).toBeGreaterThan(0.4);
}

function createWall() {
  const noise = { type: 'gaussian', mean: 170, sigma: 4 };
  return sharp({ create: { width: 640, height: 480, channels: 3, background: 'white', noise } }).jpeg();
}

describe('a room with a defect', () => {
  it('boxes an unmade bed', async () => {
    const result = await comparePhotos(bedReference, readComparisonFixture('unmade-bed'));

    expectOneMajorFinding(result, { x: 0.23, y: 0.46, w: 0.69, h: 0.54 });
  });

  it('scores an unmade bed below 0.90', async () => {
    const { score } = await comparePhotos(bedReference, readComparisonFixture('unmade-bed'));

    expect(score).toBeLessThan(0.9);
  });

  it('boxes a small added object', async () => {
    const result = await comparePhotos(
      readComparisonFixture('desk-reference'),
      readComparisonFixture('small-added-object'),
    );

    expectOneMajorFinding(result, { x: 0.36, y: 0.47, w: 0.09, h: 0.04 });
  });

  it('boxes the position of a missing towel', async () => {
    const result = await comparePhotos(bedReference, missingTowel);

    expectOneMajorFinding(result, { x: 0.57, y: 0.61, w: 0.17, h: 0.11 });
  });
});

describe('a clean room', () => {
  it('passes a remade bed', async () => {
    expect(isFlagged(await comparePhotos(bedReference, readComparisonFixture('remade-bed')))).toBe(false);
  });

  it('passes in evening light', async () => {
    expect(isFlagged(await comparePhotos(bedReference, readComparisonFixture('evening-light')))).toBe(false);
  });

  it('passes in a photo of another aspect ratio', async () => {
    const widePhoto = await sharp(readComparisonFixture('remade-bed')).resize(640, 360).toBuffer();

    expect(isFlagged(await comparePhotos(bedReference, widePhoto))).toBe(false);
  });
});

describe('a photo of another view', () => {
  it('reports the wrong room as view_mismatch', async () => {
    expect(await comparePhotos(bedReference, readComparisonFixture('wrong-room'))).toEqual(VIEW_MISMATCH);
  });

  it('reports a photo of half the reference as view_mismatch', async () => {
    const closeUp = await sharp(bedReference).extract({ left: 96, top: 40, width: 448, height: 336 }).toBuffer();

    expect(await comparePhotos(bedReference, closeUp)).toEqual(VIEW_MISMATCH);
  });

  it('reports a photo that is only half filled by the reference as view_mismatch', async () => {
    const closeUp = await sharp(bedReference).extract({ left: 88, top: 40, width: 464, height: 348 }).toBuffer();

    expect(await comparePhotos(closeUp, bedReference)).toEqual(VIEW_MISMATCH);
  });

  it('reports a photo 1 px high as view_mismatch', async () => {
    const strip = await sharp(bedReference).resize(2048, 1).toBuffer();

    expect(await comparePhotos(bedReference, strip)).toEqual(VIEW_MISMATCH);
  });
});

describe('ignore regions', () => {
  it('passes a change inside an ignore region', async () => {
    const result = await comparePhotos(bedReference, missingTowel, [{ x: 0.5, y: 0.52, w: 0.26, h: 0.22 }]);

    expect(result).toMatchObject({ score: 1, findings: [] });
  });

  it('flags a change outside the ignore regions', async () => {
    const result = await comparePhotos(bedReference, missingTowel, [{ x: 0, y: 0, w: 0.4, h: 1 }]);

    expect(isFlagged(result)).toBe(true);
  });

  it('reads an ignore region in reference coordinates when the check photo is rotated', async () => {
    const rotated = await sharp(missingTowel).rotate(180).toBuffer();

    const result = await comparePhotos(bedReference, rotated, [{ x: 0.5, y: 0.52, w: 0.26, h: 0.22 }]);

    expect(result.findings).toEqual([]);
  });

  it('scores 1 when an ignore region covers the whole photo', async () => {
    const result = await comparePhotos(bedReference, missingTowel, [{ x: 0, y: 0, w: 1, h: 1 }]);

    expect(result.score).toBe(1);
  });
});

describe('a rotated photo', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('boxes the same defect with EXIF orientation %i', async (orientation) => {
    const check = await normalizePhoto(await encodeWithOrientation(missingTowel, orientation));

    expectOneMajorFinding(await comparePhotos(bedReference, check.bytes), { x: 0.57, y: 0.61, w: 0.17, h: 0.11 });
  });

  it.each([
    [90, { x: 0.28, y: 0.57, w: 0.11, h: 0.17 }],
    [180, { x: 0.26, y: 0.28, w: 0.17, h: 0.11 }],
    [270, { x: 0.61, y: 0.26, w: 0.11, h: 0.17 }],
  ])('boxes the same defect in a photo rotated by %i degrees without a tag', async (degrees, defectBox) => {
    const rotated = await sharp(missingTowel).rotate(degrees).toBuffer();

    expectOneMajorFinding(await comparePhotos(bedReference, rotated), defectBox);
  });

  it('returns a transform that includes the crop and the rotation', async () => {
    const cropped = await sharp(bedReference).extract({ left: 128, top: 0, width: 512, height: 480 }).toBuffer();

    const { transform } = await comparePhotos(bedReference, await sharp(cropped).rotate(90).toBuffer());

    const checkBox = transformBox({ x: 0.4, y: 0.1, w: 0.4, h: 0.3 }, transform);
    expect(getIou(checkBox, { x: 0.6, y: 0.25, w: 0.3, h: 0.5 })).toBeGreaterThan(0.95);
  });
});

describe('a featureless wall', () => {
  it('passes against a reference of the wall', async () => {
    const result = await comparePhotos(await createWall().toBuffer(), await createWall().toBuffer());

    expect(result).toMatchObject({ score: 1, findings: [] });
  });

  it('boxes a stain on the wall', async () => {
    const stain = Buffer.from(
      '<svg width="96" height="72"><ellipse cx="48" cy="36" rx="48" ry="36" fill="#6b2a1f"/></svg>',
    );
    const stainedWall = await createWall()
      .composite([{ input: stain, left: 128, top: 240 }])
      .toBuffer();

    const result = await comparePhotos(await createWall().toBuffer(), stainedWall);

    expectOneMajorFinding(result, { x: 0.2, y: 0.5, w: 0.15, h: 0.15 });
  });

  it('is a view_mismatch against a reference of a furnished room', async () => {
    expect(await comparePhotos(bedReference, await createWall().toBuffer())).toEqual(VIEW_MISMATCH);
  });
});
