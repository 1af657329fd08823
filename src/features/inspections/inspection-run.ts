// Combines the phone's queue with the server's results. Without a response, it describes the run from the queue alone.
import type { Schemas } from '@/lib/api';
import { isFailed, type InspectionRecord, type QueueEntry, type UploadState } from '@/lib/upload-queue';

interface RunPhoto {
  uploadState: UploadState;
  /** Set until the server acknowledges the photo. */
  localUri?: string;
  /** Set once a response includes the photo. */
  result?: Schemas['CheckPhoto'];
}

export interface RunShot {
  reference: Schemas['SnapshotShot'];
  photo: RunPhoto | null;
}

export interface RunRoom {
  id: string;
  name: string;
  /** Starts at 1. */
  position: number;
  status: Schemas['RoomCheck']['status'] | Exclude<UploadState, 'done'>;
  shots: RunShot[];
  problemReports: InspectionRecord['problemReports'];
}

export interface InspectionRun extends Pick<InspectionRecord, 'id' | 'listing'> {
  status: InspectionRecord['status'] | 'uploading' | 'waiting_to_upload';
  rooms: RunRoom[];
  capturedCount: number;
  shotCount: number;
  /** True while queued work is not reaching the server. */
  isUploadDelayed: boolean;
}

interface RunSources {
  record: InspectionRecord;
  inspection: Schemas['Inspection'] | undefined;
  /** The queued entries of this inspection. */
  entries: QueueEntry[];
  isQueueWaiting: boolean;
  getLocalUri: (entryId: string) => string;
}

const UNSENT_STATES = ['failed', 'queued', 'uploading'] as const;

function getPhoto(sources: RunSources, shotId: string, roomCheck: Schemas['RoomCheck'] | undefined): RunPhoto | null {
  const photoId = sources.record.photoIdsByShotId[shotId];
  if (photoId === undefined) return null;

  const entry = sources.entries.find(({ id }) => id === photoId);
  if (entry) {
    const sendableState = sources.isQueueWaiting ? 'queued' : 'uploading';
    return { uploadState: isFailed(entry) ? 'failed' : sendableState, localUri: sources.getLocalUri(photoId) };
  }
  const result = roomCheck?.shots.flatMap(({ photos }) => photos).find(({ id }) => id === photoId);
  return { uploadState: 'done', result };
}

function getRoomStatus(shots: RunShot[], roomCheck: Schemas['RoomCheck'] | undefined): RunRoom['status'] {
  if (shots.some(({ photo }) => photo === null)) return 'pending';

  const unsentState = UNSENT_STATES.find((state) => shots.some(({ photo }) => photo?.uploadState === state));
  if (unsentState) return unsentState;

  // A response that lacks one of the latest photos describes an earlier attempt.
  return roomCheck && shots.every(({ photo }) => photo?.result) ? roomCheck.status : 'comparing';
}

export function createInspectionRun(sources: RunSources): InspectionRun {
  const { record, inspection, entries, isQueueWaiting } = sources;

  const rooms = record.listing.snapshot.rooms.map(({ id, name, shots: references }, index) => {
    const roomCheck = inspection?.roomChecks.find(({ roomId }) => roomId === id);
    const shots = references.map((reference) => ({ reference, photo: getPhoto(sources, reference.id, roomCheck) }));
    const problemReports = record.problemReports.filter(({ roomId }) => roomId === id);
    return { id, name, position: index + 1, status: getRoomStatus(shots, roomCheck), shots, problemReports };
  });

  const shots = rooms.flatMap((room) => room.shots);
  const isUploadDelayed = entries.some((entry) => isQueueWaiting || isFailed(entry));
  const unsentStatus = isUploadDelayed ? 'waiting_to_upload' : 'uploading';
  return {
    id: record.id,
    listing: record.listing,
    status: entries.some(({ type }) => type === 'submitInspection') ? unsentStatus : record.status,
    rooms,
    capturedCount: shots.filter(({ photo }) => photo !== null).length,
    shotCount: shots.length,
    isUploadDelayed,
  };
}

export function getFlaggedShots(room: RunRoom): RunShot[] {
  return room.shots.filter(({ photo }) => photo?.result?.comparisonStatus === 'flagged');
}

/** Returns the room that needs the user next: one to photograph, else one to fix. */
export function findNextRoom({ rooms }: InspectionRun): RunRoom | undefined {
  return rooms.find(({ status }) => status === 'pending') ?? rooms.find(({ status }) => status === 'flagged');
}

/** Returns the shots without a photo, from `firstRoom` to the last room and then from the first. */
export function getRemainingShots({ rooms }: InspectionRun, firstRoom: RunRoom): RunShot[] {
  const index = firstRoom.position - 1;
  return [...rooms.slice(index), ...rooms.slice(0, index)].flatMap(({ shots }) => shots).filter(({ photo }) => !photo);
}
