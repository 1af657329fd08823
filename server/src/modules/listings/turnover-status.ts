import { and, eq, exists, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { AuthenticatedUser, Transaction } from '../../db/database.ts';
import { inspections, listings, UNDER_REVIEW_STATUSES, type InspectionStatus } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { buildInspectionVisibilityCondition } from './inspection-visibility.ts';
import type { TurnoverStatus } from './schemas.ts';
import { getLocalDate } from './timezones.ts';

/** Correlates a subquery on `inspections` with the enclosing query's row of `listings`. */
export const isUndiscardedInspectionOfListing = and(
  eq(inspections.listingId, listings.id),
  isNull(inspections.discardedAt),
);

/** Steps through the index from one timezone to the next, where SELECT DISTINCT would read every listing. */
async function selectListingTimezones(tx: Transaction): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string }>(sql`
    with recursive timezones (name) as (
      (select timezone from ${listings} order by timezone limit 1)
      union all
      select next.timezone
      from timezones, lateral (
        select timezone from ${listings} where timezone > timezones.name order by timezone limit 1
      ) as next
    )
    select name from timezones`);
  return rows.map(({ name }) => name);
}

/**
 * The turnover status of a row of `listings`. The most urgent unfinished inspection of any date decides it; without
 * one, an approved inspection of the listing's current date makes it `ready`.
 */
export async function buildTurnoverStatus({ tx, clock }: TransactionContext): Promise<SQL<TurnoverStatus | null>> {
  const timezones = await selectListingTimezones(tx);
  const currentDates = timezones.map((timezone) => getLocalDate(clock.now(), timezone));
  const listingDate = sql`(${sql.param(currentDates)}::date[])[array_position(${sql.param(timezones)}::text[], ${listings.timezone})]`;
  // This subquery does not refer to `listings`, so PostgreSQL runs it once instead of once per listing.
  const currentApprovals = tx
    .select({ listingId: inspections.listingId, localDate: inspections.localDate })
    .from(inspections)
    .where(and(eq(inspections.status, 'approved'), inArray(inspections.localDate, [...new Set(currentDates)])));

  function hasInspection(status: InspectionStatus): SQL {
    const matches = and(isUndiscardedInspectionOfListing, eq(inspections.status, status));
    return exists(tx.select({ id: inspections.id }).from(inspections).where(matches));
  }

  return sql`case
    when ${hasInspection('needs_retake')} then 'retake'
    when ${hasInspection('submitted')} then 'needs_review'
    when ${hasInspection('in_progress')} then 'in_progress'
    when (${listings.id}, ${listingDate}) in ${currentApprovals} then 'ready'
  end`;
}

/** The flagged rooms of a row of `listings` that await a Manager's decision, in inspections that `user` can open. */
export function buildFlaggedRoomCount(user: AuthenticatedUser): SQL<number> {
  const condition = and(
    isUndiscardedInspectionOfListing,
    inArray(inspections.status, UNDER_REVIEW_STATUSES),
    buildInspectionVisibilityCondition(user),
  );
  return sql`(select coalesce(sum(${inspections.flaggedRoomCount}), 0)::int from ${inspections} where ${condition})`;
}
