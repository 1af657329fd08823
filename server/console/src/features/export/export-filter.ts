import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import type { Schemas } from '../../api/types.ts';
import { getDateRange, type DateRange } from '../../lib/date-range.ts';
import { formatIsoDate } from '../../lib/format.ts';

/** An empty date leaves that end of the range open. */
export interface ExportFilter extends DateRange {
  status: Schemas['InspectionSummary']['status'] | 'all';
  searchText: string;
}

export function getMonthRange(date: Date): DateRange {
  return { fromDate: formatIsoDate(startOfMonth(date)), toDate: formatIsoDate(endOfMonth(date)) };
}

export function listPresets(today: Date): { label: string; range: DateRange }[] {
  return [
    { label: 'This month', range: getMonthRange(today) },
    { label: 'Last month', range: getMonthRange(subMonths(today, 1)) },
    { label: '14 days', range: getDateRange(today, 14) },
    { label: 'All time', range: { fromDate: '', toDate: '' } },
  ];
}

export function isRangeReversed({ fromDate, toDate }: DateRange): boolean {
  return toDate !== '' && toDate < fromDate;
}

export function getExportFileName({ fromDate, toDate }: DateRange): string {
  const parts = ['roomtrue-history', fromDate && `from-${fromDate}`, toDate && `to-${toDate}`];
  return `${parts.filter(Boolean).join('-')}.csv`;
}
