import { and, eq, type SQL } from 'drizzle-orm';
import { withSystemTransaction } from '../../db/database.ts';
import { copyTargets } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { createListingCopy } from './create-listing-copy.ts';

const MAX_COPY_RETRY_COUNT = 4;

function buildPendingTargetCondition(copyJobId: string): SQL | undefined {
  return and(eq(copyTargets.copyJobId, copyJobId), eq(copyTargets.status, 'pending'));
}

async function copyNextTarget(context: TransactionContext, copyJobId: string): Promise<void> {
  const { tx, jobQueue } = context;
  const [target] = await tx
    .select()
    .from(copyTargets)
    .where(buildPendingTargetCondition(copyJobId))
    .orderBy(copyTargets.sortOrder)
    .limit(1)
    .for('update');
  if (!target) return;

  const createdListingId = await createListingCopy(context, copyJobId, target.name);
  await tx
    .update(copyTargets)
    .set({ status: createdListingId ? 'created' : 'name_taken', createdListingId })
    .where(and(eq(copyTargets.copyJobId, copyJobId), eq(copyTargets.sortOrder, target.sortOrder)));
  await jobQueue.enqueueJob(tx, copyListingJob, { copyJobId });
}

async function failPendingTargets({ tx }: TransactionContext, copyJobId: string): Promise<void> {
  await tx.update(copyTargets).set({ status: 'failed' }).where(buildPendingTargetCondition(copyJobId));
}

/**
 * Creates one listing per run, in one transaction, and enqueues itself for the next name. Runs stay short, so a killed
 * worker's run expires soon, and one large copy does not delay another organization's.
 */
export const copyListingJob: Job<{ copyJobId: string }> = {
  name: 'copy-listing',
  // retryLimit exceeds MAX_COPY_RETRY_COUNT because a further run records the failure.
  queueOptions: { retryLimit: 10, retryDelay: 1, retryBackoff: true, expireInSeconds: 30 },
  async run(dependencies, { copyJobId }, failureCount) {
    const processTargets = failureCount > MAX_COPY_RETRY_COUNT ? failPendingTargets : copyNextTarget;
    await withSystemTransaction(dependencies.database, (tx) => processTargets({ ...dependencies, tx }, copyJobId));
  },
};
