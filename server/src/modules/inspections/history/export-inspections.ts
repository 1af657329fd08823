import { pipeline } from 'node:stream/promises';
import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Papa from 'papaparse';
import { withUserTransaction, type AuthenticatedUser, type Database } from '../../../db/database.ts';
import type { RequestContext } from '../../../dependencies.ts';
import type { ResponseWriter } from '../../../http/route.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import type { InspectionSummary } from '../schemas.ts';
import { listInspections } from './list-inspections.ts';
import type { HistoryFilter, HistoryQuery } from './schemas.ts';

const PAGE_SIZE = 500;
const HEADER = ['Date', 'Listing', 'Person', 'Status', 'Started', 'Submitted', 'Minutes', 'Approved', 'Timezone', 'ID'];
/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type CsvRow = (string | number | null)[];

/** Returns `yyyy-MM-dd HH:mm`. Formatting a TZDate instead would double the duration of an export. */
function formatLocalTime(time: Date | null, timezone: string): string | null {
  return time && addMinutes(time, tzOffset(timezone, time)).toISOString().slice(0, 16).replace('T', ' ');
}

function convertToCsvRow(inspection: InspectionSummary): CsvRow {
  const { listing, startedAt, submittedAt } = inspection;
  return [
    inspection.localDate,
    listing.deletedAt ? `${listing.name} (deleted)` : listing.name,
    inspection.reporter.displayName,
    inspection.discardedAt ? 'discarded' : inspection.status,
    formatLocalTime(startedAt, listing.timezone),
    formatLocalTime(submittedAt, listing.timezone),
    submittedAt && differenceInMinutes(submittedAt, startedAt, { roundingMethod: 'round' }),
    formatLocalTime(inspection.approvedAt, listing.timezone),
    listing.timezone,
    inspection.id,
  ];
}

function formatCsvLines(rows: CsvRow[]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

async function* generateCsv(
  database: Database,
  user: AuthenticatedUser,
  filter: HistoryFilter,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvLines([HEADER]);

  const query: HistoryQuery = { ...filter, limit: PAGE_SIZE };
  do {
    const page = await withUserTransaction(database, user, (tx) => listInspections({ tx, user }, query));
    yield formatCsvLines(page.items.map(convertToCsvRow));
    query.cursor = page.nextCursor ?? undefined;
  } while (query.cursor);
}

/** Streams one page per transaction, so memory is constant and a slow client holds no database connection. */
export async function exportInspections(context: RequestContext, filter: HistoryFilter): Promise<ResponseWriter> {
  await recordAuditEvent(context, { action: 'history_exported' });
  return (response, { database }) =>
    pipeline(generateCsv(database, context.user, filter), response.attachment('inspections.csv'));
}
