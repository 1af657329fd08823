import type { AuthenticatedUser } from '../../../db/database.ts';
import { hasMinimumRole } from '../../../http/authorization.ts';
import { MAX_ADDITIONAL_REFERENCES_PER_SHOT } from '../../listings/limits.ts';
import type { CheckPhotoRow, InspectionRecord, RoomCheckRecord } from '../inspection-record.ts';
import { canAcceptRoom, canApprove, canBecomeReference, canRequestRetake, isUnderReview } from '../transitions.ts';
import type { RelatedRows } from './related-rows.ts';
import type { Inspection, RoomCheck, ShotCheck } from './schemas.ts';

export interface DetailSource {
  inspection: InspectionRecord;
  related: RelatedRows;
  /** Absent for a shared report, whose reader can take no action. */
  viewer?: AuthenticatedUser;
}

function isViewedByManager({ viewer }: DetailSource): boolean {
  return viewer !== undefined && hasMinimumRole(viewer, 'manager');
}

function canManage(source: DetailSource): boolean {
  return isViewedByManager(source) && !source.related.isSubscriptionCanceled;
}

function canReview(source: DetailSource): boolean {
  return canManage(source) && isUnderReview(source.inspection);
}

export function getInspectionActions(source: DetailSource): Inspection['actions'] {
  const { inspection, related, viewer } = source;
  const canContinue =
    inspection.status === 'in_progress' && inspection.discardedAt === null && !related.isSubscriptionCanceled;
  const isAuthor = inspection.reporterId === viewer?.id;
  return {
    canResume: canContinue && isAuthor,
    canDiscard: canContinue && (isAuthor || isViewedByManager(source)),
    canReview: canReview(source),
    canApprove: canReview(source) && canApprove(inspection),
    canShare: isViewedByManager(source) && inspection.submittedAt !== null,
  };
}

export function getRoomActions(source: DetailSource, { status }: RoomCheckRecord): RoomCheck['actions'] {
  return {
    canAccept: canReview(source) && canAcceptRoom(status),
    canRequestRetake: canReview(source) && canRequestRetake(status) && source.inspection.listing.deletedAt === null,
    canChangeRetake: canReview(source) && status === 'retake_requested',
  };
}

export function getShotActions(source: DetailSource, latestPhoto: CheckPhotoRow | undefined): ShotCheck['actions'] {
  const { inspection, related } = source;
  const isEligible =
    latestPhoto !== undefined &&
    canManage(source) &&
    canBecomeReference(latestPhoto) &&
    inspection.listing.deletedAt === null &&
    related.currentShotIds.includes(latestPhoto.referenceShotId);
  if (!isEligible) return { canRememberPhoto: false, canPromotePhoto: false };

  const additionalReferenceCount = related.additionalReferences.filter(
    ({ referenceShotId, deletedAt }) => referenceShotId === latestPhoto.referenceShotId && deletedAt === null,
  ).length;
  return {
    canRememberPhoto:
      isUnderReview(inspection) &&
      latestPhoto.comparisonStatus === 'flagged' &&
      additionalReferenceCount < MAX_ADDITIONAL_REFERENCES_PER_SHOT,
    canPromotePhoto: inspection.status === 'approved',
  };
}
