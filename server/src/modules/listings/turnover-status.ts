import { sql, type SQL } from 'drizzle-orm';
import { inspections, listings } from '../../db/schema/index.ts';
import { getLocalDate } from './timezones.ts';

/**
 * Selects `listingId`, `turnoverStatus` and `flaggedRoomCount` for each listing that matches `condition` and has a
 * turnover status. The most urgent unfinished inspection of any date decides it; without one, an approved inspection
 * of the listing's current date makes it `ready`. `timezones` must include those of all matching listings.
 */
export function buildTurnoverQuery(condition: SQL, timezones: string[], now: Date): SQL {
  const datesByTimezone = Object.fromEntries(timezones.map((timezone) => [timezone, getLocalDate(now, timezone)]));
  const dates = [...new Set(Object.values(datesByTimezone))];

  // The comparison with `dates` is implied by the one after it, but only it can use an index.
  return sql`
    select distinct on (${inspections.listingId})
      ${inspections.listingId} as "listingId",
      ranking.turnover_status as "turnoverStatus",
      ${inspections.flaggedRoomCount} as "flaggedRoomCount"
    from ${inspections}
    join ${listings} on ${listings.id} = ${inspections.listingId}
    join (
      values ('needs_retake', 'retake', 1), ('submitted', 'needs_review', 2),
             ('in_progress', 'in_progress', 3), ('approved', 'ready', 4)
    ) as ranking (status, turnover_status, rank) on ranking.status = ${inspections.status}
    where ${condition} and ${inspections.discardedAt} is null and (
      ${inspections.status} in ('needs_retake', 'submitted', 'in_progress') or (
        ${inspections.localDate} = any(${sql.param(dates)}::date[])
        and ${inspections.localDate} = (${JSON.stringify(datesByTimezone)}::jsonb ->> ${listings.timezone})::date
      )
    )
    order by ${inspections.listingId}, ranking.rank, ${inspections.flaggedRoomCount} desc`;
}
