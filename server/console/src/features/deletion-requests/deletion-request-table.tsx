import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { ShieldCheck, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatCount, formatDate } from '../../lib/format.ts';
import { ROLE_LABELS } from '../../lib/labels.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PersonSummary } from '../../ui/person-summary.tsx';
import { Table, type Column } from '../../ui/table.tsx';

type DeletionRequest = Schemas['DeletionRequest'];

const WARNING_DAY_COUNT = 7;

function renderDueDate({ dueAt }: DeletionRequest): ReactElement {
  const dayCount = differenceInCalendarDays(dueAt, new Date());
  return (
    <span className="flex flex-wrap items-center gap-x-2 whitespace-nowrap">
      {formatDate(dueAt)}
      <Badge tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}>
        {dayCount > 0 ? `In ${formatCount(dayCount, 'day')}` : 'Due now'}
      </Badge>
    </span>
  );
}

const PRIMARY_COLUMN: Column<DeletionRequest> = {
  header: 'Name',
  renderCell: (request) => <PersonSummary person={request} />,
};

const DETAIL_COLUMNS: Column<DeletionRequest>[] = [
  { header: 'Role', className: 'whitespace-nowrap', renderCell: ({ role }) => ROLE_LABELS[role] },
  {
    header: 'Requested',
    className: 'whitespace-nowrap',
    hasInlineHeader: true,
    renderCell: ({ requestedAt }) => formatDate(requestedAt),
  },
  { header: 'Due', className: 'w-56', hasInlineHeader: true, renderCell: renderDueDate },
];

interface DeletionRequestTableProps {
  requests: DeletionRequest[];
  onComplete(request: DeletionRequest): void;
}

export function DeletionRequestTable({ requests, onComplete }: DeletionRequestTableProps): ReactElement {
  return (
    <Table
      label="Deletion requests"
      rows={requests}
      getRowKey={({ userId }) => userId}
      primaryColumn={PRIMARY_COLUMN}
      detailColumns={DETAIL_COLUMNS}
      renderActions={(request) => (
        <Button icon={Trash2} aria-label={`Delete now: ${request.displayName}`} onClick={() => onComplete(request)}>
          <span className="@max-md:hidden">Delete now</span>
        </Button>
      )}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="positive"
          title="No open requests"
          description="When someone asks in the app, you get an email and the request appears here."
        />
      }
    />
  );
}
