import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withSystemTransaction, type Database } from './db/database.ts';
import { installJobQueues } from './jobs/job-queue.ts';
import { allJobs } from './modules/index.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations and installs the job queues. Concurrent calls run one after another. */
export async function migrateDatabase(database: Database): Promise<void> {
  await withSystemTransaction(database, async (lockTransaction) => {
    await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('roomtrue migration'))`);
    await migrate(drizzle({ client: database }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installJobQueues(database, allJobs);
  });
}
