import { and, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildSearchCondition } from '../../../db/query-helpers.ts';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { createPage, decodeCursor, type Page } from '../../../http/pagination.ts';
import { createTextSchema, idSchema, type Person } from '../../../http/schemas.ts';
import { loadInspection } from '../inspection-record.ts';
import { buildUserInScopeCondition } from '../users-in-scope.ts';
import type { AssigneeQuery } from './schemas.ts';

function buildCursorCondition(cursor: string): SQL {
  const [displayName, id] = decodeCursor(cursor, z.tuple([createTextSchema(1, 200), idSchema]));
  return sql`(${users.displayName}, ${users.id}) > (${displayName}, ${id})`;
}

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
        cursor ? buildCursorCondition(cursor) : undefined,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ displayName, id }) => [displayName, id]);
}
