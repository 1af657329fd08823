import { parse } from 'date-fns/parse';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Database } from '../../src/db/database.ts';
import type { WorkerDependencies } from '../../src/dependencies.ts';
import { completeDeletionRequest } from '../../src/modules/accounts/deletion/complete-deletion.ts';
import { requestDataDeletion } from '../../src/modules/accounts/deletion/deletion-requests.ts';
import { deleteListing } from '../../src/modules/inspections/delete-listing.ts';
import { runQueuedJobs } from '../run-queued-jobs.ts';
import { PAST_INSPECTIONS, TODAY_INSPECTIONS } from './inspection-data.ts';
import { LISTINGS } from './listing-data.ts';
import { createSeedEnvironment, runAsUser, type SeedEnvironment } from './seed-environment.ts';
import { seedInspection } from './seed-inspection.ts';
import { getListingByName, seedListing } from './seed-listing.ts';
import { seedStaff, type Staff } from './seed-staff.ts';

/** Leaves a "(deleted)" listing and a "Former staff" name in the history, and one pending deletion request. */
async function seedDeletions(environment: SeedEnvironment, staff: Staff): Promise<void> {
  await runAsUser(environment, staff.formerReporter, (context) => requestDataDeletion(context, undefined));
  await runAsUser(environment, staff.leavingReporter, (context) => requestDataDeletion(context, undefined));
  await runAsUser(environment, staff.admin, async (context) => {
    await completeDeletionRequest(context, staff.formerReporter.id);
    await deleteListing(context, (await getListingByName(context, 'Pier House')).id);
  });
}

async function seedOrganization(environment: SeedEnvironment, now: Date): Promise<void> {
  const { clock } = environment;
  clock.setTime(subDays(now, 21));
  const staff = await seedStaff(environment);
  for (const [name, data] of Object.entries(LISTINGS)) {
    await runAsUser(environment, staff.manager, (context) => seedListing(context, staff, name, data));
  }

  for (const inspection of PAST_INSPECTIONS) {
    clock.setTime(parse(inspection.time, 'HH:mm', subDays(now, inspection.daysAgo)));
    await seedInspection(environment, staff, { approver: 'manager', ...inspection });
  }
  clock.setTime(subDays(now, 1));
  await seedDeletions(environment, staff);

  for (const inspection of TODAY_INSPECTIONS) {
    clock.setTime(subMinutes(now, inspection.minutesAgo));
    await seedInspection(environment, staff, inspection);
  }
  await runQueuedJobs(environment);
}

async function hasRows(database: Database, query: string): Promise<boolean> {
  return (await database.query(query)).rowCount !== 0;
}

/** Fills a database that has no organization, and leaves any other unchanged. */
export async function seedDatabase(dependencies: WorkerDependencies): Promise<void> {
  const { database, clock } = dependencies;
  // The seed spans many transactions, so a marker table exists while it runs. Finding one means it was interrupted.
  if (await hasRows(database, "select from pg_tables where tablename = 'unfinished_seed'")) {
    await database.query('truncate organizations, pgboss.job cascade');
  }
  if (await hasRows(database, 'select from organizations limit 1')) return;

  await database.query('create table if not exists unfinished_seed ()');
  await seedOrganization(createSeedEnvironment(dependencies), clock.now());
  await database.query('drop table unfinished_seed');
}
