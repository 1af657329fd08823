import { clsx } from 'clsx';
import type { Key, ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  renderCell(row: Row): ReactNode;
  className?: string;
  /** Shows the header before the cell in a narrow Card, for a value that is ambiguous without it. */
  hasInlineHeader?: boolean;
}

interface TableProps<Row> {
  label: string;
  rows: Row[];
  getRowKey(row: Row): Key;
  primaryColumn: Column<Row>;
  /** In a narrow Card, their cells move below the primary cell. */
  detailColumns: Column<Row>[];
  renderActions?(row: Row): ReactNode;
  emptyState?: ReactNode;
}

export function Table<Row>(props: TableProps<Row>): ReactNode {
  const { label, rows, getRowKey, primaryColumn, detailColumns, renderActions, emptyState } = props;
  if (rows.length === 0) return emptyState;

  return (
    <table aria-label={label} className="w-full text-left wrap-anywhere">
      <thead className="bg-inset text-t3 whitespace-nowrap text-muted">
        <tr className="h-10 *:px-4 *:font-medium *:first:pl-5">
          <th className={primaryColumn.className}>{primaryColumn.header}</th>
          {detailColumns.map(({ header, className }) => (
            <th key={header} className={clsx('@max-3xl:hidden', className)}>
              {header}
            </th>
          ))}
          {renderActions && (
            <th className="w-0">
              <span className="sr-only">Actions</span>
            </th>
          )}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={getRowKey(row)} className="h-13 border-t border-divider hover:bg-inset">
            <td className="py-2 pr-4 pl-5 @max-3xl:py-3">
              {primaryColumn.renderCell(row)}
              <dl className="mt-1.5 flex flex-wrap items-center gap-x-3 gap-y-1 pl-11 text-t3 text-muted @3xl:hidden">
                {detailColumns.map(({ header, renderCell, hasInlineHeader }) => (
                  <div key={header} className="flex items-baseline gap-1 has-[dd:empty]:hidden">
                    <dt className={hasInlineHeader ? 'shrink-0' : 'sr-only'}>{header}</dt>
                    <dd>{renderCell(row)}</dd>
                  </div>
                ))}
              </dl>
            </td>
            {detailColumns.map(({ header, renderCell, className }) => (
              <td key={header} className={clsx('px-4 py-2 @max-3xl:hidden', className)}>
                {renderCell(row)}
              </td>
            ))}
            {renderActions && <td className="py-2 pr-3 text-right">{renderActions(row)}</td>}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
