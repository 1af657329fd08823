import type { Schemas } from '../../api/types.ts';

export type OverviewDay = Schemas['Overview']['days'][number];

export interface PeriodTotals {
  inspectionCount: number;
  flaggedCount: number;
  /** Undefined for a period without inspections. */
  passPercentage: number | undefined;
}

export function calculateTotals(days: OverviewDay[]): PeriodTotals {
  const inspectionCount = days.reduce((sum, day) => sum + day.inspectionCount, 0);
  const passCount = days.reduce((sum, day) => sum + day.firstTimePassCount, 0);
  return {
    inspectionCount,
    flaggedCount: inspectionCount - passCount,
    passPercentage: inspectionCount === 0 ? undefined : Math.round((100 * passCount) / inspectionCount),
  };
}
