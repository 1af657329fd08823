import fc from 'fast-check';

import { createAuthenticatedClient, saveSession } from '@/lib/session';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createFakeTokenStorage } from '@dev/fakes/fake-token-storage';
import { createSessionResponse } from '@tests/support/fixtures/accounts';
import { createSnapshotListing } from '@tests/support/fixtures/capture';
import {
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
} from '@tests/support/upload-queue/queue-harness';
import { startProcess } from '@tests/support/upload-queue/simulated-process';
import { createUnreliableServer, FAULTS } from '@tests/support/upload-queue/unreliable-server';

import { getLocalInspections } from './local-inspections';
import { getShots } from './snapshot-listing';
import { startInspection } from './snapshots/stored-inspections';
import type { UploadQueue } from './upload-queue';

const listing = createSnapshotListing();
const shots = getShots(listing.snapshot);

const sequenceArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(
        'continue',
        'continue',
        'continue',
        'continue',
        'shoot_again',
        'wait',
        'expire_token',
        'terminate',
      ),
      inspectionIndex: fc.nat(1),
    }),
    { minLength: 10, maxLength: 40 },
  ),
  faults: fc.array(fc.constantFrom(...FAULTS, 'none', 'none', 'none'), { maxLength: 30, size: 'max' }),
  /** Each launch is terminated after the next of these numbers of writes. */
  writeLimits: fc.array(fc.nat(20), { maxLength: 10 }),
});

/** Does what a Reporter would do next, and records only what the app confirmed to them. */
function createReporter() {
  const confirmedUris: string[] = [];
  const submittedIds: string[] = [];
  let photoCount = 0;

  async function performAction(queue: UploadQueue, action: string, inspectionIndex: number) {
    const inspection = getLocalInspections(queue.store.getState()).filter(({ status }) => status === 'in_progress')[
      inspectionIndex
    ];
    if (!inspection) {
      await startInspection(queue, listing);
      return;
    }

    const shot = action === 'shoot_again' ? shots[0] : shots.find(({ id }) => !inspection.photoIdsByShotId[id]);
    if (shot) {
      photoCount += 1;
      const uri = `file:///cache/${String(photoCount).padStart(2, '0')}.jpg`;
      await enqueuePhoto(queue, { inspectionId: inspection.id, shot, uri });
      confirmedUris.push(uri);
    } else {
      await enqueueSubmission(queue, inspection.id);
      submittedIds.push(inspection.id);
    }
  }

  return { performAction, confirmedUris, submittedIds };
}

async function runSequence({ steps, faults, writeLimits }) {
  const server = createUnreliableServer(faults, shots.length);
  const harness = createQueueHarness();
  const sessionStorage = {
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(createFakeKeyValueStorage()),
  };
  await saveSession(sessionStorage, createSessionResponse({ accessToken: 'token-0' }));
  const services = { ...harness.services, apiClient: createAuthenticatedClient(server.transport, sessionStorage) };
  const reporter = createReporter();
  const remainingLimits = [...writeLimits];
  let app = startProcess(services, remainingLimits.shift() ?? Infinity);

  async function getRunningQueue(): Promise<UploadQueue> {
    await advanceTime();
    const queue = app.getQueue();
    if (queue) return queue;
    app = startProcess(services, remainingLimits.shift() ?? Infinity);
    return getRunningQueue();
  }

  for (const { action, inspectionIndex } of steps) {
    const queue = await getRunningQueue();
    if (action === 'wait') jest.runOnlyPendingTimers();
    else if (action === 'expire_token') server.expireAccessToken();
    else if (action === 'terminate') app.terminate();
    else void reporter.performAction(queue, action, inspectionIndex);
  }

  let queue = await getRunningQueue();
  // Each fault causes at most a timeout and a backoff.
  for (let round = 0; round <= faults.length * 2 && jest.getTimerCount() > 0; round += 1) {
    jest.runOnlyPendingTimers();
    queue = await getRunningQueue();
  }
  app.terminate();
  return { server, reporter, leftovers: [...queue.store.getState().entries, ...harness.listPhotoFiles()] };
}

it('neither loses nor duplicates a photo in 1,000 sequences of faults and terminations', async () => {
  jest.useFakeTimers();

  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const { server, reporter, leftovers } = await runSequence(sequence);

    const photos = [...server.photosById.values()];
    expect(photos.map(({ uri }) => uri).sort()).toEqual(reporter.confirmedUris);
    expect([...server.submittedIds].sort()).toEqual(reporter.submittedIds.sort());
    expect(server.refusalCodes).toEqual([]);
    expect(leftovers).toEqual([]);
    for (const id of new Set(photos.map(({ inspectionId }) => inspectionId))) {
      const uris = photos.filter(({ inspectionId }) => inspectionId === id).map(({ uri }) => uri);
      expect(uris).toEqual([...uris].sort());
    }
  });

  await fc.assert(property, { seed: 20270109, numRuns: 1_000 });
}, 240_000);
