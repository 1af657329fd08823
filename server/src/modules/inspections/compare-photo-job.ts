import { and, desc, eq, isNull } from 'drizzle-orm';
import { isFlagged } from '../../comparison/verdict.ts';
import { withSystemTransaction, type Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/query-helpers.ts';
import { additionalReferences, checkPhotos, findings } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { compareWithReferences, type ComparisonOutcome, type ComparisonTask } from './compare-with-references.ts';
import { getRoomCheck, loadInspection, lockInspection } from './inspection-record.ts';
import { updateStatuses } from './update-statuses.ts';

export const MAX_COMPARISON_RETRY_COUNT = 3;

interface ComparisonPayload {
  inspectionId: string;
  checkPhotoId: string;
}

async function loadComparisonTask(tx: Transaction, checkPhotoId: string): Promise<ComparisonTask> {
  const photo = getOnlyRow(await tx.select().from(checkPhotos).where(eq(checkPhotos.id, checkPhotoId)));
  const { room } = getRoomCheck(await loadInspection(tx, photo.inspectionId), photo.roomCheckId);
  return {
    checkMediaKey: photo.mediaKey,
    shot: getOnlyRow(room.shots.filter(({ id }) => id === photo.referenceShotId)),
    additionalReferences: await tx
      .select()
      .from(additionalReferences)
      .where(
        and(
          eq(additionalReferences.listingId, photo.listingId),
          eq(additionalReferences.referenceShotId, photo.referenceShotId),
          isNull(additionalReferences.deletedAt),
        ),
      )
      .orderBy(desc(additionalReferences.createdAt)),
  };
}

async function recordResult(
  context: TransactionContext,
  { inspectionId, checkPhotoId }: ComparisonPayload,
  { mainResult, match }: ComparisonOutcome,
): Promise<void> {
  const { tx } = context;
  const { orgId, listingId } = await lockInspection(tx, inspectionId);
  const result = match?.result ?? mainResult;

  const { rowCount } = await tx
    .update(checkPhotos)
    .set({
      comparisonStatus: isFlagged(result) ? 'flagged' : 'passed',
      score: result.score,
      transform: mainResult.transform,
      matchedReferenceId: match?.referenceId,
      matchedReferenceTransform: match?.result.transform,
    })
    .where(and(eq(checkPhotos.id, checkPhotoId), isNull(checkPhotos.score)));
  // A job that expired can run concurrently with its retry. The first result is kept.
  if (rowCount === 0) return;

  for (const finding of result.findings) {
    await tx.insert(findings).values({ ...finding, orgId, listingId, checkPhotoId });
  }
  await updateStatuses(context, inspectionId);
}

async function recordFailure(
  context: TransactionContext,
  { inspectionId, checkPhotoId }: ComparisonPayload,
  failureCount: number,
): Promise<void> {
  await lockInspection(context.tx, inspectionId);
  const { rowCount } = await context.tx
    .update(checkPhotos)
    .set({ comparisonStatus: 'error', comparisonFailureCount: failureCount })
    .where(and(eq(checkPhotos.id, checkPhotoId), isNull(checkPhotos.score)));
  if (rowCount !== 0) await updateStatuses(context, inspectionId);
}

export const comparePhotoJob: Job<ComparisonPayload> = {
  name: 'compare-photo',
  isCpuBound: true,
  // Without the pause, a short outage of the media store would use up the retries of the whole backlog.
  pauseAfterFailureMs: 2000,
  // retryLimit exceeds MAX_COMPARISON_RETRY_COUNT because each failure is recorded by the run after it:
  // a worker that is killed, or that loses the database, cannot record its own.
  queueOptions: { retryLimit: 10, retryDelay: 1, retryBackoff: true, expireInSeconds: 20 },
  async run(dependencies, payload, failureCount) {
    const { database, logger } = dependencies;
    if (failureCount > 0) {
      await withSystemTransaction(database, (tx) => recordFailure({ ...dependencies, tx }, payload, failureCount));
    }
    if (failureCount > MAX_COMPARISON_RETRY_COUNT) return;

    const task = await withSystemTransaction(database, (tx) => loadComparisonTask(tx, payload.checkPhotoId));
    const startTime = performance.now();
    const outcome = await compareWithReferences(dependencies, task);
    const durationMs = Math.round(performance.now() - startTime);

    await withSystemTransaction(database, (tx) => recordResult({ ...dependencies, tx }, payload, outcome));
    logger.info({ checkPhotoId: payload.checkPhotoId, durationMs }, 'photo compared');
  },
};
