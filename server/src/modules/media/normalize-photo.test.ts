import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { encodeWithOrientation } from '../../../tests/support/photo-orientation.ts';
import { normalizePhoto } from './normalize-photo.ts';

function createImage(background, width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A white 64x48 PNG with a black top left quarter. */
function createMarkedImage() {
  const mark = { create: { width: 32, height: 24, channels: 3, background: 'black' } };
  return createImage('white')
    .composite([{ input: mark, left: 0, top: 0 }])
    .png()
    .toBuffer();
}

function createNoisyJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 256, height: 256, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}

/** Returns the RGB values at a pixel, rounded to multiples of 10 to absorb JPEG loss. */
async function readColor(bytes, left = 8, top = 8) {
  const pixel = await sharp(bytes, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 10) * 10);
}

describe('normalizePhoto', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('stores a photo with EXIF orientation %i upright', async (orientation) => {
    const photo = await normalizePhoto(await encodeWithOrientation(await createMarkedImage(), orientation));

    expect(photo).toMatchObject({ width: 64, height: 48 });
    expect(await readColor(photo.bytes)).toEqual([0, 0, 0]);
  });

  it('reduces the long edge to 2048 px', async () => {
    const photo = await normalizePhoto(await createImage('grey', 1500, 3000).jpeg().toBuffer());

    expect(await sharp(photo.bytes).metadata()).toMatchObject({ width: 1024, height: 2048 });
  });

  it('removes EXIF data with a GPS position', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };

    const photo = await normalizePhoto(await createImage('grey').withExif(exif).jpeg().toBuffer());

    expect(await sharp(photo.bytes).metadata()).not.toHaveProperty('exif');
  });

  it('removes data that trails the image', async () => {
    const jpeg = await createImage('grey').jpeg().toBuffer();

    const photo = await normalizePhoto(Buffer.concat([jpeg, Buffer.from('motion photo video')]));

    expect(photo.bytes.includes('motion photo video')).toBe(false);
  });

  it.each(['cmyk', 'b-w'])('converts a %s JPEG to sRGB', async (colorSpace) => {
    const photo = await normalizePhoto(await createImage('grey').toColorspace(colorSpace).jpeg().toBuffer());

    expect(await sharp(photo.bytes).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  });

  it('converts Display P3 values to sRGB', async () => {
    const p3Jpeg = await createImage('rgb(200, 60, 40)').withIccProfile('p3').jpeg().toBuffer();

    const photo = await normalizePhoto(p3Jpeg);

    expect(await readColor(photo.bytes)).toEqual([200, 60, 40]);
  });

  it.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
    const photo = await normalizePhoto(await createImage('grey').toFormat(format).toBuffer());

    expect((await sharp(photo.bytes).metadata()).format).toBe('jpeg');
  });

  it('rejects an empty file', async () => {
    await expect(normalizePhoto(Buffer.alloc(0))).rejects.toMatchObject({ code: 'photo_empty' });
  });

  it.each([
    ['text', 'not a photo'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="48"/>'],
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ])('rejects %s as an unsupported format', async (_format, content) => {
    await expect(normalizePhoto(Buffer.from(content))).rejects.toMatchObject({ code: 'photo_unsupported_format' });
  });

  it.each([
    ['header', 40],
    ['image data', 5000],
  ])('rejects a JPEG truncated in its %s', async (_section, byteCount) => {
    const truncated = (await createNoisyJpeg()).subarray(0, byteCount);

    await expect(normalizePhoto(truncated)).rejects.toMatchObject({ code: 'photo_corrupt' });
  });

  it('rejects more than 64 megapixels from the header alone', async () => {
    const jpeg = await createImage('grey').jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(8001, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(8000, frameHeaderOffset + 7);

    await expect(normalizePhoto(jpeg)).rejects.toMatchObject({ code: 'photo_too_many_pixels' });
  });

  it('rejects a mean luma of 0.071', async () => {
    const dark = await createImage('rgb(18, 18, 18)').png().toBuffer();

    await expect(normalizePhoto(dark)).rejects.toMatchObject({ code: 'photo_too_dark' });
  });

  it('accepts a mean luma of 0.078, within the resampling tolerance', async () => {
    const dim = await createImage('rgb(20, 20, 20)').png().toBuffer();

    await expect(normalizePhoto(dim)).resolves.toMatchObject({ width: 64 });
  });

  it('weights channels by Rec. 601, so that deep blue is too dark', async () => {
    const blue = await createImage('rgb(0, 0, 150)').png().toBuffer();

    await expect(normalizePhoto(blue)).rejects.toMatchObject({ code: 'photo_too_dark' });
  });
});
