import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { inspections, retakeRequests, roomChecks } from './inspections.ts';
import { defineListingForeignKey, defineParentForeignKey, listingScopeColumns } from './listings.ts';
import { mediaObjects, photoColumns } from './media.ts';
import { definePolicies, hasAdminRole, isInOrganization, isInScope } from './policies.ts';
import { additionalReferences, referenceShots, rooms } from './references.ts';

export const COMPARISON_STATUSES = ['comparing', 'passed', 'flagged', 'error'] as const;
export const FINDING_SEVERITIES = ['minor', 'major'] as const;
export const FINDING_LABELS = ['region_changed', 'view_mismatch'] as const;
export const PROBLEM_KINDS = ['note', 'damage', 'lost_item', 'low_supplies'] as const;

export type ComparisonStatus = (typeof COMPARISON_STATUSES)[number];

/** A photo's localUri and uploadState exist only in the phone's upload queue: a row here is an acknowledged upload. */
export const checkPhotos = pgTable(
  'check_photos',
  {
    id: uuid().primaryKey(),
    ...listingScopeColumns,
    inspectionId: uuid().notNull(),
    roomCheckId: uuid().notNull(),
    referenceShotId: uuid().notNull(),
    retakeRequestId: uuid().references(() => retakeRequests.id),
    attempt: integer().notNull(),
    /** The photo arrived when its room no longer took photos. It is evidence, and changes no status. */
    isLate: boolean().notNull().default(false),
    ...photoColumns,
    capturedBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Uncorrected device time. */
    capturedAt: timestamptz().notNull(),
    uploadedAt: timestamptz().notNull(),
    /** Device time minus server time at upload. */
    clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
    comparisonStatus: text({ enum: COMPARISON_STATUSES }).notNull().default('comparing'),
    comparisonFailureCount: integer().notNull().default(0),
    score: real(),
    /** Homography from the shot's main reference to this photo. */
    transform: jsonb().$type<number[]>(),
    /** Set when the score and findings come from an additional reference, which matched better than the main one. */
    matchedReferenceId: uuid().references(() => additionalReferences.id),
    matchedReferenceTransform: jsonb().$type<number[]>(),
  },
  (table) => [
    defineListingForeignKey('check_photos', table),
    defineParentForeignKey('check_photos_inspection_fk', [table.listingId, table.inspectionId], inspections),
    defineParentForeignKey('check_photos_room_check_fk', [table.listingId, table.roomCheckId], roomChecks),
    defineParentForeignKey('check_photos_shot_fk', [table.listingId, table.referenceShotId], referenceShots),
    unique('check_photos_attempt_key').on(table.inspectionId, table.referenceShotId, table.attempt),
    defineEnumCheck('check_photos_comparison_status_check', table.comparisonStatus, COMPARISON_STATUSES),
    ...definePolicies({ select: isInScope, insert: isInScope }),
  ],
);

export const findings = pgTable(
  'findings',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    checkPhotoId: uuid()
      .notNull()
      .references(() => checkPhotos.id),
    x: real().notNull(),
    y: real().notNull(),
    w: real().notNull(),
    h: real().notNull(),
    severity: text({ enum: FINDING_SEVERITIES }).notNull(),
    label: text({ enum: FINDING_LABELS }).notNull(),
  },
  (table) => [
    defineListingForeignKey('findings', table),
    defineEnumCheck('findings_severity_check', table.severity, FINDING_SEVERITIES),
    index('findings_check_photo_index').on(table.checkPhotoId),
    ...definePolicies({ select: isInScope }),
  ],
);

export const problemReports = pgTable(
  'problem_reports',
  {
    id: uuid().primaryKey(),
    ...listingScopeColumns,
    inspectionId: uuid().notNull(),
    roomId: uuid().notNull(),
    kind: text({ enum: PROBLEM_KINDS }).notNull(),
    note: text().notNull(),
    mediaKey: text().references(() => mediaObjects.key),
    width: integer(),
    height: integer(),
    reportedBy: uuid()
      .notNull()
      .references(() => users.id),
    reportedAt: timestamptz().notNull(),
    uploadedAt: timestamptz().notNull(),
  },
  (table) => [
    defineListingForeignKey('problem_reports', table),
    defineParentForeignKey('problem_reports_inspection_fk', [table.listingId, table.inspectionId], inspections),
    defineParentForeignKey('problem_reports_room_fk', [table.listingId, table.roomId], rooms),
    defineEnumCheck('problem_reports_kind_check', table.kind, PROBLEM_KINDS),
    index('problem_reports_inspection_index').on(table.inspectionId),
    // Completing a data deletion, which an administrator can do, redacts the user's name in `note`.
    ...definePolicies({ select: isInScope, insert: isInScope, update: sql`${isInOrganization} and ${hasAdminRole}` }),
  ],
);
