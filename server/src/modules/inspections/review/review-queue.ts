import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { inspections, listings, roomChecks, UNDER_REVIEW_STATUSES } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { buildCursorCondition, createPage, timeSortKeySchema, type Page } from '../../../http/pagination.ts';
import type { InspectionRow } from '../inspection-record.ts';
import { loadSummaryPage } from '../inspection-summaries.ts';
import type { InspectionSummary } from '../schemas.ts';
import { UNDECIDED_ROOM_STATUSES } from '../transitions.ts';
import { MAX_BATCH_APPROVAL_COUNT, type ApprovalInput, type ReviewCategory, type ReviewQueueQuery } from './schemas.ts';

const undecidedRoomCount = sql`(
  select count(*) from ${roomChecks}
  where ${eq(roomChecks.inspectionId, inspections.id)} and ${inArray(roomChecks.status, UNDECIDED_ROOM_STATUSES)}
)`;

/** Needs `inspections` joined with `listings`. */
export const reviewCategory = sql<ReviewCategory>`case
  when ${inspections.status} = 'needs_retake' and ${undecidedRoomCount} = 0 then 'waiting_for_retake'
  when ${inspections.unresolvedRoomCount} > 0
    or ${inspections.hasProblemReports}
    or ${inspections.snapshotId} <> ${listings.currentSnapshotId} then 'needs_decision'
  else 'all_passed'
end`;

const isInQueue = and(inArray(inspections.status, UNDER_REVIEW_STATUSES), isNull(listings.deletedAt));
const sortOrder = { columns: [inspections.submittedAt, inspections.id], sortKeySchema: timeSortKeySchema };

function selectQueueRows(
  tx: Transaction,
  { category, cursor, limit }: ReviewQueueQuery,
): Promise<Pick<InspectionRow, 'id' | 'revision' | 'submittedAt'>[]> {
  return tx
    .select({ id: inspections.id, revision: inspections.revision, submittedAt: inspections.submittedAt })
    .from(inspections)
    .innerJoin(listings, eq(listings.id, inspections.listingId))
    .where(and(isInQueue, eq(reviewCategory, category), buildCursorCondition(cursor, sortOrder)))
    .orderBy(...sortOrder.columns)
    .limit(limit);
}

export async function listReviewQueue(
  { tx }: RequestContext,
  query: ReviewQueueQuery,
): Promise<Page<InspectionSummary>> {
  const rows = await selectQueueRows(tx, { ...query, limit: query.limit + 1 });
  return loadSummaryPage(
    tx,
    createPage(rows, query.limit, ({ submittedAt, id }) => [submittedAt, id]),
  );
}

export async function listPassedInspections({ tx }: RequestContext): Promise<{ approvals: ApprovalInput[] }> {
  const rows = await selectQueueRows(tx, { category: 'all_passed', limit: MAX_BATCH_APPROVAL_COUNT });
  return { approvals: rows.map(({ id, revision }) => ({ inspectionId: id, expectedRevision: revision })) };
}

export async function getReviewQueueCounts({ tx }: RequestContext): Promise<Record<ReviewCategory, number>> {
  const rows = await tx
    .select({ category: reviewCategory.as('category'), inspectionCount: count() })
    .from(inspections)
    .innerJoin(listings, eq(listings.id, inspections.listingId))
    .where(isInQueue)
    .groupBy(({ category }) => category);

  const counts = { needs_decision: 0, all_passed: 0, waiting_for_retake: 0 };
  for (const { category, inspectionCount } of rows) counts[category] = inspectionCount;
  return counts;
}
