import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withSystemTransaction, type Database } from './db/database.ts';
import { installJobQueues } from './jobs/job-queue.ts';
import { allJobs } from './modules/index.ts';
import { formatError } from './process-lifecycle.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations and installs the job queues. Concurrent calls run one after another. */
export async function migrateDatabase(database: Database): Promise<void> {
  await withSystemTransaction(database, async (lockTransaction) => {
    await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('roomtrue migration'))`);
    await migrate(drizzle({ client: database }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installJobQueues(database, allJobs);
  });
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const { rows: tables } = await database.query(`select from pg_tables where tablename = '__drizzle_migrations'`);
  if (tables.length === 0) return 0;
  const { rows: migrations } = await database.query('select from drizzle.__drizzle_migrations');
  return migrations.length;
}

export async function assertDatabaseIsMigrated(database: Database): Promise<void> {
  const appliedCount = await countAppliedMigrations(database).catch((error: unknown) => {
    throw new Error(`DATABASE_URL names a database that cannot be used: ${formatError(error)}`);
  });
  const pendingCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length - appliedCount;
  if (pendingCount > 0) {
    throw new Error(`DATABASE_URL names a database with ${pendingCount} pending migrations; run \`npm run migrate\``);
  }
}
