import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/roomtrue_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function generateDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `${namePrefix}_${randomBytes(8).toString('hex')}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function queryMaintenanceDatabase(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult<{ datname: string }>> {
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

/** Creates an empty database on the server of DEV_DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = generateDatabaseUrl('roomtrue_test');
  await createDatabaseAt(databaseUrl, 'template0');
  return databaseUrl;
}

/** Returns the URL of a copy whose commits do not wait for the disk. */
export async function copyTemporaryDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = generateDatabaseUrl(getDatabaseName(templateUrl));
  await createDatabaseAt(databaseUrl, quoteDatabaseName(templateUrl));
  await queryMaintenanceDatabase(`alter database ${quoteDatabaseName(databaseUrl)} set synchronous_commit = off`);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(`drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
}

export async function dropDatabaseWithCopies(templateUrl: string): Promise<void> {
  const { rows } = await queryMaintenanceDatabase('select datname from pg_database where starts_with(datname, $1)', [
    getDatabaseName(templateUrl),
  ]);
  for (const { datname } of rows) await dropDatabase(replaceDatabaseName(templateUrl, datname));
}
