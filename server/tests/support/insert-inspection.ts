import { randomUUID } from 'node:crypto';
import { withSystemTransaction } from '../../src/db/database.ts';
import { inspections } from '../../src/db/schema/index.ts';
import { getLocalDate } from '../../src/modules/listings/timezones.ts';
import type { TestUser } from './account-factories.ts';
import type { TestListing } from './listing-factories.ts';
import type { TestServer } from './start-test-server.ts';

type InspectionOptions = { listing: TestListing; reporter: TestUser } & Partial<typeof inspections.$inferInsert>;

/** Inserts an inspection row without room checks or photos, for tests of lists and counts. Returns its id. */
export async function insertInspection(
  server: TestServer,
  { listing, reporter, startedAt = server.clock.now(), ...values }: InspectionOptions,
): Promise<string> {
  const id = randomUUID();
  await withSystemTransaction(server.database, (tx) =>
    tx.insert(inspections).values({
      id,
      orgId: reporter.orgId,
      listingId: listing.id,
      snapshotId: listing.snapshotId,
      reporterId: reporter.id,
      startedAt,
      localDate: getLocalDate(startedAt, 'UTC'),
      ...values,
    }),
  );
  return id;
}
