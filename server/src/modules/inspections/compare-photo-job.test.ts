import { expect, it, vi } from 'vitest';
import {
  createComparingInspection,
  readInspection,
  sendCheckPhoto,
  startInspection,
} from '../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { createBoss } from '../../jobs/job-queue.ts';
import { comparePhotoJob } from './compare-photo-job.ts';

async function readRoomCheck(inspection) {
  return (await readInspection(server, inspection)).roomChecks[0];
}

it('stores the score and findings of a flagged photo', async () => {
  const { inspection } = await createReviewScenario(server, 'flagged');

  expect(inspection.roomChecks[0].shots[0].latestPhoto).toMatchObject({
    score: 0.75,
    findings: [{ x: 0.25, y: 0.25, w: 0.5, h: 0.5, severity: 'major' }],
  });
});

it('gives a room the result of its lowest-scoring photo', async () => {
  const { manager, reporter } = await createListingScenario(server);
  const listing = await createListing(server, {
    manager,
    rooms: [{ name: 'Bedroom', views: ['bed-doorway', 'bed-foot'] }],
  });
  const inspection = await createComparingInspection(server, { listing, reporter, defectViews: ['bed-foot'] });

  await server.runJobs();

  expect(await readRoomCheck(inspection)).toMatchObject({ status: 'flagged', score: 0.75 });
});

it("ignores an earlier attempt's result that arrives last", async () => {
  const scenario = await createListingScenario(server);
  const inspection = await startInspection(server, scenario);
  const upload = { ...scenario, inspection, user: scenario.reporter };
  const first = await sendCheckPhoto(server, { ...upload, variant: 'defect' });
  const second = await sendCheckPhoto(server, { ...upload, variant: 'clean' });

  await comparePhotoJob.run(server, { inspectionId: inspection.id, checkPhotoId: second.body.id }, 0);
  await comparePhotoJob.run(server, { inspectionId: inspection.id, checkPhotoId: first.body.id }, 0);

  expect((await readRoomCheck(inspection)).status).toBe('passed');
});

it('stores findings once when the job runs twice', async () => {
  const { inspection } = await createReviewScenario(server, 'flagged');
  const checkPhotoId = inspection.roomChecks[0].shots[0].latestPhoto.id;

  await comparePhotoJob.run(server, { inspectionId: inspection.id, checkPhotoId }, 0);

  expect((await readRoomCheck(inspection)).shots[0].latestPhoto.findings).toHaveLength(1);
});

it('passes a room whose comparison succeeds on a retry', async () => {
  vi.spyOn(server.imageComparer, 'compareImages').mockRejectedValueOnce(new Error('out of memory'));

  const { inspection } = await createReviewScenario(server, 'passed');

  expect(inspection.roomChecks[0].status).toBe('passed');
});

it('leaves the room in error after 3 retries', async () => {
  const compareImages = vi.spyOn(server.imageComparer, 'compareImages').mockRejectedValue(new Error('out of memory'));

  const { inspection } = await createReviewScenario(server, 'passed');

  expect(compareImages).toHaveBeenCalledTimes(4);
  expect(inspection.roomChecks[0]).toMatchObject({
    status: 'error',
    shots: [{ latestPhoto: { isRetryPending: false } }],
  });
});

it('compares a photo again after its job expires', async () => {
  const inspection = await createComparingInspection(server, await createListingScenario(server));
  const boss = createBoss(server.database);
  await boss.fetch(comparePhotoJob.name);
  await server.database.query(`update pgboss.job set started_on = now() - interval '21 seconds'`);

  await boss.expire();
  await server.runJobs();

  expect((await readRoomCheck(inspection)).status).toBe('passed');
});

it('keeps a room accepted when a retry finishes after the decision', async () => {
  const scenario = await createListingScenario(server);
  const inspection = await createComparingInspection(server, { ...scenario, defectViews: [scenario.shot.view] });
  const compareImages = vi.spyOn(server.imageComparer, 'compareImages').mockRejectedValue(new Error('out of memory'));
  await server.runNextJob(comparePhotoJob);
  await server.runNextJob(comparePhotoJob);
  const { revision, roomChecks } = await readInspection(server, inspection);
  await scenario.managerClient
    .post(`/inspections/${inspection.id}/room-checks/${roomChecks[0].id}/acceptance`)
    .send({ expectedRevision: revision })
    .expect(204);

  compareImages.mockRestore();
  await server.runJobs();

  expect((await readRoomCheck(inspection)).status).toBe('accepted');
});
