import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgPolicy,
  pgTable,
  real,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { defineListingForeignKey, defineParentForeignKey, listingScopeColumns } from './listings.ts';
import { applicationRole, definePolicies, hasManagerRole, isInScope, isManagerInScope } from './policies.ts';
import { referenceSnapshots, rooms } from './references.ts';

export const INSPECTION_STATUSES = ['in_progress', 'submitted', 'needs_retake', 'approved'] as const;
export const UNDER_REVIEW_STATUSES: InspectionStatus[] = ['submitted', 'needs_retake'];
export const ROOM_CHECK_STATUSES = [
  'pending',
  'comparing',
  'passed',
  'flagged',
  'accepted',
  'retake_requested',
  'error',
] as const;
export const RETAKE_STATUSES = ['open', 'fulfilled', 'canceled'] as const;

export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];
export type RoomCheckStatus = (typeof ROOM_CHECK_STATUSES)[number];

const canWriteInspection = sql`${isInScope} and (status <> 'approved' or ${hasManagerRole})`;

export const inspections = pgTable(
  'inspections',
  {
    id: uuid().primaryKey(),
    ...listingScopeColumns,
    snapshotId: uuid().notNull(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: INSPECTION_STATUSES }).notNull().default('in_progress'),
    /** Incremented by every change, so that a Manager's decision can name the state that it was made on. */
    revision: integer().notNull().default(1),
    /** Device time minus server time at the start. startedAt and submittedAt are already corrected. */
    clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
    /** The date of startedAt in the listing's timezone. */
    localDate: date().notNull(),
    startedAt: timestamptz().notNull(),
    submittedAt: timestamptz(),
    approvedBy: uuid().references(() => users.id),
    approvedAt: timestamptz(),
    discardedAt: timestamptz(),

    // The remaining columns summarize child rows so that lists and counts read this table alone.
    flaggedRoomCount: integer().notNull().default(0),
    /** Rooms that are neither passed nor accepted. */
    unresolvedRoomCount: integer().notNull().default(0),
    hasProblemReports: boolean().notNull().default(false),
    /** Rooms that were flagged or sent for a retake at any time after submission. */
    everFlaggedRoomIds: uuid().array().notNull().default([]),
    managersNotifiedAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('inspections', table),
    defineParentForeignKey('inspections_snapshot_fk', [table.listingId, table.snapshotId], referenceSnapshots),
    unique('inspections_listing_id_id_key').on(table.listingId, table.id),
    defineEnumCheck('inspections_status_check', table.status, INSPECTION_STATUSES),
    index('inspections_history_index').on(table.orgId, table.localDate, table.startedAt, table.id),
    index('inspections_status_index').on(table.orgId, table.status, table.localDate, table.startedAt, table.id),
    // The next three hold orgId and listingId, which the policy reads, so that scanning them needs no table access.
    index('inspections_listing_index').on(table.listingId, table.localDate, table.startedAt, table.id, table.orgId),
    index('inspections_reporter_index').on(
      table.reporterId,
      table.localDate,
      table.startedAt,
      table.id,
      table.orgId,
      table.listingId,
    ),
    index('inspections_flagged_index')
      .on(table.orgId, table.localDate, table.listingId, table.everFlaggedRoomIds)
      .where(sql`submitted_at is not null and ever_flagged_room_ids <> '{}'`),
    index('inspections_unfinished_index')
      .on(table.orgId, table.status, table.listingId)
      .where(sql`status <> 'approved' and discarded_at is null`),
    index('inspections_review_queue_index')
      .on(table.orgId, table.submittedAt, table.id)
      .where(sql`status in ('submitted', 'needs_retake')`),
    ...definePolicies({ select: isInScope, insert: canWriteInspection }),
    // A Reporter locks an approved inspection to store a late photo, but cannot write one.
    pgPolicy('allow_update', { for: 'update', to: applicationRole, using: isInScope, withCheck: canWriteInspection }),
  ],
);

export const roomChecks = pgTable(
  'room_checks',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    inspectionId: uuid().notNull(),
    roomId: uuid().notNull(),
    status: text({ enum: ROOM_CHECK_STATUSES }).notNull().default('pending'),
    score: real(),
    acceptedBy: uuid().references(() => users.id),
    acceptedAt: timestamptz(),
    acceptanceNote: text(),
  },
  (table) => [
    defineListingForeignKey('room_checks', table),
    defineParentForeignKey('room_checks_inspection_fk', [table.listingId, table.inspectionId], inspections),
    defineParentForeignKey('room_checks_room_fk', [table.listingId, table.roomId], rooms),
    unique('room_checks_listing_id_id_key').on(table.listingId, table.id),
    unique('room_checks_inspection_id_room_id_key').on(table.inspectionId, table.roomId),
    defineEnumCheck('room_checks_status_check', table.status, ROOM_CHECK_STATUSES),
    ...definePolicies({ select: isInScope, insert: isInScope, update: isInScope }),
  ],
);

export const retakeRequests = pgTable(
  'retake_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    inspectionId: uuid().notNull(),
    roomCheckId: uuid().notNull(),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id),
    assignedTo: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    status: text({ enum: RETAKE_STATUSES }).notNull().default('open'),
    createdAt: timestamptz().notNull(),
    fulfilledAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('retake_requests', table),
    defineParentForeignKey('retake_requests_inspection_fk', [table.listingId, table.inspectionId], inspections),
    defineParentForeignKey('retake_requests_room_check_fk', [table.listingId, table.roomCheckId], roomChecks),
    defineEnumCheck('retake_requests_status_check', table.status, RETAKE_STATUSES),
    uniqueIndex('retake_requests_open_key')
      .on(table.roomCheckId)
      .where(sql`status = 'open'`),
    index('retake_requests_inspection_index').on(table.inspectionId),
    index('retake_requests_inbox_index')
      .on(table.assignedTo, table.createdAt, table.id)
      .where(sql`status = 'open'`),
    ...definePolicies({ select: isInScope, insert: isManagerInScope, update: isInScope }),
  ],
);
