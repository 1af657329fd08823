import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../api/types.ts';
import { useCurrentUser } from '../../lib/current-user.ts';
import { formatScope, ROLE_LABELS } from '../../lib/labels.ts';
import { PersonSummary } from '../../ui/person-summary.tsx';
import { Table, type Column } from '../../ui/table.tsx';
import { UserMenu, type UserAction } from './user-menu.tsx';
import { UserStatusBadge } from './user-status-badge.tsx';

const DETAIL_COLUMNS: Column<Schemas['User']>[] = [
  { header: 'Role', className: 'w-1/6 whitespace-nowrap', renderCell: (user) => ROLE_LABELS[user.role] },
  {
    header: 'Access',
    className: 'w-1/6 whitespace-nowrap',
    renderCell: (user) => formatScope(user.scopeAll, user.listingCount),
  },
  { header: 'Status', className: 'w-1/6', renderCell: (user) => <UserStatusBadge user={user} /> },
];

interface UserTableProps {
  users: Schemas['User'][];
  emptyState: ReactNode;
  onAction(action: UserAction): void;
}

export function UserTable({ users, emptyState, onAction }: UserTableProps): ReactElement {
  const currentUser = useCurrentUser();

  return (
    <Table
      label="People"
      rows={users}
      getRowKey={(user) => user.id}
      primaryColumn={{
        header: 'Name',
        renderCell: (user) => (
          <button type="button" onClick={() => onAction({ kind: 'edit', user })} className="block w-full rounded-r2">
            <span className="sr-only">Edit</span>
            <PersonSummary person={user} isCurrentUser={user.id === currentUser.id} />
          </button>
        ),
      }}
      detailColumns={DETAIL_COLUMNS}
      renderActions={(user) => <UserMenu user={user} onAction={onAction} />}
      emptyState={emptyState}
    />
  );
}
