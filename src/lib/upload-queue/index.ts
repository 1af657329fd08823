export { registerBackgroundUpload } from './active-queue';
export { enqueueOperation } from './entries';
export { getDependentEntries, removeEntry, replacePhoto, retryEntries } from './failed-entries';
export { useHasUnsentWork, useQueuedReferenceShots, useUnsentPhotoCount } from './hooks/entry-hooks';
export {
  useInspectionRecords,
  useIsWaitingToUpload,
  useLocalInspections,
  useStoreInspection,
} from './hooks/inspection-hooks';
export {
  useOfflineSave,
  useReferenceSource,
  useStoredListing,
  useStoredListings,
  useStoreOpenedListing,
} from './hooks/listing-hooks';
export { useRetakeProgress, useStoredRetakes, useStoreOpenedRetake, useStoreRetakes } from './hooks/retake-hooks';
export { UploadQueueProvider, useQueueState, useUploadQueue } from './hooks/upload-queue-provider';
export type { InspectionRecord, NamedEntity, ProblemKind, QueueEntry, SnapshotListing, StoredListing } from './records';
export { startInspection } from './snapshots/stored-inspections';
export { getLocalUri } from './storage/file-paths';
export { countPhotos, getWaitReason, hasUserWork, isFailed, type UploadState } from './upload-state';
