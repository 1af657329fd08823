import { alignPhotos } from './align.ts';
import { createBoxMask, measureMaskArea, type SamplingMap } from './alignment/sampling-map.ts';
import { decodePhoto } from './decode.ts';
import { detectChange } from './detect-change.ts';
import { extractRegions } from './extract-regions.ts';
import { composeTransforms, FULL_FRAME, transformBox } from './geometry.ts';
import { scoreRegions } from './score.ts';
import type { Box, ComparisonInput, ComparisonResult } from './types.ts';

/** Blocks its thread for about 200 ms; a server calls it through createComparisonPool. */
export async function compareImages(input: ComparisonInput): Promise<ComparisonResult> {
  const pair = await alignPhotos(await decodePhoto(input.reference), await decodePhoto(input.check));
  if (!pair) {
    return { score: 0, findings: [{ ...FULL_FRAME, severity: 'major', label: 'view_mismatch' }], transform: null };
  }

  const overlapMask = createBoxMask(pair.samplingMap, FULL_FRAME);
  const changeMap = await detectChange(pair, overlapMask);
  const comparedMask = excludeRegions(overlapMask, pair.samplingMap, input.ignoreRegions);
  const comparedArea = measureMaskArea(comparedMask);
  const { score, findings } = scoreRegions(extractRegions(changeMap, comparedMask), comparedArea);

  return {
    score,
    findings: findings.map((finding) => ({ ...finding, ...transformBox(finding, pair.inverseRotation) })),
    transform: composeTransforms(pair.transform, pair.inverseRotation),
  };
}

function excludeRegions(mask: Uint8Array, samplingMap: SamplingMap, referenceBoxes: Box[]): Uint8Array {
  return referenceBoxes.reduce((remainingMask, box) => {
    const boxMask = createBoxMask(samplingMap, box);
    return remainingMask.map((value, index) => (boxMask[index] ? 0 : value));
  }, mask);
}
