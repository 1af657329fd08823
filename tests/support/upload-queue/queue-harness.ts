import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { ApiError } from '@/lib/api';
import { createApiClient, type Transport, type TransportRequest } from '@/lib/api/api-client';
import { enqueueOperation } from '@/lib/upload-queue/entries';
import { openQueue, type OpenQueue } from '@/lib/upload-queue/open-queue';
import type { QueueServices, UploadQueue } from '@/lib/upload-queue/upload-queue';
import { createFakeNetworkStatus, type FakeNetworkStatus } from '@dev/fakes/fake-network-status';
import { createFakePhotoFiles, type FakePhotoFiles } from '@dev/fakes/fake-photo-files';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';

import { BED_SHOT, BEDROOM, createSnapshotListing } from '../fixtures/capture';

interface QueueHarness {
  services: QueueServices & { photoFiles: FakePhotoFiles; network: FakeNetworkStatus };
  /** Receives the requests that are sent while online. By default it acknowledges them. */
  server: jest.MockedFunction<Transport>;
  /** Closes the previous queue, and opens one from the same storage and files. */
  launchQueue(userId?: string): Promise<OpenQueue>;
  closeQueue(): void;
  listPhotoFiles(): string[];
}

export async function acknowledgeRequest({ path = {} }: TransportRequest): Promise<unknown> {
  return path.mediaKey
    ? new ArrayBuffer(1)
    : { id: path.photoId ?? path.problemReportId ?? path.shotId ?? path.inspectionId };
}

/** Never responds. Like axios, it rejects when the request is aborted. */
export function ignoreRequest({ signal }: TransportRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal?.aborted) reject(new ApiError('aborted'));
    signal?.addEventListener('abort', () => reject(new ApiError('aborted')));
  });
}

export function createQueueHarness(): QueueHarness {
  const network = createFakeNetworkStatus();
  const photoFiles = createFakePhotoFiles();
  const server = jest.fn(acknowledgeRequest);
  const services = {
    apiClient: createApiClient((request) =>
      network.isAirplaneMode() ? Promise.reject(new ApiError('network')) : server(request),
    ),
    keyValueStorage: createFakeKeyValueStorage(),
    crashReporter: { recordError: jest.fn() },
    createUuid: randomUUID,
    photoFiles,
    network,
  };
  let controller = new AbortController();

  return {
    services,
    server,
    launchQueue(userId = 'marta') {
      controller.abort();
      controller = new AbortController();
      return openQueue({ userId, services, signal: controller.signal });
    },
    closeQueue: () => controller.abort(),
    listPhotoFiles: () => [...photoFiles.uris.keys()].filter((path) => path.includes('/photos/')),
  };
}

export function enqueuePhoto(
  queue: UploadQueue,
  { inspectionId = 'inspection-1', shot = BED_SHOT, uri = 'file:///cache/photo.jpg' } = {},
): Promise<void> {
  const listing = createSnapshotListing();
  const photo = { uri, width: 768, height: 1024 };
  return enqueueOperation(queue, { type: 'uploadCheckPhoto', inspectionId, listing, room: BEDROOM, shot }, photo);
}

export function enqueueSubmission(queue: UploadQueue, inspectionId = 'inspection-1'): Promise<void> {
  return enqueueOperation(queue, { type: 'submitInspection', inspectionId, listing: createSnapshotListing() });
}

/** Advances Jest's fake timers, and lets pending promises settle after each second. */
export async function advanceTime(seconds = 0): Promise<void> {
  await setImmediate();
  for (let second = 0; second < seconds; second += 1) {
    jest.advanceTimersByTime(1_000);
    await setImmediate();
  }
}
