import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineUserForeignKey, organizations, SUBSCRIPTION_STATUSES, USER_ROLES } from './accounts.ts';
import { defineEnumCheck, timestamptz } from './columns.ts';
import { inspections } from './inspections.ts';
import { defineListingForeignKey } from './listings.ts';
import { currentUserId, definePolicies, hasAdminRole, isInOrganization } from './policies.ts';

export const AUDIT_ACTIONS = [
  'organization_created',
  'organization_renamed',
  'subscription_changed',
  'user_created',
  'user_renamed',
  'email_changed',
  'user_deactivated',
  'user_reactivated',
  'password_changed',
  'password_reset',
  'temporary_password_issued',
  'deletion_requested',
  'deletion_completed',
  'role_changed',
  'scope_changed',
  'listing_access_granted',
  'listing_access_revoked',
  'report_shared',
  'report_share_revoked',
  'history_exported',
] as const;

export const AUDIT_VALUES = [...USER_ROLES, ...SUBSCRIPTION_STATUSES, 'all_listings', 'chosen_listings'] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Append-only. A row holds ids and codes but no names, so deleting a user's personal data leaves it unchanged. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** Null for a scheduled job or a command of the system administrator. */
    actorId: uuid(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    targetUserId: uuid(),
    listingId: uuid(),
    inspectionId: uuid().references(() => inspections.id),
    previousValue: text({ enum: AUDIT_VALUES }),
    newValue: text({ enum: AUDIT_VALUES }),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    defineUserForeignKey('audit_events_actor_fk', table.orgId, table.actorId),
    defineUserForeignKey('audit_events_target_user_fk', table.orgId, table.targetUserId),
    defineListingForeignKey('audit_events', table),
    defineEnumCheck('audit_events_action_check', table.action, AUDIT_ACTIONS),
    index('audit_events_order_index').on(table.orgId, table.id),
    index('audit_events_action_index').on(table.orgId, table.action, table.id),
    ...definePolicies({
      select: sql`${isInOrganization} and ${hasAdminRole}`,
      insert: sql`${isInOrganization} and actor_id = ${currentUserId}`,
    }),
  ],
);
