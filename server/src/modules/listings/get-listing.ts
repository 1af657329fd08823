import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { inspections, listings, organizations, referenceSnapshots, users } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { hasMinimumRole } from '../../http/authorization.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listAdditionalReferences } from './additional-references.ts';
import { buildInspectionVisibilityCondition } from './inspection-visibility.ts';
import { isReferenceSetComplete } from './reference-set.ts';
import type { Listing, ListingInspection } from './schemas.ts';

const RECENT_INSPECTION_LIMIT = 5;
const RUNNING_INSPECTION_LIMIT = 20;

function listNewestInspections(
  { tx, user }: RequestContext,
  listingId: string,
  { condition, limit }: { condition: SQL; limit: number },
): Promise<ListingInspection[]> {
  return tx
    .select({
      id: inspections.id,
      status: inspections.status,
      startedAt: inspections.startedAt,
      submittedAt: inspections.submittedAt,
      reporter: { id: users.id, displayName: users.displayName },
      canOpen: buildInspectionVisibilityCondition(user),
    })
    .from(inspections)
    .innerJoin(users, eq(users.id, inspections.reporterId))
    .where(and(eq(inspections.listingId, listingId), isNull(inspections.discardedAt), condition))
    .orderBy(desc(inspections.localDate), desc(inspections.startedAt))
    .limit(limit);
}

export async function getListing(context: RequestContext, listingId: string): Promise<Listing> {
  const { tx, user } = context;
  const [row] = await tx
    .select({
      listing: { id: listings.id, name: listings.name, addressNote: listings.addressNote, timezone: listings.timezone },
      snapshot: { id: referenceSnapshots.id, rooms: referenceSnapshots.rooms },
      subscriptionStatus: organizations.subscriptionStatus,
    })
    .from(listings)
    .innerJoin(referenceSnapshots, eq(referenceSnapshots.id, listings.currentSnapshotId))
    .innerJoin(organizations, eq(organizations.id, listings.orgId))
    .where(and(eq(listings.id, listingId), isNull(listings.deletedAt)));
  if (!row) throw new NotFoundError('listingId', listingId);

  const isComplete = isReferenceSetComplete(row.snapshot.rooms);
  const isWritable = row.subscriptionStatus !== 'canceled';
  const canManage = isWritable && hasMinimumRole(user, 'manager');
  return {
    ...row.listing,
    snapshot: row.snapshot,
    isReferenceSetComplete: isComplete,
    additionalReferences: await listAdditionalReferences(tx, listingId),
    recentInspections: await listNewestInspections(context, listingId, {
      condition: ne(inspections.status, 'in_progress'),
      limit: RECENT_INSPECTION_LIMIT,
    }),
    runningInspections: await listNewestInspections(context, listingId, {
      condition: eq(inspections.status, 'in_progress'),
      limit: RUNNING_INSPECTION_LIMIT,
    }),
    actions: { canStartInspection: isWritable && isComplete, canEdit: canManage, canCopy: canManage },
  };
}
