import type { Schemas } from '@/lib/api';

import { getLocalInspections } from '../local-inspections';
import type { InspectionRecord, QueueEntry } from '../records';
import { getShots } from '../snapshot-listing';
import { storeInspection } from '../snapshots/stored-inspections';
import { useQueueState } from './upload-queue-provider';
import { useStoreEffect } from './use-store-effect';

interface LocalInspection extends Pick<InspectionRecord, 'id' | 'listing' | 'startedAt'> {
  status: 'in_progress' | 'waiting_to_upload';
  capturedCount: number;
  shotCount: number;
}

function hasQueuedSubmission(entries: QueueEntry[], inspectionId: string): boolean {
  return entries.some((entry) => entry.inspectionId === inspectionId && entry.type === 'submitInspection');
}

function hasQueuedRetake(entries: QueueEntry[], inspectionId: string): boolean {
  return entries.some(
    (entry) => entry.inspectionId === inspectionId && entry.type === 'uploadCheckPhoto' && entry.retakeRequestId,
  );
}

/** Includes the inspections that were submitted or discarded since the app was launched. */
export function useInspectionRecords(): InspectionRecord[] {
  const inspections = useQueueState((state) => state.inspections);
  const entries = useQueueState((state) => state.entries);
  return getLocalInspections({ inspections, entries });
}

/** Returns this phone's unfinished inspections, newest first. */
export function useLocalInspections(): LocalInspection[] {
  const entries = useQueueState((state) => state.entries);

  return useInspectionRecords()
    .filter(({ id, status }) => status === 'in_progress' || hasQueuedSubmission(entries, id))
    .sort((first, second) => second.startedAt.localeCompare(first.startedAt))
    .map(({ id, listing, startedAt, status, photoIdsByShotId }) => ({
      id,
      listing,
      startedAt,
      status: status === 'in_progress' ? status : 'waiting_to_upload',
      capturedCount: Object.keys(photoIdsByShotId).length,
      shotCount: getShots(listing.snapshot).length,
    }));
}

export function useIsWaitingToUpload(inspectionId: string): boolean {
  return useQueueState(
    ({ entries }) => hasQueuedSubmission(entries, inspectionId) || hasQueuedRetake(entries, inspectionId),
  );
}

export function useStoreInspection(inspection: Schemas['Inspection'] | undefined): void {
  useStoreEffect(inspection, storeInspection);
}
