import type { RequestOptions } from '@/lib/api';

import type { QueueEntry } from '../records';
import { getLocalUri } from '../storage/file-paths';
import type { UploadQueue } from '../upload-queue';

export function sendRequest(queue: UploadQueue, entry: QueueEntry, options: RequestOptions): Promise<{ id: string }> {
  const { apiClient } = queue.services;
  const { id, createdAt } = entry;
  const deviceTime = new Date().toISOString();
  const photo = { uri: getLocalUri(queue, id), name: `${id}.jpg`, type: 'image/jpeg' };

  if (entry.type === 'uploadReferenceShot') {
    const { listing, room, caption, replacesShotId } = entry;
    const path = { listingId: listing.id, roomId: room.id, shotId: id };
    const body = { caption, replacesShotId, capturedAt: createdAt, deviceTime, photo };
    return apiClient.uploadReferenceShot({ path, body }, options);
  }

  const path = { inspectionId: entry.inspectionId };
  switch (entry.type) {
    case 'startInspection': {
      const { listing } = entry;
      const body = { listingId: listing.id, snapshotId: listing.snapshot.id, startedAt: createdAt, deviceTime };
      return apiClient.startInspection({ path, body }, options);
    }
    case 'uploadCheckPhoto': {
      const { shot, retakeRequestId } = entry;
      const body = { referenceShotId: shot.id, retakeRequestId, capturedAt: createdAt, deviceTime, photo };
      return apiClient.uploadCheckPhoto({ path: { ...path, photoId: id }, body }, options);
    }
    case 'createProblemReport': {
      const { room, kind, note, photoSize } = entry;
      const body = { roomId: room.id, kind, note, reportedAt: createdAt, deviceTime, ...(photoSize && { photo }) };
      return apiClient.createProblemReport({ path: { ...path, problemReportId: id }, body }, options);
    }
    case 'submitInspection':
      return apiClient.submitInspection({ path, body: { submittedAt: createdAt, deviceTime } }, options);
    case 'discardInspection':
      return apiClient.discardInspection({ path }, options);
  }
}

/** Returns the id that a response must name to acknowledge `entry`. */
export function getExpectedId(entry: QueueEntry): string {
  switch (entry.type) {
    case 'startInspection':
    case 'submitInspection':
    case 'discardInspection':
      return entry.inspectionId;
    default:
      return entry.id;
  }
}
