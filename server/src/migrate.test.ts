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

it('migrates an empty database when run twice at once', async () => {
  const database = await createEmptyDatabase();

  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  await expect(assertDatabaseIsMigrated(database)).resolves.toBeUndefined();
});

it('names the command to run for a database with pending migrations', async () => {
  await expect(assertDatabaseIsMigrated(await createEmptyDatabase())).rejects.toThrow('run `npm run migrate`');
});
