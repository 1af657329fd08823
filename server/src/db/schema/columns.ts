import { inArray } from 'drizzle-orm';
import {
  check,
  customType,
  timestamp,
  type AnyPgColumn,
  type CheckBuilder,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export function timestamptz(): PgTimestampBuilderInitial<''> {
  // Millisecond precision equals Date's, so a value read into a keyset cursor compares equal to its row.
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Text whose digit sequences sort by numeric value: "Room 9" precedes "Room 10". */
export const naturalText = customType<{ data: string }>({ dataType: () => 'text collate "natural_order"' });

/** Statuses are text with a CHECK: enum equality is not leakproof, so row-level security would disable its indexes. */
export function defineEnumCheck(name: string, column: AnyPgColumn, values: readonly string[]): CheckBuilder {
  return check(name, inArray(column, values).inlineParams());
}
