import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createDatabase } from './db/database.ts';
import { createLogger } from './logger.ts';
import { assertDatabaseIsMigrated, migrateDatabase } from './migrate.ts';

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await database.end();
    await dropDatabase(databaseUrl);
  });
  return database;
}

async function applyFirstMigrations(database, migrationCount) {
  const directory = await mkdtemp(join(tmpdir(), 'roomtrue-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL('../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }));
  await migrate(drizzle({ client: database }), { migrationsFolder: directory });
}

it('migrates an empty database when run twice at once', async () => {
  const database = await createEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  await expect(assertDatabaseIsMigrated(database)).resolves.toBeUndefined();
});

it('counts the inspections that version 1.0.0 stored', async () => {
  const database = await createEmptyDatabase();
  await applyFirstMigrations(database, 3);
  await database.query(await readFile(new URL('../tests/fixtures/databases/1.0.0.sql', import.meta.url), 'utf8'));

  await migrateDatabase(database);

  const { rows } = await database.query('select submitted_count, flagged_count from daily_inspection_counts');
  expect(rows).toEqual([{ submitted_count: 2, flagged_count: 1 }]);
});

it('names the command to run for a database with pending migrations', async () => {
  await expect(assertDatabaseIsMigrated(await createEmptyDatabase())).rejects.toThrow('run `npm run migrate`');
});
