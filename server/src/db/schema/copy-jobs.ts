import { integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { defineListingForeignKey, defineParentForeignKey, listings, listingScopeColumns } from './listings.ts';
import { definePolicies, isManagerInScope } from './policies.ts';
import { referenceSnapshots } from './references.ts';

export const COPY_TARGET_STATUSES = ['pending', 'created', 'name_taken', 'failed'] as const;

/** listingId is the source listing. Every copy is made from snapshotId, whatever is edited while the job runs. */
export const copyJobs = pgTable(
  'copy_jobs',
  {
    id: uuid().primaryKey(),
    ...listingScopeColumns,
    snapshotId: uuid().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    defineListingForeignKey('copy_jobs', table),
    defineParentForeignKey('copy_jobs_snapshot_fk', [table.listingId, table.snapshotId], referenceSnapshots),
    unique('copy_jobs_listing_id_id_key').on(table.listingId, table.id),
    ...definePolicies({ select: isManagerInScope, insert: isManagerInScope }),
  ],
);

/** One requested name of a copy job. */
export const copyTargets = pgTable(
  'copy_targets',
  {
    copyJobId: uuid().notNull(),
    sortOrder: integer().notNull(),
    ...listingScopeColumns,
    name: text().notNull(),
    status: text({ enum: COPY_TARGET_STATUSES }).notNull().default('pending'),
    createdListingId: uuid().references(() => listings.id),
  },
  (table) => [
    primaryKey({ columns: [table.copyJobId, table.sortOrder] }),
    defineListingForeignKey('copy_targets', table),
    defineParentForeignKey('copy_targets_copy_job_fk', [table.listingId, table.copyJobId], copyJobs),
    defineEnumCheck('copy_targets_status_check', table.status, COPY_TARGET_STATUSES),
    ...definePolicies({ select: isManagerInScope, insert: isManagerInScope }),
  ],
);
