import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { compareImages } from '../src/comparison/index.ts';
import type { ComparisonInput, ComparisonResult } from '../src/comparison/types.ts';
import { normalizePhoto } from '../src/modules/media/normalize-photo.ts';
import type { PhotoPair } from './pair-manifest.ts';

// Durations are stated for one core.
sharp.concurrency(1);

interface TimedResult extends ComparisonResult {
  durationMs: number;
}

/** Reads both photos of pair and normalizes them as an upload is normalized. */
export async function readComparisonInput(pair: PhotoPair): Promise<ComparisonInput> {
  const reference = await normalizePhoto(await readFile(pair.reference));
  const check = await normalizePhoto(await readFile(pair.check));
  return { reference: reference.bytes, check: check.bytes, ignoreRegions: [] };
}

export async function timeComparison(input: ComparisonInput): Promise<TimedResult> {
  const startTime = performance.now();
  const result = await compareImages(input);
  return { ...result, durationMs: Math.round(performance.now() - startTime) };
}
