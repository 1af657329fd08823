import { Plus, SearchX, Upload } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useDebouncedSearch } from '../../lib/use-debounced-search.ts';
import { ButtonLink } from '../../ui/button-link.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedView } from '../../ui/paged-view.tsx';
import { CreateUserDialog } from './create-user-dialog.tsx';
import { EditUserDialog } from './edit-user-dialog.tsx';
import { ResetPasswordDialog } from './reset-password-dialog.tsx';
import { ToggleActiveDialog } from './toggle-active-dialog.tsx';
import type { UserAction } from './user-menu.tsx';
import { UserTable } from './user-table.tsx';
import { UserToolbar, type UserFilter } from './user-toolbar.tsx';

const EMPTY_FILTER: UserFilter = { searchText: '', role: 'all', active: 'all' };

export default function UsersPage(): ReactElement {
  const [searchParams] = useSearchParams();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, searchText: searchParams.get('search') ?? '' });
  const [action, setAction] = useState<UserAction | { kind: 'create' }>();
  const query = {
    search: useDebouncedSearch(filter.searchText),
    role: filter.role === 'all' ? undefined : filter.role,
    active: filter.active === 'all' ? undefined : filter.active,
  };
  const usersQuery = usePagedQuery(['listUsers', query], (pageQuery) =>
    readBody(api.GET('/users', { params: { query: { ...query, ...pageQuery } } })),
  );

  function closeDialog(): void {
    setAction(undefined);
  }

  const emptyState = (
    <EmptyState icon={SearchX} title="Nobody found" description="Check the spelling, or look at everyone.">
      <Button onClick={() => setFilter(EMPTY_FILTER)}>Clear filters</Button>
    </EmptyState>
  );

  return (
    <>
      <PageHeader title="People" description="Who can sign in, and which listings they see.">
        <ButtonLink to="/import" icon={Upload}>
          Import
        </ButtonLink>
        <Button variant="brand" icon={Plus} onClick={() => setAction({ kind: 'create' })}>
          Add person
        </Button>
      </PageHeader>
      <UserToolbar filter={filter} onChange={setFilter} />
      <Card isFlush>
        <PagedView query={usersQuery}>
          {(users) => <UserTable users={users} emptyState={emptyState} onAction={setAction} />}
        </PagedView>
      </Card>
      {action?.kind === 'create' && <CreateUserDialog onClose={closeDialog} />}
      {action?.kind === 'edit' && <EditUserDialog user={action.user} onClose={closeDialog} />}
      {action?.kind === 'resetPassword' && <ResetPasswordDialog user={action.user} onClose={closeDialog} />}
      {action?.kind === 'toggleActive' && <ToggleActiveDialog user={action.user} onClose={closeDialog} />}
    </>
  );
}
