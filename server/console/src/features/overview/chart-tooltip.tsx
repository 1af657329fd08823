import type { ReactNode } from 'react';
import { formatDate, formatNumber } from '../../lib/format.ts';
import { CHART_SERIES } from './chart-series.ts';
import type { OverviewDay } from './statistics.ts';

export function ChartTooltip({ day }: { day: OverviewDay | undefined }): ReactNode {
  if (!day) return null;

  return (
    <div role="status" className="grid gap-1.5 rounded-r3 bg-floating p-3 text-t3 shadow-high">
      <p className="font-bold">{formatDate(day.date)}</p>
      {CHART_SERIES.map(({ label, color, getCount }) => (
        <p key={label} className="flex items-center gap-1.5 text-muted">
          <span className="size-2 rounded-full" style={{ backgroundColor: color }} />
          {label}
          <span className="ml-auto pl-4 font-medium text-text tabular-nums">{formatNumber(getCount(day))}</span>
        </p>
      ))}
    </div>
  );
}
