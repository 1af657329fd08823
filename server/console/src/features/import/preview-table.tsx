import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types.ts';
import { formatScope, LOCALE_LABELS, ROLE_LABELS } from '../../lib/labels.ts';
import { PersonSummary } from '../../ui/person-summary.tsx';
import { Table, type Column } from '../../ui/table.tsx';
import { RowStatus } from './row-status.tsx';

type Row = Schemas['UserImportRow'];

function hasError(row: Row, code: Schemas['UserImportErrorCode']): boolean {
  return row.errors.some((error) => error.code === code);
}

const PRIMARY_COLUMN: Column<Row> = { header: 'Name', renderCell: (row) => <PersonSummary person={row} /> };

const DETAIL_COLUMNS: Column<Row>[] = [
  { header: 'In the file', className: 'whitespace-nowrap', renderCell: (row) => `Row ${row.rowNumber}` },
  {
    header: 'Role',
    className: 'whitespace-nowrap',
    renderCell: (row) => (hasError(row, 'role_invalid') ? null : ROLE_LABELS[row.role]),
  },
  {
    header: 'Access',
    className: 'whitespace-nowrap',
    renderCell: (row) => formatScope(row.scopeAll, row.listings.length),
  },
  {
    header: 'Language',
    className: 'whitespace-nowrap',
    renderCell: (row) => (hasError(row, 'language_invalid') ? null : LOCALE_LABELS[row.locale]),
  },
  { header: 'Status', className: 'w-2/7', renderCell: (row) => <RowStatus errors={row.errors} /> },
];

export function PreviewTable({ rows }: { rows: Row[] }): ReactElement {
  return (
    <Table
      label="Preview"
      rows={rows}
      getRowKey={(row) => row.rowNumber}
      primaryColumn={PRIMARY_COLUMN}
      detailColumns={DETAIL_COLUMNS}
    />
  );
}
