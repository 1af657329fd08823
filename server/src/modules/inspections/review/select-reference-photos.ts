import { ConflictError } from '../../../http/errors.ts';
import type { CheckPhotoRow, RoomCheckRecord } from '../inspection-record.ts';
import { canBecomeReference, getLatestPhotos } from '../transitions.ts';

export function selectReferencePhotos(
  roomChecks: RoomCheckRecord[],
  photoIds: string[],
): (CheckPhotoRow & { transform: number[] })[] {
  const eligiblePhotos = roomChecks.flatMap(getLatestPhotos).filter(canBecomeReference);
  const ineligiblePhotoId = photoIds.find((photoId) => !eligiblePhotos.some(({ id }) => id === photoId));
  if (ineligiblePhotoId) {
    throw new ConflictError(
      'photo_not_eligible',
      `photoId=${ineligiblePhotoId} is not the latest photo of a shot, or was not aligned with its reference`,
    );
  }
  return eligiblePhotos.filter(({ id }) => photoIds.includes(id));
}
