import type { Schemas } from '@/lib/api';

import { enqueueOperation } from '../entries';
import type { InspectionRecord, SnapshotListing } from '../records';
import { toSnapshotListing } from '../snapshot-listing';
import { saveRecord } from '../storage/record-storage';
import type { UploadQueue } from '../upload-queue';
import { prefetchReferences } from './reference-photos';

/** Resolves with the id of the new inspection, which is pinned to `listing.snapshot`. */
export async function startInspection(queue: UploadQueue, listing: SnapshotListing): Promise<string> {
  const inspectionId = queue.services.createUuid();
  await enqueueOperation(queue, { type: 'startInspection', inspectionId, listing });
  void prefetchReferences(queue);
  return inspectionId;
}

function toSnapshotShot(shot: Schemas['ShotCheck']): Schemas['SnapshotShot'] {
  const { id, caption, mediaKey, width, height, ignoreRegions } = shot;
  return { id, caption, mediaKey, width, height, ignoreRegions };
}

function getRecordStatus({ submittedAt, discardedAt }: Schemas['Inspection']): InspectionRecord['status'] {
  if (submittedAt) return 'submitted';
  return discardedAt ? 'discarded' : 'in_progress';
}

function toInspectionRecord(inspection: Schemas['Inspection']): InspectionRecord {
  const { id, listing, snapshotId, startedAt, roomChecks, problemReports } = inspection;
  const rooms = roomChecks.map(({ roomId, name, type, shots }) => ({
    id: roomId,
    name,
    type,
    shots: shots.map(toSnapshotShot),
  }));
  const shots = roomChecks.flatMap((roomCheck) => roomCheck.shots);

  return {
    id,
    listing: toSnapshotListing({ ...listing, snapshot: { id: snapshotId, rooms }, isReferenceSetComplete: true }),
    status: getRecordStatus(inspection),
    startedAt,
    lastUsedAt: new Date().toISOString(),
    photoIdsByShotId: Object.fromEntries(
      shots.flatMap((shot) => (shot.latestPhoto ? [[shot.id, shot.latestPhoto.id]] : [])),
    ),
    problemReports: problemReports.map(({ id: reportId, roomId, kind, note }) => ({
      id: reportId,
      roomId,
      kind,
      note,
    })),
  };
}

/** The response can predate an acknowledgement, so whatever the phone has sent and the response lacks is kept. */
function mergeInspection(stored: InspectionRecord, inspection: Schemas['Inspection']): InspectionRecord {
  const received = toInspectionRecord(inspection);
  const receivedPhotos = inspection.roomChecks.flatMap(({ shots }) => shots).flatMap(({ photos }) => photos);
  const receivedIds = new Set([...receivedPhotos, ...received.problemReports].map(({ id }) => id));
  const newerPhotoIds = Object.entries(stored.photoIdsByShotId).filter(([, photoId]) => !receivedIds.has(photoId));

  return {
    ...received,
    status: stored.status === 'in_progress' ? received.status : stored.status,
    photoIdsByShotId: { ...received.photoIdsByShotId, ...Object.fromEntries(newerPhotoIds) },
    problemReports: [...received.problemReports, ...stored.problemReports.filter(({ id }) => !receivedIds.has(id))],
  };
}

/** Records the server's view, which includes work from the user's other phone and a Manager's discard. */
export function storeInspection(queue: UploadQueue, inspection: Schemas['Inspection']): Promise<void> {
  return queue.runExclusive(() => {
    const stored = queue.store.getState().inspections.find(({ id }) => id === inspection.id);
    return saveRecord(
      queue,
      'inspections',
      stored ? mergeInspection(stored, inspection) : toInspectionRecord(inspection),
    );
  });
}
