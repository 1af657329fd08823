import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useApiQuery, type Schemas } from '@/lib/api';
import { useCurrentUser } from '@/lib/session';
import {
  getLocalUri,
  getWaitReason,
  useInspectionRecords,
  useQueueState,
  useStoreInspection,
  useUploadQueue,
} from '@/lib/upload-queue';

import { createInspectionRun, type InspectionRun } from './inspection-run';

const POLL_INTERVAL_MS = 1_000;
const OFFLINE_POLL_INTERVAL_MS = 10_000;

interface InspectionRunState {
  /** Undefined until the phone has a record of the inspection. */
  run: InspectionRun | undefined;
  query: UseQueryResult<Schemas['Inspection']>;
}

function isAwaitingResult(inspection: Schemas['Inspection']): boolean {
  return inspection.roomChecks
    .flatMap(({ shots }) => shots)
    .some(({ latestPhoto }) => latestPhoto?.comparisonStatus === 'comparing' || latestPhoto?.isRetryPending);
}

/** Describes the inspection that the route's `inspectionId` parameter names. */
export function useInspectionRun(): InspectionRunState {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const user = useCurrentUser();
  const queue = useUploadQueue();
  const record = useInspectionRecords().find(({ id }) => id === inspectionId);
  const entries = useQueueState((state) => state.entries).filter((entry) => entry.inspectionId === inspectionId);
  const isQueueWaiting = useQueueState(getWaitReason) !== null;

  const query = useApiQuery(
    'getInspection',
    { path: { inspectionId } },
    {
      enabled: !entries.some(({ type }) => type === 'startInspection'),
      refetchInterval({ state: { data, error } }) {
        if (error) return OFFLINE_POLL_INTERVAL_MS;
        return data && isAwaitingResult(data) ? POLL_INTERVAL_MS : false;
      },
    },
  );
  const inspection = query.data;
  useStoreInspection(inspection?.reporter.id === user.id ? inspection : undefined);

  const run =
    record &&
    createInspectionRun({ record, inspection, entries, isQueueWaiting, getLocalUri: (id) => getLocalUri(queue, id) });
  return { run, query };
}
