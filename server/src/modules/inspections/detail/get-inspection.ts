import { millisecondsInMinute } from 'date-fns/constants';
import type { AuthenticatedUser, Transaction } from '../../../db/database.ts';
import type { RequestContext } from '../../../dependencies.ts';
import { MAX_COMPARISON_RETRY_COUNT } from '../compare-photo-job.ts';
import {
  assertCanOpenInspection,
  loadInspection,
  type CheckPhotoRow,
  type InspectionRecord,
  type RoomCheckRecord,
} from '../inspection-record.ts';
import { getLatestPhotos } from '../transitions.ts';
import { getInspectionActions, getRoomActions, getShotActions, type DetailSource } from './allowed-actions.ts';
import { loadRelatedRows, type RelatedRows } from './related-rows.ts';
import type { CheckPhoto, Inspection, RoomCheck } from './schemas.ts';

const MAX_UNREPORTED_CLOCK_OFFSET_MS = 5 * millisecondsInMinute;

function getClockOffsetMinutes(inspection: InspectionRecord): number | null {
  const offsetMs = [inspection, ...inspection.roomChecks.flatMap(({ photos }) => photos)]
    .map(({ clockOffsetMs }) => clockOffsetMs)
    .find((clockOffsetMs) => Math.abs(clockOffsetMs) > MAX_UNREPORTED_CLOCK_OFFSET_MS);
  return offsetMs === undefined ? null : Math.round(offsetMs / millisecondsInMinute);
}

function describePhoto(related: RelatedRows, photo: CheckPhotoRow): CheckPhoto {
  const matchedReference = related.additionalReferences.find(({ id }) => id === photo.matchedReferenceId);
  return {
    ...photo,
    capturedBy: related.getPerson(photo.capturedBy),
    isRetryPending: photo.comparisonStatus === 'error' && photo.comparisonFailureCount <= MAX_COMPARISON_RETRY_COUNT,
    findings: related.findings.filter(({ checkPhotoId }) => checkPhotoId === photo.id),
    matchedReference: matchedReference ? { ...matchedReference, transform: photo.matchedReferenceTransform } : null,
  };
}

function describeRoomCheck(source: DetailSource, roomCheck: RoomCheckRecord): RoomCheck {
  const { related } = source;
  const { room, acceptedBy, acceptedAt, acceptanceNote } = roomCheck;
  const latestPhotos = getLatestPhotos(roomCheck);
  return {
    ...roomCheck,
    name: room.name,
    type: room.type,
    shots: room.shots.map((shot) => {
      const photos = roomCheck.photos.filter(({ referenceShotId }) => referenceShotId === shot.id);
      const latestPhoto = photos.find((photo) => latestPhotos.includes(photo));
      return {
        ...shot,
        latestPhoto: latestPhoto ? describePhoto(related, latestPhoto) : null,
        photos: photos.map((photo) => describePhoto(related, photo)),
        actions: getShotActions(source, latestPhoto),
      };
    }),
    acceptance:
      acceptedBy && acceptedAt ? { acceptedBy: related.getPerson(acceptedBy), acceptedAt, note: acceptanceNote } : null,
    retakeRequests: roomCheck.retakeRequests.map((retake) => ({
      ...retake,
      requestedBy: related.getPerson(retake.requestedBy),
      assignedTo: related.getPerson(retake.assignedTo),
    })),
    actions: getRoomActions(source, roomCheck),
  };
}

/** The whole inspection, without an access check beyond that of `tx`. */
export async function describeInspection(
  tx: Transaction,
  inspectionId: string,
  viewer?: AuthenticatedUser,
): Promise<Inspection> {
  const inspection = await loadInspection(tx, inspectionId);
  const related = await loadRelatedRows(tx, inspection);
  const source = { inspection, related, viewer };
  return {
    ...inspection,
    reporter: related.getPerson(inspection.reporterId),
    approvedBy: inspection.approvedBy ? related.getPerson(inspection.approvedBy) : null,
    isSnapshotOutdated: inspection.snapshotId !== inspection.listing.currentSnapshotId,
    clockOffsetMinutes: getClockOffsetMinutes(inspection),
    roomChecks: inspection.roomChecks.map((roomCheck) => describeRoomCheck(source, roomCheck)),
    problemReports: related.problemReports.map(({ mediaKey, width, height, ...report }) => ({
      ...report,
      photo: mediaKey && width && height ? { mediaKey, width, height } : null,
      reportedBy: related.getPerson(report.reportedBy),
    })),
    actions: getInspectionActions(source),
  };
}

export async function getInspection(context: RequestContext, inspectionId: string): Promise<Inspection> {
  // Loading comes first so that an inspection outside the scope gets 404, and only a colleague's gets 403.
  const inspection = await describeInspection(context.tx, inspectionId, context.user);
  await assertCanOpenInspection(context, inspectionId);
  return inspection;
}
