import { and } from 'drizzle-orm';
import { buildSearchCondition } from '../../../db/query-helpers.ts';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { buildCursorCondition, createPage, nameSortKeySchema, type Page } from '../../../http/pagination.ts';
import type { Person } from '../../../http/schemas.ts';
import { loadInspection } from '../inspection-record.ts';
import { buildUserInScopeCondition } from '../users-in-scope.ts';
import type { AssigneeQuery } from './schemas.ts';

export async function listRetakeAssignees(
  { tx }: RequestContext,
  inspectionId: string,
  { search, cursor, limit }: AssigneeQuery,
): Promise<Page<Person>> {
  const rows = await tx
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(
      and(
        buildUserInScopeCondition(await loadInspection(tx, inspectionId)),
        search ? buildSearchCondition(users.searchText, search) : undefined,
        buildCursorCondition(cursor, { columns: [users.displayName, users.id], sortKeySchema: nameSortKeySchema }),
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ displayName, id }) => [displayName, id]);
}
