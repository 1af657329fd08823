import { subDays } from 'date-fns/subDays';
import { formatIsoDate } from './format.ts';

/** Both dates are inclusive, as yyyy-MM-dd. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function getDateRange(lastDate: Date, dayCount: number): DateRange {
  return { fromDate: formatIsoDate(subDays(lastDate, dayCount - 1)), toDate: formatIsoDate(lastDate) };
}
