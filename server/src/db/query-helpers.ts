import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** For statements that always yield a row, such as INSERT … RETURNING and aggregates. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received rowCount=${rows.length}`);
  }
  return row;
}

/** Substring match on a `searchText` column, ignoring case and accents. `query` has no wildcard characters. */
export function buildSearchCondition(searchTextColumn: AnyPgColumn, query: string): SQL {
  return sql`strpos(${searchTextColumn}, normalize_search_text(${query})) > 0`;
}

/** Binds `ids` as one array parameter, where inArray binds one parameter per id. */
export function buildIdCondition(column: AnyPgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === '23505' && cause.constraint === constraintName;
}
