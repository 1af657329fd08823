import Papa from 'papaparse';
import { UnprocessableError } from '../../../http/errors.ts';
import type { ImportError } from './schemas.ts';
import { findColumnName, type ColumnName } from './vocabulary.ts';

const MAX_ROW_COUNT = 500;
const MAX_HEADER_ROW_NUMBER = 50;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvRecord {
  rowNumber: number;
  cells: Partial<Record<ColumnName, string>>;
  /** Set if the row's cells cannot be assigned to columns reliably. */
  syntaxError?: ImportError;
}

interface Header {
  delimiter: string;
  rowIndex: number;
  labels: string[];
}

function isHeaderRow(labels: string[]): boolean {
  const columnNames = labels.map(findColumnName);
  return columnNames.includes('email') && (columnNames.includes('name') || columnNames.includes('firstName'));
}

/** The delimiter is the one that yields a header row. Papa Parse's own guess is misled by a title above the header. */
function findHeader(csv: string): Header {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(csv, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data;
    const labels = rows.find(isHeaderRow);
    if (labels) return { delimiter, rowIndex: rows.indexOf(labels), labels: labels.map((label) => label.trim()) };
  }
  throw new UnprocessableError('csv_header_missing', 'csv has no header row with the columns "Name" and "Email"');
}

function getColumnIndexes(labels: string[]): Map<ColumnName, number> {
  const columnIndexes = new Map<ColumnName, number>();
  for (const [index, label] of labels.entries()) {
    const columnName = findColumnName(label);
    if (!columnName) continue;
    if (columnIndexes.has(columnName)) {
      throw new UnprocessableError('csv_column_duplicate', `csv has more than one column for "${label}"`);
    }
    columnIndexes.set(columnName, index);
  }
  return columnIndexes;
}

function findSyntaxError(row: string[], labels: string[], hasQuoteError: boolean): ImportError | undefined {
  if (hasQuoteError) return { code: 'quote_invalid', value: '' };

  const extraCell = row.slice(labels.findLastIndex(Boolean) + 1).find(Boolean);
  return extraCell ? { code: 'cell_without_header', value: extraCell } : undefined;
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new UnprocessableError('csv_empty', 'csv has no rows below its header row');
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw new UnprocessableError('csv_too_many_rows', `csv has rowCount=${rowCount}; the limit is ${MAX_ROW_COUNT}`);
  }
}

export function readCsv(text: string): { records: CsvRecord[]; ignoredColumns: string[] } {
  // Decoding a workbook or a file in another encoding as UTF-8 yields these characters.
  if (/[\0\uFFFD\p{Surrogate}]/u.test(text)) {
    throw new UnprocessableError('csv_encoding_invalid', 'csv is not UTF-8 text; save the file as "CSV UTF-8"');
  }
  const csv = text.normalize().replaceAll(/\r\n?/g, '\n');
  const header = findHeader(csv);
  const columnIndexes = [...getColumnIndexes(header.labels)];

  const { data, errors } = Papa.parse<string[]>(csv, { delimiter: header.delimiter, transform: (cell) => cell.trim() });
  const quoteErrorRowIndexes = new Set(errors.map((error) => error.row));
  const rows = [...data.entries()].slice(header.rowIndex + 1).filter(([, row]) => row.some(Boolean));
  assertRowCount(rows.length);

  return {
    records: rows.map(([rowIndex, row]) => ({
      rowNumber: rowIndex + 1,
      cells: Object.fromEntries(columnIndexes.map(([columnName, index]) => [columnName, row[index]])),
      syntaxError: findSyntaxError(row, header.labels, quoteErrorRowIndexes.has(rowIndex)),
    })),
    ignoredColumns: header.labels.filter((label) => label && !findColumnName(label)),
  };
}
