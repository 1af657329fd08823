import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { BedDouble, CalendarSearch } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatDate, formatNumber } from '../../lib/format.ts';
import { Badge } from '../../ui/badge.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Table, type Column } from '../../ui/table.tsx';
import { INSPECTION_STATUSES } from './inspection-statuses.ts';

type Inspection = Schemas['InspectionSummary'];

function formatDuration({ startedAt, submittedAt }: Inspection): string {
  if (!submittedAt) return '';
  return `${formatNumber(differenceInMinutes(submittedAt, startedAt, { roundingMethod: 'round' }))} min`;
}

function renderStatus({ status, discardedAt }: Inspection): ReactElement {
  if (discardedAt) return <Badge tone="neutral">Discarded</Badge>;
  const { tone, label } = INSPECTION_STATUSES[status];
  return <Badge tone={tone}>{label}</Badge>;
}

const PRIMARY_COLUMN: Column<Inspection> = {
  header: 'Listing',
  renderCell: ({ listing }) => (
    <span className="flex items-center gap-3 font-medium">
      <IconTile icon={BedDouble} size="small" />
      {listing.deletedAt ? `${listing.name} (deleted)` : listing.name}
    </span>
  ),
};

const DETAIL_COLUMNS: Column<Inspection>[] = [
  { header: 'Person', renderCell: ({ reporter }) => reporter.displayName },
  { header: 'Date', className: 'whitespace-nowrap', renderCell: ({ localDate }) => formatDate(localDate) },
  { header: 'Duration', className: 'whitespace-nowrap', renderCell: formatDuration },
  { header: 'Status', className: 'w-40', renderCell: renderStatus },
];

export function InspectionTable({ inspections }: { inspections: Inspection[] }): ReactElement {
  return (
    <Table
      label="Inspections"
      rows={inspections}
      getRowKey={({ id }) => id}
      primaryColumn={PRIMARY_COLUMN}
      detailColumns={DETAIL_COLUMNS}
      emptyState={
        <EmptyState
          icon={CalendarSearch}
          title="Nothing to export"
          description="No inspection matches. Try other dates or fewer filters."
        />
      }
    />
  );
}
