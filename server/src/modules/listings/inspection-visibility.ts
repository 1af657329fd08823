import { sql, type SQL } from 'drizzle-orm';
import type { AuthenticatedUser } from '../../db/database.ts';
import { inspections, retakeRequests } from '../../db/schema/index.ts';
import { hasMinimumRole } from '../../http/authorization.ts';

/** Whether `user` may open a row of `inspections`. Row-level security has already restricted it to the user's scope. */
export function buildInspectionVisibilityCondition(user: AuthenticatedUser): SQL<boolean> {
  if (hasMinimumRole(user, 'manager')) return sql`true`;

  const assignedRetakes = sql`select from ${retakeRequests} where ${retakeRequests.inspectionId} = ${inspections.id} and ${retakeRequests.assignedTo} = ${user.id}`;
  return sql`(${inspections.reporterId} = ${user.id} or exists (${assignedRetakes}))`;
}
