import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { buildSearchCondition } from '../../../db/query-helpers.ts';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { buildCursorCondition, createPage, nameSortKeySchema, type Page } from '../../../http/pagination.ts';
import { listActiveAdministrators } from './administrators.ts';
import type { User, UserQuery } from './schemas.ts';
import { getUserActions } from './user-actions.ts';
import { buildUserCondition, userProfileColumns } from './user-rows.ts';

export function buildUserQueryCondition({ search, role, active, cursor }: UserQuery): SQL | undefined {
  return and(
    isNull(users.deletedAt),
    search
      ? or(buildSearchCondition(users.searchText, search), sql`strpos(${users.email}, lower(${search})) > 0`)
      : undefined,
    role ? eq(users.role, role) : undefined,
    active === undefined ? undefined : eq(users.active, active),
    buildCursorCondition(cursor, { columns: [users.displayName, users.id], sortKeySchema: nameSortKeySchema }),
  );
}

async function selectUsers({ tx, user }: RequestContext, condition: SQL | undefined, limit: number): Promise<User[]> {
  const rows = await tx
    .select(userProfileColumns)
    .from(users)
    .where(condition)
    .orderBy(users.displayName, users.id)
    .limit(limit);
  const activeAdministrators = await listActiveAdministrators(tx, user.orgId);
  return rows.map((row) => ({ ...row, actions: getUserActions(user, row, activeAdministrators) }));
}

export async function getUser(context: RequestContext, userId: string): Promise<User> {
  const [user] = await selectUsers(context, buildUserCondition(userId), 1);
  if (!user) throw new NotFoundError('userId', userId);
  return user;
}

export async function listUsers(context: RequestContext, query: UserQuery): Promise<Page<User>> {
  const rows = await selectUsers(context, buildUserQueryCondition(query), query.limit + 1);
  return createPage(rows, query.limit, ({ displayName, id }) => [displayName, id]);
}
