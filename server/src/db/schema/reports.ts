import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { timestamptz } from './columns.ts';
import { inspections } from './inspections.ts';
import { defineListingForeignKey, defineParentForeignKey, listingScopeColumns } from './listings.ts';
import { definePolicies, isManagerInScope } from './policies.ts';

export const reportShares = pgTable(
  'report_shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    inspectionId: uuid().notNull(),
    tokenHash: text().notNull().unique('report_shares_token_hash_key'),
    includesProblemReports: boolean().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    revokedAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('report_shares', table),
    defineParentForeignKey('report_shares_inspection_fk', [table.listingId, table.inspectionId], inspections),
    index('report_shares_inspection_index').on(table.inspectionId),
    ...definePolicies({ select: isManagerInScope, insert: isManagerInScope, update: isManagerInScope }),
  ],
);
