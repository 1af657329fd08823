import type { TestServer } from './start-test-server.ts';

/** Every row of every table as text, the job queue's included. */
export async function dumpDatabase({ database }: TestServer): Promise<string> {
  const tables = await database.query<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const statement = tables.rows
    .map(({ name }) => `select source::text as line from ${name} source`)
    .join(' union all ');
  const { rows } = await database.query<{ line: string }>(statement);
  return rows.map(({ line }) => line).join('\n');
}
