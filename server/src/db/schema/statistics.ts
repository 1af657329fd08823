import { sql } from 'drizzle-orm';
import { date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { organizations } from './accounts.ts';
import { definePolicies, hasAdminRole, isInOrganization } from './policies.ts';

/** Written only by the triggers on `inspections`, so that the overview reads one row per day. */
export const dailyInspectionCounts = pgTable(
  'daily_inspection_counts',
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    localDate: date().notNull(),
    submittedCount: integer().notNull(),
    /** The submitted inspections that ever had a flagged room. */
    flaggedCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.localDate] }),
    ...definePolicies({ select: sql`${isInOrganization} and ${hasAdminRole}` }),
  ],
);
