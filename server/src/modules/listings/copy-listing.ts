import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { copyJobs, copyTargets } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { copyListingJob } from './copy-listing-job.ts';
import { createNameTakenError, findTakenListingNames } from './listing-names.ts';
import { getListingScope, lockActiveListing } from './listing-records.ts';
import type { CopyInput, CopyJob, ListingParams } from './schemas.ts';

export async function copyListing(
  context: RequestContext,
  { listingId, names }: ListingParams & CopyInput,
): Promise<CopyJob> {
  const { tx, user, clock, jobQueue } = context;
  const listing = await lockActiveListing(tx, listingId);
  const takenNames = await findTakenListingNames(context, names);
  if (takenNames.length > 0) throw createNameTakenError(takenNames);

  const copyJobId = randomUUID();
  const scope = getListingScope(listing);
  await tx.insert(copyJobs).values({
    ...scope,
    id: copyJobId,
    snapshotId: listing.currentSnapshotId,
    createdBy: user.id,
    createdAt: clock.now(),
  });
  await tx.insert(copyTargets).values(names.map((name, sortOrder) => ({ ...scope, copyJobId, name, sortOrder })));
  await jobQueue.enqueueJob(tx, copyListingJob, { copyJobId });
  return getCopyJob(context, copyJobId);
}

export async function getCopyJob({ tx }: RequestContext, copyJobId: string): Promise<CopyJob> {
  const targets = await tx
    .select({ name: copyTargets.name, status: copyTargets.status, createdListingId: copyTargets.createdListingId })
    .from(copyTargets)
    .where(eq(copyTargets.copyJobId, copyJobId))
    .orderBy(copyTargets.sortOrder);
  if (targets.length === 0) throw new NotFoundError('copyJobId', copyJobId);

  return {
    id: copyJobId,
    isFinished: targets.every(({ status }) => status !== 'pending'),
    createdCount: targets.filter(({ status }) => status === 'created').length,
    targets,
  };
}
