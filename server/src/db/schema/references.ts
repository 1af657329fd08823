import { bigint, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Box } from '../../comparison/types.ts';
import { users } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { defineListingForeignKey, defineParentForeignKey, listingScopeColumns } from './listings.ts';
import { photoColumns } from './media.ts';
import { definePolicies, isInScope, isManagerInScope } from './policies.ts';

export const ROOM_TYPES = ['bedroom', 'bathroom', 'kitchen', 'living', 'outdoor', 'other'] as const;
type RoomType = (typeof ROOM_TYPES)[number];

export interface SnapshotShot {
  id: string;
  caption: string;
  mediaKey: string;
  width: number;
  height: number;
  ignoreRegions: Box[];
}

export interface SnapshotRoom {
  id: string;
  name: string;
  type: RoomType;
  shots: SnapshotShot[];
}

const managerWriteConditions = { select: isInScope, insert: isManagerInScope, update: isManagerInScope };

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    name: text().notNull(),
    type: text({ enum: ROOM_TYPES }).notNull(),
    sortOrder: integer().notNull(),
    deletedAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('rooms', table),
    unique('rooms_listing_id_id_key').on(table.listingId, table.id),
    defineEnumCheck('rooms_type_check', table.type, ROOM_TYPES),
    ...definePolicies(managerWriteConditions),
  ],
);

export const referenceShots = pgTable(
  'reference_shots',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    roomId: uuid().notNull(),
    caption: text().notNull(),
    ...photoColumns,
    ignoreRegions: jsonb().$type<Box[]>().notNull().default([]),
    /** Shared only by a shot and its replacements: a new shot never reuses the value of a deleted one. */
    sortOrder: integer().notNull(),
    capturedBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Uncorrected device time. */
    capturedAt: timestamptz().notNull(),
    uploadedAt: timestamptz().notNull(),
    /** Device time minus server time at upload. */
    clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
    deletedAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('reference_shots', table),
    defineParentForeignKey('reference_shots_room_fk', [table.listingId, table.roomId], rooms),
    unique('reference_shots_listing_id_id_key').on(table.listingId, table.id),
    ...definePolicies(managerWriteConditions),
  ],
);

/** A check photo that a Manager accepted and kept as another valid appearance of a shot. */
export const additionalReferences = pgTable(
  'additional_references',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    referenceShotId: uuid().notNull(),
    ...photoColumns,
    /** Homography from the shot's reference to this photo; it carries the shot's ignore regions over. */
    transform: jsonb().$type<number[]>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
    deletedAt: timestamptz(),
  },
  (table) => [
    defineListingForeignKey('additional_references', table),
    defineParentForeignKey('additional_references_shot_fk', [table.listingId, table.referenceShotId], referenceShots),
    index('additional_references_shot_index').on(table.listingId, table.referenceShotId),
    ...definePolicies(managerWriteConditions),
  ],
);

export const referenceSnapshots = pgTable(
  'reference_snapshots',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...listingScopeColumns,
    rooms: jsonb().$type<SnapshotRoom[]>().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    defineListingForeignKey('reference_snapshots', table),
    unique('reference_snapshots_listing_id_id_key').on(table.listingId, table.id),
    ...definePolicies({ select: isInScope, insert: isManagerInScope }),
  ],
);
