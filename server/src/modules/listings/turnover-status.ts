import { and, eq, exists, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { inspections, listings, type InspectionStatus } from '../../db/schema/index.ts';
import type { TransactionContext } from '../../dependencies.ts';
import type { TurnoverStatus } from './schemas.ts';
import { getLocalDate } from './timezones.ts';

/** Correlates a subquery on `inspections` with the enclosing query's row of `listings`. */
export const isUndiscardedInspectionOfListing = and(
  eq(inspections.listingId, listings.id),
  isNull(inspections.discardedAt),
);

/**
 * The turnover status of a row of `listings`. The most urgent unfinished inspection of any date decides it; without
 * one, an approved inspection of the listing's current date makes it `ready`.
 */
export async function buildTurnoverStatus({ tx, clock }: TransactionContext): Promise<SQL<TurnoverStatus | null>> {
  const timezoneRows = await tx.selectDistinct({ timezone: listings.timezone }).from(listings);
  const timezones = timezoneRows.map(({ timezone }) => timezone);
  const currentDates = sql`${sql.param(timezones.map((timezone) => getLocalDate(clock.now(), timezone)))}::date[]`;
  const listingDate = sql`(${currentDates})[array_position(${sql.param(timezones)}::text[], ${listings.timezone})]`;
  // The second comparison implies the first, which lets PostgreSQL read these rows once for all listings.
  const isToday = sql`${inspections.localDate} = any(${currentDates}) and ${inspections.localDate} = ${listingDate}`;

  function hasInspection(status: InspectionStatus, condition?: SQL): SQL {
    const matches = and(isUndiscardedInspectionOfListing, eq(inspections.status, status), condition);
    return exists(tx.select({ id: inspections.id }).from(inspections).where(matches));
  }

  return sql`case
    when ${hasInspection('needs_retake')} then 'retake'
    when ${hasInspection('submitted')} then 'needs_review'
    when ${hasInspection('in_progress')} then 'in_progress'
    when ${hasInspection('approved', isToday)} then 'ready'
  end`;
}

/** The flagged rooms of a row of `listings` that await a Manager's decision. */
export const flaggedRoomCount = sql<number>`(
  select coalesce(sum(${inspections.flaggedRoomCount}), 0)::int from ${inspections}
  where ${isUndiscardedInspectionOfListing} and ${inArray(inspections.status, ['submitted', 'needs_retake'])}
)`;
