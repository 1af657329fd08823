import { isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database.ts';
import { listings, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { UnprocessableError } from '../../../http/errors.ts';
import { emailSchema } from '../fields.ts';
import { createUser } from '../users/create-user.ts';
import { getListingKey, parseRecord, type ListingIndex } from './parse-record.ts';
import { readCsv } from './read-csv.ts';
import type { ImportPreview, ImportResult, ImportRow } from './schemas.ts';

async function loadListingIndex(tx: Transaction): Promise<ListingIndex> {
  const rows = await tx
    .select({ id: listings.id, name: listings.name })
    .from(listings)
    .where(isNull(listings.deletedAt));
  return new Map(rows.map((listing) => [getListingKey(listing.name), listing]));
}

/** Row-level security hides other organizations' users, so only an insert, rolled back here, detects their emails. */
async function findAvailableEmails({ tx, user }: RequestContext, emails: string[]): Promise<Set<string | null>> {
  if (emails.length === 0) return new Set();

  await tx.execute(sql`savepoint email_check`);
  const insertedRows = await tx
    .insert(users)
    .values(
      emails.map((email) => ({
        orgId: user.orgId,
        displayName: '',
        email,
        role: 'reporter' as const,
        scopeAll: false,
      })),
    )
    .onConflictDoNothing()
    .returning({ email: users.email });
  await tx.execute(sql`rollback to savepoint email_check`);
  return new Set(insertedRows.map(({ email }) => email));
}

async function addEmailConflictErrors(context: RequestContext, rows: ImportRow[]): Promise<void> {
  const rowsWithEmail = rows.filter(({ email }) => emailSchema.safeParse(email).success);
  const availableEmails = await findAvailableEmails(
    context,
    rowsWithEmail.map(({ email }) => email),
  );
  const previousEmails = new Set<string>();

  for (const { email, errors } of rowsWithEmail) {
    if (!availableEmails.has(email)) {
      errors.push({ code: 'email_taken', value: email });
    } else if (previousEmails.has(email)) {
      errors.push({ code: 'email_duplicate', value: email });
    }
    previousEmails.add(email);
  }
}

export async function previewUserImport(context: RequestContext, csv: string): Promise<ImportPreview> {
  const { records, ignoredColumns } = readCsv(csv);
  const listingIndex = await loadListingIndex(context.tx);
  const rows = records.map((record) => parseRecord(record, listingIndex));
  await addEmailConflictErrors(context, rows);
  return { rows, ignoredColumns };
}

/** Creates every user of `csv`, or none if any row has an error. */
export async function importUsers(context: RequestContext, csv: string): Promise<ImportResult> {
  const { rows } = await previewUserImport(context, csv);
  const rowErrors = rows.flatMap(({ rowNumber, errors }) =>
    errors.slice(0, 1).map(({ code }) => `row ${rowNumber}: ${code}`),
  );
  if (rowErrors.length > 0) {
    throw new UnprocessableError('import_rows_invalid', `csv has invalid rows (${rowErrors.join(', ')})`);
  }

  // Users are created one at a time, so that hashing their passwords leaves threads free for other requests.
  const items: ImportResult['items'] = [];
  for (const row of rows) {
    const { displayName, email, role, scopeAll, locale } = row;
    const listingIds = row.listings.map(({ id }) => id);
    items.push(await createUser(context, { displayName, email, role, scopeAll, locale, listingIds }));
  }
  return { items };
}
