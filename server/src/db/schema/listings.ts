import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { defineUserForeignKey, organizations, users } from './accounts.ts';
import { naturalText, timestamptz } from './columns.ts';
import { buildScopeCondition, currentUserId, definePolicies, hasManagerRole, isInOrganization } from './policies.ts';

const isManagerInOrganization = sql`${isInOrganization} and ${hasManagerRole}`;

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: naturalText().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name)`),
    addressNote: text(),
    timezone: text().notNull(),
    /** Its foreign key is deferred, so a listing and its first snapshot can be inserted in one transaction. */
    currentSnapshotId: uuid().notNull(),
    copiedFromId: uuid().references((): AnyPgColumn => listings.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull().defaultNow(),
    deletedAt: timestamptz(),
  },
  (table) => [
    unique('listings_org_id_id_key').on(table.orgId, table.id),
    uniqueIndex('listings_name_key')
      .on(table.orgId, sql`lower(${table.name})`)
      .where(sql`deleted_at is null`),
    index('listings_order_index')
      .on(table.orgId, table.name, table.id)
      .where(sql`deleted_at is null`),
    index('listings_timezone_index').on(table.orgId, table.timezone, table.id),
    ...definePolicies({
      select: buildScopeCondition('id'),
      insert: isManagerInOrganization,
      update: sql`${buildScopeCondition('id')} and ${hasManagerRole}`,
    }),
  ],
);

/** Every table under a listing repeats these columns, so its policy needs no join. */
export const listingScopeColumns = { orgId: uuid().notNull(), listingId: uuid().notNull() };

/** The key is composite so that a row cannot name another organization's listing. */
export function defineListingForeignKey(
  tableName: string,
  table: { orgId: AnyPgColumn; listingId: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: `${tableName}_listing_fk`,
    columns: [table.orgId, table.listingId],
    foreignColumns: [listings.orgId, listings.id],
  });
}

/** The key includes listingId so that a row cannot name a parent in another listing. */
export function defineParentForeignKey(
  name: string,
  columns: [listingId: AnyPgColumn, parentId: AnyPgColumn],
  parent: { listingId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parent.listingId, parent.id] });
}

export const listingAccess = pgTable(
  'listing_access',
  { userId: uuid().notNull(), ...listingScopeColumns },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    defineListingForeignKey('listing_access', table),
    defineUserForeignKey('listing_access_user_fk', table.orgId, table.userId),
    index('listing_access_listing_index').on(table.listingId),
    ...definePolicies({
      select: sql`${isInOrganization} and (user_id = ${currentUserId} or ${hasManagerRole})`,
      insert: isManagerInOrganization,
      delete: isManagerInOrganization,
    }),
  ],
);
