import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { buildIdCondition } from '../../db/query-helpers.ts';
import { inspections, listings, referenceSnapshots, users } from '../../db/schema/index.ts';
import type { Page } from '../../http/pagination.ts';
import type { InspectionSummary } from './schemas.ts';

/** A list selects its page from one index first, so these joins run for that page's rows only. */
export async function loadSummaryPage(tx: Transaction, page: Page<{ id: string }>): Promise<Page<InspectionSummary>> {
  const inspectionIds = page.items.map(({ id }) => id);
  const items = await tx
    .select({
      ...getTableColumns(inspections),
      listing: { id: listings.id, name: listings.name, timezone: listings.timezone, deletedAt: listings.deletedAt },
      reporter: { id: users.id, displayName: users.displayName },
      isSnapshotOutdated: sql<boolean>`${inspections.snapshotId} <> ${listings.currentSnapshotId}`,
      coverMediaKey: sql<string>`${referenceSnapshots.rooms} #>> '{0,shots,0,mediaKey}'`,
    })
    .from(inspections)
    .innerJoin(listings, eq(listings.id, inspections.listingId))
    .innerJoin(referenceSnapshots, eq(referenceSnapshots.id, inspections.snapshotId))
    .innerJoin(users, eq(users.id, inspections.reporterId))
    .where(buildIdCondition(inspections.id, inspectionIds))
    .orderBy(sql`array_position(${sql.param(inspectionIds)}::uuid[], ${inspections.id})`);
  return { items, nextCursor: page.nextCursor };
}
