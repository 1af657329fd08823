import { lazy, Suspense, type ReactElement } from 'react';
import { formatNumber } from '../../lib/format.ts';
import { Card } from '../../ui/card.tsx';
import { ChartLegend } from './chart-legend.tsx';
import type { Overview } from './fetch-overview.ts';
import { FlaggedRooms } from './flagged-rooms.tsx';

const InspectionChart = lazy(() => import('./inspection-chart.tsx'));

export function OverviewCards({ overview }: { overview: Overview }): ReactElement {
  const { days, totals, mostFlaggedRooms } = overview;
  const maxDailyCount = Math.max(...days.map((day) => day.inspectionCount));

  return (
    <div className="grid gap-4 xl:grid-cols-[1fr_20rem]">
      <Card
        title="Inspections per day"
        description={`${formatNumber(totals.inspectionCount)} submitted, ${formatNumber(maxDailyCount)} on the busiest day`}
        actions={<ChartLegend />}
      >
        <div className="h-60 md:h-80">
          <Suspense fallback={<div role="progressbar" aria-label="Loading" className="h-full rounded-r3 bg-fill" />}>
            <InspectionChart days={days} />
          </Suspense>
        </div>
      </Card>
      <Card title="Most-flagged rooms" description="Where to look first">
        <FlaggedRooms rooms={mostFlaggedRooms} />
      </Card>
    </div>
  );
}
