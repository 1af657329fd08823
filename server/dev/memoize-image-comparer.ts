import { createHash } from 'node:crypto';
import type { ComparisonResult, ImageComparer } from '../src/comparison/types.ts';

/** Sample data repeats a few photo pairs many times, and the engine is deterministic. */
export function memoizeImageComparer(imageComparer: ImageComparer): ImageComparer {
  const resultsByHash = new Map<string, ComparisonResult>();
  return {
    async compareImages(input) {
      const hash = createHash('sha256')
        .update(input.reference)
        .update(input.check)
        .update(JSON.stringify(input.ignoreRegions))
        .digest('hex');
      const result = resultsByHash.get(hash) ?? (await imageComparer.compareImages(input));
      resultsByHash.set(hash, result);
      return result;
    },
  };
}
