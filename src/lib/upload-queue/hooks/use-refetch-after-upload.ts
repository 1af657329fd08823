import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { UploadQueue } from '../upload-queue';

/** Invalidates the server data that an entry changed, once that entry leaves the queue. */
export function useRefetchAfterUpload(queue: UploadQueue | null): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queue?.store.subscribe(({ entries }, { entries: previousEntries }) => {
        if (entries.length >= previousEntries.length) return;

        // Most entries are an inspection's first photos, which change no list.
        const entry = previousEntries.find(({ id }, index) => id !== entries[index]?.id);
        const isRunPhoto = entry?.type === 'uploadCheckPhoto' && entry.retakeRequestId === undefined;
        void queryClient.invalidateQueries(
          isRunPhoto ? { queryKey: ['getInspection', { path: { inspectionId: entry.inspectionId } }] } : undefined,
        );
      }),
    [queue, queryClient],
  );
}
