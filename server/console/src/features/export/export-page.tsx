import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner';
import { api } from '../../api/client.ts';
import { getErrorMessage } from '../../api/error-messages.ts';
import { readBody } from '../../api/http.ts';
import type { RequestQuery } from '../../api/types.ts';
import { downloadFile } from '../../lib/download-file.ts';
import { useDebouncedSearch } from '../../lib/use-debounced-search.ts';
import { Button } from '../../ui/button.tsx';
import { Callout } from '../../ui/callout.tsx';
import { Card } from '../../ui/card.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ExportFilterCard } from './export-filter-card.tsx';
import { getExportFileName, getMonthRange, isRangeReversed, type ExportFilter } from './export-filter.ts';
import { InspectionTable } from './inspection-table.tsx';

const PREVIEW_ROW_COUNT = 6;

function buildQuery({ fromDate, toDate, status, searchText }: ExportFilter): RequestQuery<'exportInspections'> {
  return {
    fromDate: fromDate || undefined,
    toDate: toDate || undefined,
    status: status === 'all' ? undefined : status,
    search: searchText,
  };
}

async function downloadHistory(filter: ExportFilter): Promise<void> {
  const csv = await readBody(api.GET('/inspection-export', { params: { query: buildQuery(filter) }, parseAs: 'blob' }));
  downloadFile(getExportFileName(filter), csv);
}

export default function ExportPage(): ReactElement {
  const [filter, setFilter] = useState<ExportFilter>(() => ({
    ...getMonthRange(new Date()),
    status: 'all',
    searchText: '',
  }));
  const searchText = useDebouncedSearch(filter.searchText);
  const query = { ...buildQuery({ ...filter, searchText }), limit: PREVIEW_ROW_COUNT };
  const previewQuery = useQuery({
    queryKey: ['listInspections', query],
    queryFn: () => readBody(api.GET('/inspections', { params: { query } })),
    placeholderData: keepPreviousData,
  });
  const mutation = useMutation({ mutationFn: downloadHistory, onSuccess: () => toast.success('History exported') });
  const hasNoRows = isRangeReversed(filter) || previewQuery.data?.items.length === 0;

  return (
    <>
      <PageHeader title="Export history" description="Who inspected what, and when, as a spreadsheet for payroll.">
        <Button
          variant="brand"
          icon={Download}
          disabled={hasNoRows}
          isPending={mutation.isPending}
          onClick={() => mutation.mutate(filter)}
        >
          Download CSV
        </Button>
      </PageHeader>
      {mutation.error && <Callout tone="critical">{getErrorMessage(mutation.error)}</Callout>}
      <ExportFilterCard filter={filter} onChange={setFilter} />
      <Card
        isFlush
        title="Preview"
        description="The newest matches. The file has all of them, with times in each listing’s own timezone."
      >
        <QueryView query={previewQuery}>{({ items }) => <InspectionTable inspections={items} />}</QueryView>
      </Card>
    </>
  );
}
