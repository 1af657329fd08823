import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Transaction } from '../../db/database.ts';
import { AUDIT_ACTIONS, auditEvents, listings, users, type AuditAction } from '../../db/schema/index.ts';
import type { RequestContext } from '../../dependencies.ts';
import { buildCursorCondition, createPage, type Page } from '../../http/pagination.ts';
import type { AuditCategory, AuditEventItem, AuditEventQuery } from './schemas.ts';

const CATEGORY_BY_ACTION: Record<AuditAction, AuditCategory> = {
  organization_created: 'organization',
  organization_renamed: 'organization',
  subscription_changed: 'organization',
  user_created: 'account',
  user_renamed: 'account',
  email_changed: 'account',
  user_deactivated: 'account',
  user_reactivated: 'account',
  password_changed: 'account',
  password_reset: 'account',
  temporary_password_issued: 'account',
  deletion_requested: 'account',
  deletion_completed: 'account',
  role_changed: 'access',
  scope_changed: 'access',
  listing_access_granted: 'access',
  listing_access_revoked: 'access',
  report_shared: 'sharing',
  report_share_revoked: 'sharing',
  history_exported: 'sharing',
};

const sortKeySchema = z.tuple([z.int()]);
const actors = alias(users, 'actors');
const targetUsers = alias(users, 'target_users');

/** Selects one page per action from the action index, because a filter would scan the whole log for a rare category. */
function buildPageCondition(tx: Transaction, { category, cursor, limit }: AuditEventQuery): SQL | undefined {
  const isAfterCursor = buildCursorCondition(cursor, { columns: [auditEvents.id], sortKeySchema, isDescending: true });
  if (!category) return isAfterCursor;

  const actions = AUDIT_ACTIONS.filter((action) => CATEGORY_BY_ACTION[action] === category);
  const page = tx
    .select({ id: auditEvents.id })
    .from(auditEvents)
    .where(and(eq(auditEvents.action, sql`category_action`), isAfterCursor))
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1);
  const pageIds = sql`select page.id from unnest(${sql.param(actions)}::text[]) as category_action, lateral ${page} as page`;
  return sql`${auditEvents.id} = any(array(${pageIds}))`;
}

export async function listAuditEvents({ tx }: RequestContext, query: AuditEventQuery): Promise<Page<AuditEventItem>> {
  const rows = await tx
    .select({
      id: auditEvents.id,
      action: auditEvents.action,
      actor: { id: actors.id, displayName: actors.displayName },
      targetUser: { id: targetUsers.id, displayName: targetUsers.displayName },
      listing: { id: listings.id, name: listings.name },
      inspectionId: auditEvents.inspectionId,
      previousValue: auditEvents.previousValue,
      newValue: auditEvents.newValue,
      createdAt: auditEvents.createdAt,
    })
    .from(auditEvents)
    .leftJoin(actors, eq(actors.id, auditEvents.actorId))
    .leftJoin(targetUsers, eq(targetUsers.id, auditEvents.targetUserId))
    .leftJoin(listings, eq(listings.id, auditEvents.listingId))
    .where(buildPageCondition(tx, query))
    .orderBy(desc(auditEvents.id))
    .limit(query.limit + 1);

  const events = rows.map((row) => ({ ...row, category: CATEGORY_BY_ACTION[row.action] }));
  return createPage(events, query.limit, ({ id }) => [id]);
}
