import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FilterChips } from '../../ui/filter-chips.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { EmptyOverview } from './empty-overview.tsx';
import { fetchOverview } from './fetch-overview.ts';
import { OverviewCards } from './overview-cards.tsx';
import { OverviewSkeleton } from './overview-skeleton.tsx';
import { StatisticTiles } from './statistic-tiles.tsx';

const PERIOD_OPTIONS = ['7', '14', '30', '90'].map((value) => ({ value, label: `${value} days` }));

export default function OverviewPage(): ReactElement {
  const [period, setPeriod] = useState('14');
  const overviewQuery = useQuery({
    queryKey: ['getOverview', period],
    queryFn: () => fetchOverview(Number(period)),
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <PageHeader title="Overview" description="How turnovers are going across all your listings.">
        <FilterChips label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </PageHeader>
      <QueryView query={overviewQuery} skeleton={<OverviewSkeleton />}>
        {(overview) => (
          <div
            aria-busy={overviewQuery.isPlaceholderData}
            className="flex flex-col gap-4 transition-opacity aria-busy:opacity-60"
          >
            <StatisticTiles overview={overview} />
            {overview.totals.inspectionCount === 0 ? <EmptyOverview /> : <OverviewCards overview={overview} />}
          </div>
        )}
      </QueryView>
    </>
  );
}
