import { and, eq, inArray } from 'drizzle-orm';
import { inspections, retakeRequests, UNDER_REVIEW_STATUSES } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { softDeleteListing } from '../listings/delete-listing.ts';
import { updateStatuses } from './update-statuses.ts';

/** This module owns the operation because deleting a listing cancels its open retakes in the same transaction. */
export async function deleteListing(context: RequestContext, listingId: string): Promise<void> {
  const { tx } = context;
  // The lock makes a concurrent requestRetake either finish first, or see the deleted listing.
  const inspectionsUnderReview = await tx
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.listingId, listingId), inArray(inspections.status, UNDER_REVIEW_STATUSES)))
    .orderBy(inspections.id)
    .for('no key update');
  await softDeleteListing(context, listingId);

  for (const { id } of inspectionsUnderReview) {
    await tx
      .update(retakeRequests)
      .set({ status: 'canceled' })
      .where(and(eq(retakeRequests.inspectionId, id), eq(retakeRequests.status, 'open')));
    await updateStatuses(context, id);
  }
}
