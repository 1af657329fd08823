import type { Schemas } from '@/lib/api';

/** Inclusive `yyyy-MM-dd` dates, which the server compares with each inspection's date in its listing's timezone. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface HistoryFilter {
  dateRange?: DateRange;
  status?: Schemas['InspectionSummary']['status'];
  reporter?: Schemas['Person'];
}
