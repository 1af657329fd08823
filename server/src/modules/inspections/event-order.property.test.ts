import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readInspection, sendCheckPhoto, startInspection } from '../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { createListingScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { comparePhotoJob, MAX_COMPARISON_RETRY_COUNT } from './compare-photo-job.ts';

const { manager, reporter, managerClient, reporterClient } = await createListingScenario(server);
const listing = await createListing(server, {
  manager,
  rooms: [
    { name: 'Bedroom', views: ['bed-doorway', 'bed-foot'] },
    { name: 'Bathroom', views: ['basin'] },
  ],
});
const shots = listing.rooms.flatMap((room, roomIndex) => room.shots.map((shot) => ({ ...shot, roomIndex })));

function selectItem(items, index) {
  return items[index % items.length];
}

function uploadPhoto(inspection, index, variant) {
  const shot = selectItem(shots, index);
  const retakeRequestId = inspection.roomChecks[shot.roomIndex].retakeRequests.at(-1)?.id;
  return sendCheckPhoto(server, { user: reporter, inspection, shot, variant, retakeRequestId });
}

async function runComparison(inspection, index, failureCount) {
  const photos = inspection.roomChecks.flatMap((room) => room.shots).flatMap((shot) => shot.photos);
  const photo = selectItem(
    photos.filter(({ score }) => score === null),
    index,
  );
  if (photo) await comparePhotoJob.run(server, { inspectionId: inspection.id, checkPhotoId: photo.id }, failureCount);
}

function sendRoomDecision({ id, revision, roomChecks }, index, resource) {
  return managerClient
    .post(`/inspections/${id}/room-checks/${selectItem(roomChecks, index).id}/${resource}`)
    .send({ expectedRevision: revision, reason: 'Again, please' });
}

const eventHandlers = {
  uploadClean: (inspection, index) => uploadPhoto(inspection, index, 'clean'),
  uploadDefect: (inspection, index) => uploadPhoto(inspection, index, 'defect'),
  deliverResult: (inspection, index) => runComparison(inspection, index, 0),
  failComparison: (inspection, index) => runComparison(inspection, index, MAX_COMPARISON_RETRY_COUNT + 1),
  acceptRoom: (inspection, index) => sendRoomDecision(inspection, index, 'acceptance'),
  requestRetake: (inspection, index) => sendRoomDecision(inspection, index, 'retake-requests'),
  cancelRetake: ({ roomChecks }, index) => {
    const retake = selectItem(roomChecks, index).retakeRequests.at(-1);
    return retake && managerClient.post(`/retake-requests/${retake.id}/cancellation`);
  },
  submitInspection: ({ id }) =>
    reporterClient.post(`/inspections/${id}/submission`).send({ submittedAt: new Date(), deviceTime: new Date() }),
  approveInspection: ({ id, revision }) =>
    managerClient.post(`/inspections/${id}/approval`).send({ expectedRevision: revision }),
};

const SUBMISSION_EVENTS = [
  ['uploadClean', 0],
  ['uploadDefect', 1],
  ['uploadClean', 2],
  ['submitInspection', 0],
];

function assertInvariants({ status, roomChecks }) {
  const hasOpenRetake = roomChecks.some((room) => room.retakeRequests.some((retake) => retake.status === 'open'));
  expect(status === 'needs_retake').toBe(hasOpenRetake);

  for (const room of roomChecks) {
    const latestStatuses = room.shots.map(({ photos }) => photos.findLast(({ isLate }) => !isLate)?.comparisonStatus);
    if (status === 'approved') expect(['passed', 'accepted']).toContain(room.status);
    if (room.status === 'passed') expect(new Set(latestStatuses)).toEqual(new Set(['passed']));
    if (room.status === 'flagged') expect(latestStatuses).toContain('flagged');
  }
}

async function applyEvents(inspection, events) {
  let state = await readInspection(server, inspection);
  for (const [name, index] of events) {
    const response = await eventHandlers[name](state, index);
    expect([undefined, 200, 204, 409]).toContain(response?.status);
    state = await readInspection(server, inspection);
    assertInvariants(state);
  }
  return state;
}

const eventArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(eventHandlers), 'deliverResult', 'deliverResult'),
  fc.nat(11),
);
// The middle events submit the inspection, so that the decisions after them can succeed.
const sequenceArbitrary = fc
  .tuple(fc.array(eventArbitrary, { maxLength: 6 }), fc.array(eventArbitrary, { minLength: 15, maxLength: 25 }))
  .map(([before, after]) => [...before, ...SUBMISSION_EVENTS, ...after]);

it(
  'stays consistent and can reach approval after uploads, results and decisions in any order',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async (events) => {
      const inspection = await startInspection(server, { listing, reporter });
      await applyEvents(inspection, [...events, ['cancelRetake', 0], ['cancelRetake', 1]]);
      await server.runJobs();

      const { status } = await applyEvents(inspection, [
        ['acceptRoom', 0],
        ['acceptRoom', 1],
        ['approveInspection', 0],
      ]);

      expect(status).toBe('approved');
    });
    await fc.assert(property, { seed: 20270109, numRuns: 20, endOnFailure: true });
  },
);
