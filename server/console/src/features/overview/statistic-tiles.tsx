import { CircleCheck, ClipboardCheck, Flag, RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatNumber } from '../../lib/format.ts';
import type { Overview } from './fetch-overview.ts';

function formatPercentage(percentage: number | undefined): string {
  return percentage === undefined ? '–' : `${percentage}%`;
}

export function StatisticTiles({ overview }: { overview: Overview }): ReactElement {
  const { days, totals, previousTotals, openRetakeCount } = overview;

  function formatComparison(previousValue: string): string {
    return previousTotals.inspectionCount === 0
      ? `In the last ${days.length} days`
      : `Prior ${days.length} days: ${previousValue}`;
  }

  const tiles = [
    {
      label: 'Inspections',
      icon: ClipboardCheck,
      value: formatNumber(totals.inspectionCount),
      note: formatComparison(formatNumber(previousTotals.inspectionCount)),
    },
    {
      label: 'First-time pass rate',
      icon: CircleCheck,
      value: formatPercentage(totals.passPercentage),
      note: formatComparison(formatPercentage(previousTotals.passPercentage)),
    },
    {
      label: 'Flagged',
      icon: Flag,
      value: formatNumber(totals.flaggedCount),
      note: formatComparison(formatNumber(previousTotals.flaggedCount)),
    },
    { label: 'Open retakes', icon: RotateCcw, value: formatNumber(openRetakeCount), note: 'Right now' },
  ];

  return (
    <dl className="grid grid-cols-2 gap-3 lg:grid-cols-4">
      {tiles.map(({ label, icon: Icon, value, note }) => (
        <div key={label} className="rounded-r4 bg-inset p-4 xl:px-5">
          <dt className="flex items-center gap-1.5 font-medium text-muted">
            <Icon className="size-4 shrink-0 max-xl:hidden" />
            {label}
          </dt>
          <dd className="mt-2 text-t10 font-bold tracking-tight">{value}</dd>
          <dd className="mt-1 text-t3 text-muted">{note}</dd>
        </div>
      ))}
    </dl>
  );
}
