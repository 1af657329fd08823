import sharp from 'sharp';
import type { PhotoVariant } from '../../dev/sample-photos.ts';
import { IDENTITY_TRANSFORM } from '../../src/comparison/geometry.ts';
import type { ComparisonResult, ImageComparer } from '../../src/comparison/types.ts';

const GRAY_LEVELS: Record<PhotoVariant, number> = { reference: 200, clean: 200, defect: 100 };

const PASSED_RESULT: ComparisonResult = { score: 1, findings: [], transform: [...IDENTITY_TRANSFORM] };
const FLAGGED_RESULT: ComparisonResult = {
  score: 0.75,
  findings: [{ x: 0.25, y: 0.25, w: 0.5, h: 0.5, severity: 'major', label: 'region_changed' }],
  transform: [...IDENTITY_TRANSFORM],
};

/** A small JPEG of one gray level, which encodes `variant`. */
export function createFakePhoto(variant: PhotoVariant): Promise<Buffer> {
  const level = GRAY_LEVELS[variant];
  return sharp({ create: { width: 96, height: 128, channels: 3, background: { r: level, g: level, b: level } } })
    .jpeg()
    .toBuffer();
}

/** Passes a photo whose bytes equal the reference's, and flags any other. */
export function createFakeImageComparer(): ImageComparer {
  return {
    compareImages: async ({ reference, check }) =>
      Buffer.compare(reference, check) === 0 ? PASSED_RESULT : FLAGGED_RESULT,
  };
}
