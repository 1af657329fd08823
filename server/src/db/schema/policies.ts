import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, pgRole, type PgPolicy } from 'drizzle-orm/pg-core';

/** The non-owner role of every user transaction. A command without a policy matches no row. */
export const applicationRole = pgRole('roomtrue_app').existing();

// Each setting is read in a subquery, which PostgreSQL evaluates once per statement instead of once per row.
export const currentUserId = sql`(select current_setting('app.user_id')::uuid)`;
export const currentOrgId = sql`(select current_setting('app.org_id')::uuid)`;
export const hasManagerRole = sql`(select current_setting('app.role') in ('manager', 'admin'))`;
export const hasAdminRole = sql`(select current_setting('app.role') = 'admin')`;
export const hasScopeAll = sql`(select current_setting('app.scope_all')::boolean)`;
export const isInOrganization = sql`org_id = ${currentOrgId}`;

export function buildScopeCondition(listingIdColumn: 'id' | 'listing_id'): SQL {
  return sql`${isInOrganization} and (${hasScopeAll} or ${sql.raw(listingIdColumn)} in (select listing_id from listing_access where user_id = ${currentUserId}))`;
}

export const isInScope = buildScopeCondition('listing_id');
export const isManagerInScope = sql`${isInScope} and ${hasManagerRole}`;

const POLICY_COMMANDS = ['select', 'insert', 'update', 'delete'] as const;

export function definePolicies(conditions: Partial<Record<(typeof POLICY_COMMANDS)[number], SQL>>): PgPolicy[] {
  return POLICY_COMMANDS.filter((command) => conditions[command]).map((command) =>
    pgPolicy(`allow_${command}`, {
      for: command,
      to: applicationRole,
      [command === 'insert' ? 'withCheck' : 'using']: conditions[command],
    }),
  );
}
