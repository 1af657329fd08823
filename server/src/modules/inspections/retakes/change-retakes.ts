import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { retakeRequests, roomChecks, users } from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { enqueuePush } from '../../notifications/enqueue-push.ts';
import { getRoomCheck, lockInspection, type RetakeRequestRow } from '../inspection-record.ts';
import { lockForDecision } from '../lock-for-decision.ts';
import { canRequestRetake } from '../transitions.ts';
import { updateStatuses } from '../update-statuses.ts';
import { buildUserInScopeCondition } from '../users-in-scope.ts';
import type { RetakeInput } from './schemas.ts';

type NewRetake = Pick<
  RetakeRequestRow,
  'orgId' | 'listingId' | 'inspectionId' | 'roomCheckId' | 'reason' | 'assignedTo'
>;

async function openRetake(context: RequestContext, retake: NewRetake): Promise<{ id: string }> {
  const { tx, user, clock } = context;
  const { assignedTo, listingId, inspectionId } = retake;
  const assigneeCount = await tx.$count(users, and(eq(users.id, assignedTo), buildUserInScopeCondition(retake)));
  if (assigneeCount === 0) {
    throw new ConflictError(
      'assignee_invalid',
      `userId=${assignedTo} is inactive or cannot see listingId=${listingId}`,
    );
  }

  const id = randomUUID();
  await tx
    .insert(retakeRequests)
    .values({ ...retake, id, status: 'open', requestedBy: user.id, createdAt: clock.now() });
  await enqueuePush(context, {
    userIds: [assignedTo],
    data: { type: 'retake_requested', retakeRequestId: id, inspectionId },
  });
  await updateStatuses(context, inspectionId);
  return { id };
}

async function markRetakeCanceled({ tx }: RequestContext, retakeRequestId: string): Promise<RetakeRequestRow> {
  const [retake] = await tx.select().from(retakeRequests).where(eq(retakeRequests.id, retakeRequestId));
  if (!retake) throw new NotFoundError('retakeRequestId', retakeRequestId);

  await lockInspection(tx, retake.inspectionId);
  const { rowCount } = await tx
    .update(retakeRequests)
    .set({ status: 'canceled' })
    .where(and(eq(retakeRequests.id, retakeRequestId), eq(retakeRequests.status, 'open')));
  if (rowCount === 0) throw new ConflictError('retake_closed', `retakeRequestId=${retakeRequestId} is not open`);
  return retake;
}

export async function requestRetake(context: RequestContext, input: RetakeInput): Promise<{ id: string }> {
  const inspection = await lockForDecision(context.tx, input);
  const { id: roomCheckId, orgId, listingId, inspectionId, status } = getRoomCheck(inspection, input.roomCheckId);
  if (!canRequestRetake(status)) {
    throw new ConflictError('room_status_invalid', `roomCheckId=${roomCheckId} has status=${status}`);
  }
  if (inspection.listing.deletedAt) throw new ConflictError('listing_deleted', `listingId=${listingId} is deleted`);

  await context.tx
    .update(roomChecks)
    .set({ acceptedBy: null, acceptedAt: null, acceptanceNote: null })
    .where(eq(roomChecks.id, roomCheckId));
  const assignedTo = input.assigneeId ?? inspection.reporterId;
  return openRetake(context, { orgId, listingId, inspectionId, roomCheckId, reason: input.reason, assignedTo });
}

export async function cancelRetake(context: RequestContext, retakeRequestId: string): Promise<void> {
  const { inspectionId } = await markRetakeCanceled(context, retakeRequestId);
  await updateStatuses(context, inspectionId);
}

/** Opens a new request, so that photos which the earlier assignee took offline still have a request to belong to. */
export async function reassignRetake(
  context: RequestContext,
  retakeRequestId: string,
  assigneeId: string,
): Promise<{ id: string }> {
  const retake = await markRetakeCanceled(context, retakeRequestId);
  return openRetake(context, { ...retake, assignedTo: assigneeId });
}
