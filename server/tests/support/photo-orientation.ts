import sharp from 'sharp';

/** Encodes an upright image as a camera with that EXIF orientation would: transformed pixels, and the tag. */
export async function encodeWithOrientation(upright: Buffer, orientation: number): Promise<Buffer> {
  // The quarter turns 6 and 8 invert each other; every other orientation is its own inverse.
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright).withMetadata({ orientation: inverseOrientation }).png().toBuffer();
  const transformed = await sharp(tagged).autoOrient().png().toBuffer();
  return sharp(transformed).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
}
