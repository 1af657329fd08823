import type { ReactElement } from 'react';
import { Bar, BarChart, BarStack, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { formatNumber, formatShortDate } from '../../lib/format.ts';
import { CHART_SERIES } from './chart-series.ts';
import { ChartTooltip } from './chart-tooltip.tsx';
import type { OverviewDay } from './statistics.ts';

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: 'var(--color-muted)', fontSize: 12 } };

export default function InspectionChart({ days }: { days: OverviewDay[] }): ReactElement {
  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      data={days}
      margin={{ top: 10, right: 4 }}
      barCategoryGap="18%"
      aria-label="Inspections per day. Use the arrow keys to read each day."
    >
      <CartesianGrid vertical={false} stroke="var(--color-outline)" />
      <XAxis dataKey="date" tickFormatter={formatShortDate} minTickGap={32} tickMargin={6} {...AXIS_PROPS} />
      <YAxis width="auto" allowDecimals={false} tickFormatter={formatNumber} {...AXIS_PROPS} />
      <Tooltip
        cursor={{ fill: 'var(--color-fill)', stroke: 'none' }}
        isAnimationActive={false}
        content={({ label }) => <ChartTooltip day={days.find(({ date }) => date === label)} />}
      />
      <BarStack radius={[4, 4, 0, 0]}>
        {CHART_SERIES.map(({ label, color, getCount }) => (
          <Bar key={label} name={label} dataKey={getCount} fill={color} maxBarSize={44} isAnimationActive={false} />
        ))}
      </BarStack>
    </BarChart>
  );
}
