import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabaseWithCopies } from '../../dev/databases.ts';
import { createDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { migrateDatabase } from '../../src/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each Vitest worker copies. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const templateDatabaseUrl = await createTemporaryDatabase();
  const database = createDatabase(templateDatabaseUrl, createLogger('silent'));
  await migrateDatabase(database);
  await database.end();

  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabaseWithCopies(templateDatabaseUrl);
}
