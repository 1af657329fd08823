import { useState, type ReactElement } from 'react';
import { api } from '../../api/client.ts';
import { readBody } from '../../api/http.ts';
import type { Schemas } from '../../api/types.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { Card } from '../../ui/card.tsx';
import { FilterChips } from '../../ui/filter-chips.tsx';
import type { Option } from '../../ui/option.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedView } from '../../ui/paged-view.tsx';
import { AuditEventTable } from './audit-event-table.tsx';

type CategoryFilter = Schemas['AuditCategory'] | 'all';

const CATEGORY_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'account', label: 'Accounts' },
  { value: 'access', label: 'Access' },
  { value: 'sharing', label: 'Sharing' },
  { value: 'organization', label: 'Organization' },
];

export default function AuditLogPage(): ReactElement {
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const category = filter === 'all' ? undefined : filter;
  const eventsQuery = usePagedQuery(['listAuditEvents', category], (pageQuery) =>
    readBody(api.GET('/audit-events', { params: { query: { category, ...pageQuery } } })),
  );

  return (
    <>
      <PageHeader title="Audit log" description="Every change to accounts, access and sharing, newest first." />
      <FilterChips label="Category" options={CATEGORY_OPTIONS} value={filter} onChange={setFilter} />
      <Card isFlush>
        <PagedView query={eventsQuery}>{(events) => <AuditEventTable events={events} />}</PagedView>
      </Card>
    </>
  );
}
