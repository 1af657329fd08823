import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readComparisonFixture } from '../../tests/support/comparison-fixtures.ts';
import { alignPhotos } from './align.ts';
import { decodePhoto } from './decode.ts';

async function createPhotoWithForeground(left) {
  const foreground = await sharp(readComparisonFixture('desk-reference')).resize(240, 200).toBuffer();
  const photo = sharp(readComparisonFixture('bed-reference')).composite([{ input: foreground, left, top: 280 }]);
  return decodePhoto(await photo.toBuffer());
}

it('follows near furniture that shifts by a tenth of the frame against the room', async () => {
  const { samplingMap } = await alignPhotos(await createPhotoWithForeground(200), await createPhotoWithForeground(264));

  const { width, positions } = samplingMap;
  const foregroundCenter = { x: 192, y: 190 };
  expect(positions[2 * (foregroundCenter.y * width + foregroundCenter.x)]).toBeCloseTo(0.5, 2);
});
