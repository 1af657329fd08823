import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/roomtrue_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function queryMaintenanceDatabase(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const connectionString = replaceDatabaseName(DEV_DATABASE_URL, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfAbsent(): Promise<void> {
  const { rowCount } = await queryMaintenanceDatabase('select from pg_database where datname = $1', [
    getDatabaseName(DEV_DATABASE_URL),
  ]);
  if (rowCount === 0) await createDatabaseAt(DEV_DATABASE_URL, 'template0');
}

async function createDatabaseAt(databaseUrl: string, quotedTemplateName: string): Promise<void> {
  await queryMaintenanceDatabase(
    `create database ${quoteDatabaseName(databaseUrl)} template ${quotedTemplateName} encoding 'UTF8'`,
  );
}

/** Creates a database on the server of DEV_DATABASE_URL, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `roomtrue_test_${randomBytes(8).toString('hex')}`);
  await createDatabaseAt(databaseUrl, templateUrl ? quoteDatabaseName(templateUrl) : 'template0');
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(`drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
}
