import type { ReactElement } from 'react';
import { CHART_SERIES } from './chart-series.ts';

export function ChartLegend(): ReactElement {
  return (
    <ul className="flex gap-4 text-t3 text-muted">
      {CHART_SERIES.map(({ label, color }) => (
        <li key={label} className="flex items-center gap-1.5">
          <span className="size-2 rounded-full" style={{ backgroundColor: color }} />
          {label}
        </li>
      ))}
    </ul>
  );
}
