import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ForbiddenError, UnprocessableError } from '../../../http/errors.ts';
import {
  buildCursorCondition,
  createPage,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { isOnlyAdministrator, listActiveAdministrators, lockAccounts } from '../users/administrators.ts';
import { updateUserAccess } from '../users/change-access.ts';
import { getCurrentUser } from '../users/current-user.ts';
import type { CurrentUser } from '../users/schemas.ts';
import { getUserRow, userProfileColumns } from '../users/user-rows.ts';
import { getDeletionDueAt } from './due-date.ts';
import type { DeletionRequest } from './schemas.ts';
import { sendDeletionNoticeJob } from './send-deletion-notice-job.ts';

export const isDeletionPending = and(isNotNull(users.deletionRequestedAt), isNull(users.deletedAt));

async function promoteSuccessor(context: RequestContext, successorId: string): Promise<void> {
  const { tx, user } = context;
  if (user.role !== 'admin') {
    throw new ForbiddenError('forbidden', `successorId is not available to role=${user.role}`);
  }
  const successor = await getUserRow(tx, successorId);
  if (successor.id === user.id || !successor.active || successor.deletionRequestedAt) {
    const detail = `successorId=${successorId} is not another active user without a deletion request`;
    throw new UnprocessableError('successor_invalid', detail);
  }
  await updateUserAccess(context, successorId, { role: 'admin' });
}

/** A repeated request keeps the first due date and sends no mail. */
export async function requestDataDeletion(
  context: RequestContext,
  successorId: string | undefined,
): Promise<CurrentUser> {
  const { tx, user, clock, jobQueue } = context;
  await lockAccounts(tx, user.orgId);
  if (successorId) await promoteSuccessor(context, successorId);

  const { deletionRequestedAt } = await getUserRow(tx, user.id);
  if (!deletionRequestedAt) {
    await tx.update(users).set({ deletionRequestedAt: clock.now() }).where(eq(users.id, user.id));
    await recordAuditEvent(context, { action: 'deletion_requested', targetUserId: user.id });
    for (const administrator of await listActiveAdministrators(tx, user.orgId)) {
      await jobQueue.enqueueJob(tx, sendDeletionNoticeJob, { administratorId: administrator.id, requesterId: user.id });
    }
  }
  return getCurrentUser(tx, user.id);
}

export async function listDeletionRequests(
  { tx, user }: RequestContext,
  query: PageQuery,
): Promise<Page<DeletionRequest>> {
  const { id, displayName, email, role } = userProfileColumns;
  const requestedAt = sql`${users.deletionRequestedAt}`.mapWith(users.deletionRequestedAt);
  const columns = [users.deletionRequestedAt, users.id];
  const rows = await tx
    .select({ userId: id, displayName, email, role, requestedAt })
    .from(users)
    .where(and(isDeletionPending, buildCursorCondition(query.cursor, { columns, sortKeySchema: timeSortKeySchema })))
    .orderBy(...columns)
    .limit(query.limit + 1);
  const activeAdministrators = await listActiveAdministrators(tx, user.orgId);

  const requests = rows.map((row) => ({
    ...row,
    dueAt: getDeletionDueAt(row.requestedAt),
    cancelsSubscription: isOnlyAdministrator(row.userId, activeAdministrators),
  }));
  return createPage(requests, query.limit, (request) => [request.requestedAt, request.userId]);
}
