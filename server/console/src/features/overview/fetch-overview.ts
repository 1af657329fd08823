import { subDays } from 'date-fns/subDays';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { getDateRange } from '../../lib/date-range.ts';
import { calculateTotals, type PeriodTotals } from './statistics.ts';

export type Overview = Schemas['Overview'] & { totals: PeriodTotals; previousTotals: PeriodTotals };

function fetchPeriod(lastDate: Date, dayCount: number): Promise<Schemas['Overview']> {
  return readBody(api.GET('/overview', { params: { query: getDateRange(lastDate, dayCount) } }));
}

/** Returns the last `dayCount` days, with the totals of the equally long period before them. */
export async function fetchOverview(dayCount: number): Promise<Overview> {
  const today = new Date();
  const [current, previous] = await Promise.all([
    fetchPeriod(today, dayCount),
    fetchPeriod(subDays(today, dayCount), dayCount),
  ]);
  return { ...current, totals: calculateTotals(current.days), previousTotals: calculateTotals(previous.days) };
}
