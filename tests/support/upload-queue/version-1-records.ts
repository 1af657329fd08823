// Records as storage version 1 wrote them. Never edit these values: phones hold records like them. If a type change
// makes this file fail to compile, raise STORAGE_VERSION and convert the old records when they are read.
import type { Records } from '@/lib/upload-queue/records';

const time = '2027-01-09T15:00:00.000Z';
const person = { id: 'marta', displayName: 'Marta Ruiz' };
const shot = { id: 'bed', caption: 'Bed', mediaKey: 'bed.jpg', width: 768, height: 1024, ignoreRegions: [] };
const room = { id: 'bedroom', name: 'Bedroom' };
const snapshotRoom = { ...room, type: 'bedroom' as const, shots: [shot] };
const listing = { id: 'harbor', name: 'Harbor Suite' };
const snapshotListing = {
  ...listing,
  timezone: 'UTC',
  snapshot: { id: 'snapshot-1', rooms: [snapshotRoom] },
  isReferenceSetComplete: true,
};
const photoSize = { width: 768, height: 1024 };
const entry = { listing, createdAt: time, photoSize: null, refusalCount: 0, refusalCode: null };
const inspectionEntry = { ...entry, inspectionId: 'inspection-1' };

export const VERSION_1_RECORDS: Records = {
  entries: [
    { ...inspectionEntry, id: 'a', sequence: 1, type: 'startInspection', listing: snapshotListing },
    { ...inspectionEntry, id: 'b', sequence: 2, type: 'uploadCheckPhoto', room, shot, photoSize },
    { ...inspectionEntry, id: 'c', sequence: 3, type: 'createProblemReport', room, kind: 'note', note: 'No soap' },
    { ...inspectionEntry, id: 'd', sequence: 4, type: 'submitInspection' },
    { ...entry, id: 'e', sequence: 5, type: 'discardInspection', inspectionId: 'inspection-2' },
    { ...entry, id: 'f', sequence: 6, type: 'uploadReferenceShot', room, caption: 'Desk', photoSize },
  ],
  inspections: [
    {
      id: 'inspection-2',
      listing: snapshotListing,
      status: 'in_progress',
      startedAt: time,
      lastUsedAt: time,
      photoIdsByShotId: { bed: 'photo-1' },
      problemReports: [{ id: 'report-1', roomId: 'bedroom', kind: 'damage', note: 'Cracked lamp' }],
    },
  ],
  listings: [{ ...snapshotListing, isSavedOffline: false, lastUsedAt: time }],
  retakes: [
    {
      id: 'retake-1',
      status: 'open',
      reason: 'Unmade bed',
      requestedBy: person,
      assignedTo: person,
      createdAt: time,
      fulfilledAt: null,
      inspectionId: 'inspection-3',
      listing: { ...listing, timezone: 'UTC', deletedAt: null },
      room: snapshotRoom,
      retakenShotIds: [],
      photo: { ...photoSize, mediaKey: 'photo-2.jpg', findings: [] },
      lastUsedAt: time,
    },
  ],
};
