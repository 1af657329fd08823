import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../db/database.ts';
import { buildIdCondition, getOnlyRow } from '../../../db/query-helpers.ts';
import {
  checkPhotos,
  inspections,
  listings,
  referenceSnapshots,
  retakeRequests,
  roomChecks,
  users,
} from '../../../db/schema/index.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { NotFoundError } from '../../../http/errors.ts';
import {
  buildCursorCondition,
  createPage,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import { loadFindings } from '../findings.ts';
import { assertCanOpenInspection, type CheckPhotoRow } from '../inspection-record.ts';
import { getLatestPhotos } from '../transitions.ts';
import type { RetakeRequest } from './schemas.ts';

const requesters = alias(users, 'requesters');
const assignees = alias(users, 'assignees');
const sortOrder = {
  columns: [retakeRequests.createdAt, retakeRequests.id],
  sortKeySchema: timeSortKeySchema,
  isDescending: true,
};

function getLowestScoringPhoto(photos: CheckPhotoRow[]): CheckPhotoRow {
  return photos.reduce((lowest, photo) => ((photo.score ?? 0) < (lowest.score ?? 0) ? photo : lowest));
}

async function loadRetakeRequests(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<RetakeRequest[]> {
  const rows = await tx
    .select({
      ...getTableColumns(retakeRequests),
      requestedBy: { id: requesters.id, displayName: requesters.displayName },
      assignedTo: { id: assignees.id, displayName: assignees.displayName },
      listing: listings,
      roomId: roomChecks.roomId,
      rooms: referenceSnapshots.rooms,
    })
    .from(retakeRequests)
    .innerJoin(requesters, eq(requesters.id, retakeRequests.requestedBy))
    .innerJoin(assignees, eq(assignees.id, retakeRequests.assignedTo))
    .innerJoin(listings, eq(listings.id, retakeRequests.listingId))
    .innerJoin(roomChecks, eq(roomChecks.id, retakeRequests.roomCheckId))
    .innerJoin(inspections, eq(inspections.id, retakeRequests.inspectionId))
    .innerJoin(referenceSnapshots, eq(referenceSnapshots.id, inspections.snapshotId))
    .where(condition)
    .orderBy(desc(retakeRequests.createdAt), desc(retakeRequests.id))
    .limit(limit);
  const photos = await tx
    .select()
    .from(checkPhotos)
    .where(
      buildIdCondition(
        checkPhotos.inspectionId,
        rows.map(({ inspectionId }) => inspectionId),
      ),
    )
    .orderBy(checkPhotos.attempt);
  const findings = await loadFindings(tx, photos);

  return rows.map((retake) => {
    const room = getOnlyRow(retake.rooms.filter(({ id }) => id === retake.roomId));
    const roomPhotos = photos.filter(({ roomCheckId }) => roomCheckId === retake.roomCheckId);
    const retakenPhotos = roomPhotos.filter(({ retakeRequestId }) => retakeRequestId === retake.id);
    const otherPhotos = roomPhotos.filter(({ retakeRequestId }) => retakeRequestId !== retake.id);
    const photo = getLowestScoringPhoto(getLatestPhotos({ room, photos: otherPhotos }));
    return {
      ...retake,
      room,
      retakenShotIds: retakenPhotos.map(({ referenceShotId }) => referenceShotId),
      photo: { ...photo, findings: findings.filter(({ checkPhotoId }) => checkPhotoId === photo.id) },
    };
  });
}

export async function listRetakeRequests(
  { tx, user }: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<RetakeRequest>> {
  const isInInbox = and(eq(retakeRequests.assignedTo, user.id), eq(retakeRequests.status, 'open'));
  const rows = await loadRetakeRequests(tx, and(isInInbox, buildCursorCondition(cursor, sortOrder)), limit + 1);
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getRetakeRequest(context: RequestContext, retakeRequestId: string): Promise<RetakeRequest> {
  const [retake] = await loadRetakeRequests(context.tx, eq(retakeRequests.id, retakeRequestId), 1);
  if (!retake) throw new NotFoundError('retakeRequestId', retakeRequestId);
  await assertCanOpenInspection(context, retake.inspectionId);
  return retake;
}
