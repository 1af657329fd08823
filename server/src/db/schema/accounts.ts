import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { defineEnumCheck, naturalText, timestamptz } from './columns.ts';
import {
  currentOrgId,
  currentUserId,
  definePolicies,
  hasAdminRole,
  hasManagerRole,
  hasScopeAll,
  isInOrganization,
} from './policies.ts';

export const SUBSCRIPTION_STATUSES = ['active', 'past_due', 'canceled'] as const;
export const USER_ROLES = ['admin', 'manager', 'reporter'] as const;
export const LOCALES = ['en', 'es'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];
export type UserRole = (typeof USER_ROLES)[number];
export type Locale = (typeof LOCALES)[number];

export const organizations = pgTable(
  'organizations',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    subscriptionStatus: text({ enum: SUBSCRIPTION_STATUSES }).notNull().default('active'),
    /** Set only by an administrator's own cancellation; undoing it restores this status. */
    statusBeforeCancellation: text({ enum: SUBSCRIPTION_STATUSES }),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    defineEnumCheck('organizations_subscription_status_check', table.subscriptionStatus, SUBSCRIPTION_STATUSES),
    ...definePolicies({
      select: sql`id = ${currentOrgId}`,
      update: sql`id = ${currentOrgId} and ${hasAdminRole}`,
    }),
  ],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** The `sub` claim of the user's access tokens. */
    authSubject: text()
      .notNull()
      .unique('users_auth_subject_key')
      .default(sql`gen_random_uuid()::text`),
    displayName: naturalText().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(display_name)`),
    /** Null once the user's personal data has been deleted. */
    email: text(),
    role: text({ enum: USER_ROLES }).notNull(),
    scopeAll: boolean().notNull(),
    active: boolean().notNull().default(true),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    /** Non-null while the user's password is a temporary one. */
    temporaryPasswordExpiresAt: timestamptz(),
    deletionRequestedAt: timestamptz(),
    deletedAt: timestamptz(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    unique('users_org_id_id_key').on(table.orgId, table.id),
    uniqueIndex('users_email_key').on(sql`lower(${table.email})`),
    index('users_order_index').on(table.orgId, table.displayName, table.id),
    defineEnumCheck('users_role_check', table.role, USER_ROLES),
    ...definePolicies({
      select: isInOrganization,
      insert: sql`${isInOrganization} and ${hasAdminRole}`,
      // The condition applies to the new row too, so a Reporter cannot change their own role or scope.
      update: sql`${isInOrganization} and (${hasManagerRole} or (id = ${currentUserId} and role = 'reporter' and scope_all = ${hasScopeAll}))`,
    }),
  ],
);

/** The policy condition of a table with `org_id` and `user_id` whose rows belong to one user. */
export const isOwnerOrAdmin = sql`${isInOrganization} and (user_id = ${currentUserId} or ${hasAdminRole})`;

/** The key is composite so that a row cannot name another organization's user. */
export function defineUserForeignKey(name: string, orgId: AnyPgColumn, userId: AnyPgColumn): ForeignKeyBuilder {
  return foreignKey({ name, columns: [orgId, userId], foreignColumns: [users.orgId, users.id] });
}
