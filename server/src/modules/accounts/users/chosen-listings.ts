import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { buildIdCondition } from '../../../db/query-helpers.ts';
import { listingAccess, listings } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { recordAuditEvents } from '../../audit/record-audit-event.ts';

/** Row-level security hides a listing outside the caller's organization or scope, so it counts as missing. */
export async function assertListingsExist(tx: Transaction, listingIds: string[]): Promise<void> {
  const rows = await tx
    .select({ id: listings.id })
    .from(listings)
    .where(and(buildIdCondition(listings.id, listingIds), isNull(listings.deletedAt)));
  const existingIds = new Set(rows.map(({ id }) => id));
  const missingId = listingIds.find((id) => !existingIds.has(id));
  if (missingId) throw new NotFoundError('listingId', missingId);
}

export async function addChosenListings(
  context: RequestContext,
  userId: string,
  listingIds: string[] = [],
): Promise<void> {
  if (listingIds.length === 0) return;

  await assertListingsExist(context.tx, listingIds);
  const addedRows = await context.tx
    .insert(listingAccess)
    .values(listingIds.map((listingId) => ({ orgId: context.user.orgId, userId, listingId })))
    .onConflictDoNothing()
    .returning();
  await recordAuditEvents(
    context,
    addedRows.map(({ listingId }) => ({ action: 'listing_access_granted', targetUserId: userId, listingId })),
  );
}

export async function removeChosenListings(
  context: RequestContext,
  userId: string,
  listingIds: string[] = [],
): Promise<void> {
  if (listingIds.length === 0) return;

  await assertListingsExist(context.tx, listingIds);
  const removedRows = await context.tx
    .delete(listingAccess)
    .where(and(eq(listingAccess.userId, userId), buildIdCondition(listingAccess.listingId, listingIds)))
    .returning();
  await recordAuditEvents(
    context,
    removedRows.map(({ listingId }) => ({ action: 'listing_access_revoked', targetUserId: userId, listingId })),
  );
}
