import { transformBox } from '../../comparison/geometry.ts';
import type { ComparisonResult } from '../../comparison/types.ts';
import { isFlagged } from '../../comparison/verdict.ts';
import type { additionalReferences, SnapshotShot } from '../../db/schema/index.ts';
import type { WorkerDependencies } from '../../dependencies.ts';

export interface ComparisonTask {
  checkMediaKey: string;
  shot: SnapshotShot;
  additionalReferences: (typeof additionalReferences.$inferSelect)[];
}

export interface ComparisonOutcome {
  mainResult: ComparisonResult;
  /** Present when an additional reference matched the photo better than the main one. */
  match?: { referenceId: string; result: ComparisonResult };
}

/** Tries the main reference, then each additional one until the photo passes. If none passes, the closest counts. */
export async function compareWithReferences(
  { imageComparer, mediaStore }: WorkerDependencies,
  { checkMediaKey, shot, additionalReferences }: ComparisonTask,
): Promise<ComparisonOutcome> {
  const check = await mediaStore.readObject(checkMediaKey);
  const mainResult = await imageComparer.compareImages({
    reference: await mediaStore.readObject(shot.mediaKey),
    check,
    ignoreRegions: shot.ignoreRegions,
  });

  let match: ComparisonOutcome['match'];
  for (const reference of additionalReferences) {
    const bestResult = match?.result ?? mainResult;
    if (!isFlagged(bestResult)) break;

    const result = await imageComparer.compareImages({
      reference: await mediaStore.readObject(reference.mediaKey),
      check,
      ignoreRegions: shot.ignoreRegions.flatMap((region) => transformBox(region, reference.transform) ?? []),
    });
    if (!isFlagged(result) || result.score > bestResult.score) {
      match = { referenceId: reference.id, result };
    }
  }
  return { mainResult, match };
}
