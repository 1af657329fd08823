import { Building2, KeyRound, ScrollText, Share2, UserRound, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatDateTime } from '../../lib/format.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Table, type Column } from '../../ui/table.tsx';
import type { Tone } from '../../ui/tones.ts';
import { describeEvent } from './describe-event.ts';

type AuditEvent = Schemas['AuditEvent'];

const APPEARANCE_BY_CATEGORY: Record<Schemas['AuditCategory'], { icon: LucideIcon; tone: Tone }> = {
  account: { icon: UserRound, tone: 'info' },
  access: { icon: KeyRound, tone: 'warning' },
  sharing: { icon: Share2, tone: 'positive' },
  organization: { icon: Building2, tone: 'brand' },
};

const PRIMARY_COLUMN: Column<AuditEvent> = {
  header: 'Event',
  renderCell: (event) => (
    <span className="flex items-center gap-3">
      <IconTile size="small" {...APPEARANCE_BY_CATEGORY[event.category]} />
      {describeEvent(event)}
    </span>
  ),
};

const DETAIL_COLUMNS: Column<AuditEvent>[] = [
  {
    header: 'By',
    className: 'w-1/5',
    hasInlineHeader: true,
    renderCell: ({ actor }) => actor?.displayName ?? 'System',
  },
  {
    header: 'When',
    className: 'w-52 whitespace-nowrap text-muted',
    renderCell: ({ createdAt }) => <time dateTime={createdAt}>{formatDateTime(createdAt)}</time>,
  },
];

export function AuditEventTable({ events }: { events: AuditEvent[] }): ReactElement {
  return (
    <Table
      label="Events"
      rows={events}
      getRowKey={({ id }) => id}
      primaryColumn={PRIMARY_COLUMN}
      detailColumns={DETAIL_COLUMNS}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title="Nothing recorded yet"
          description="Changes of this kind appear here as soon as someone makes one."
        />
      }
    />
  );
}
