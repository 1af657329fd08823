// Every status rule of an inspection, as pure functions. update-statuses.ts applies them with the row locked.
import {
  UNDER_REVIEW_STATUSES,
  type ComparisonStatus,
  type InspectionStatus,
  type RoomCheckStatus,
} from '../../db/schema/index.ts';
import type { CheckPhotoRow, InspectionRow, RetakeRequestRow, RoomCheckRecord } from './inspection-record.ts';

/** A room takes the first of these statuses that any of its latest photos has. */
const COMPARISON_STATUS_PRECEDENCE: ComparisonStatus[] = ['error', 'comparing', 'flagged'];

/** A room with one of these statuses awaits a Manager's decision. */
export const UNDECIDED_ROOM_STATUSES: RoomCheckStatus[] = ['flagged', 'error'];

export function findOpenRetake(roomCheck: RoomCheckRecord): RetakeRequestRow | undefined {
  return roomCheck.retakeRequests.find(({ status }) => status === 'open');
}

/** The photo that counts for each shot that has one. */
export function getLatestPhotos({ room, photos }: Pick<RoomCheckRecord, 'room' | 'photos'>): CheckPhotoRow[] {
  return room.shots.flatMap(
    (shot) => photos.findLast((photo) => photo.referenceShotId === shot.id && !photo.isLate) ?? [],
  );
}

export function isRetakeFulfilled({ room, photos }: RoomCheckRecord, retakeRequestId: string): boolean {
  return room.shots.every((shot) =>
    photos.some((photo) => photo.referenceShotId === shot.id && photo.retakeRequestId === retakeRequestId),
  );
}

/** After submission, a photo counts only if it was taken for the room's open retake request. */
export function isLatePhoto(inspection: InspectionRow, roomCheck: RoomCheckRecord, retakeRequestId?: string): boolean {
  if (inspection.status === 'in_progress') return false;
  return retakeRequestId === undefined || retakeRequestId !== findOpenRetake(roomCheck)?.id;
}

export function deriveRoomStatus(roomCheck: RoomCheckRecord): RoomCheckStatus {
  const openRetake = findOpenRetake(roomCheck);
  if (openRetake && !isRetakeFulfilled(roomCheck, openRetake.id)) return 'retake_requested';
  if (roomCheck.acceptedAt) return 'accepted';

  const photoStatuses = getLatestPhotos(roomCheck).map((photo) => photo.comparisonStatus);
  if (photoStatuses.length < roomCheck.room.shots.length) return 'pending';
  return COMPARISON_STATUS_PRECEDENCE.find((status) => photoStatuses.includes(status)) ?? 'passed';
}

/** The lowest score of the latest photos, or null until every shot has a result. */
export function deriveRoomScore(roomCheck: RoomCheckRecord): number | null {
  const scores = getLatestPhotos(roomCheck).flatMap((photo) => photo.score ?? []);
  return scores.length === roomCheck.room.shots.length ? Math.min(...scores) : null;
}

/** The status of an unapproved inspection. */
export function deriveInspectionStatus(inspection: InspectionRow, roomStatuses: RoomCheckStatus[]): InspectionStatus {
  if (!inspection.submittedAt) return 'in_progress';
  return roomStatuses.includes('retake_requested') ? 'needs_retake' : 'submitted';
}

export function isRoomResolved(status: RoomCheckStatus): boolean {
  return status === 'passed' || status === 'accepted';
}

export function isUnderReview({ status }: InspectionRow): boolean {
  return UNDER_REVIEW_STATUSES.includes(status);
}

export function canAcceptRoom(status: RoomCheckStatus): boolean {
  return UNDECIDED_ROOM_STATUSES.includes(status);
}

export function canRequestRetake(status: RoomCheckStatus): boolean {
  return canAcceptRoom(status) || isRoomResolved(status);
}

export function canApprove(inspection: InspectionRow): boolean {
  return inspection.status === 'submitted' && inspection.unresolvedRoomCount === 0;
}

/** A photo whose comparison failed, or that shows another view, has no transform. */
export function canBecomeReference(photo: CheckPhotoRow): photo is CheckPhotoRow & { transform: number[] } {
  return photo.transform !== null;
}
