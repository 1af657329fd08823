import type { OverviewDay } from './statistics.ts';

interface ChartSeries {
  label: string;
  color: string;
  getCount(day: OverviewDay): number;
}

export const CHART_SERIES: ChartSeries[] = [
  { label: 'Passed first time', color: 'var(--color-positive-icon)', getCount: (day) => day.firstTimePassCount },
  {
    label: 'Flagged',
    color: 'var(--color-minor-finding)',
    getCount: (day) => day.inspectionCount - day.firstTimePassCount,
  },
];
