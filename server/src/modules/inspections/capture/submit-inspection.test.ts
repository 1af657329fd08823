import { expect, it } from 'vitest';
import { createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import {
  approveInspection,
  readInspection,
  sendCheckPhoto,
  startInspection,
} from '../../../../tests/support/inspection-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function createCapturedScenario() {
  const scenario = await createListingScenario(server);
  const inspection = await startInspection(server, scenario);
  await sendCheckPhoto(server, { ...scenario, inspection, user: scenario.reporter });
  return { ...scenario, inspection };
}

function sendSubmission({ reporterClient, inspection }) {
  const now = server.clock.now().toISOString();
  return reporterClient.post(`/inspections/${inspection.id}/submission`).send({ submittedAt: now, deviceTime: now });
}

it('submits an inspection whose photos are still being compared', async () => {
  const scenario = await createCapturedScenario();

  await sendSubmission(scenario);

  expect(await readInspection(server, scenario.inspection)).toMatchObject({
    status: 'submitted',
    roomChecks: [{ status: 'comparing' }],
  });
});

it('does not date a submission before the start', async () => {
  const { reporterClient, inspection } = await createCapturedScenario();

  await reporterClient
    .post(`/inspections/${inspection.id}/submission`)
    .send({ submittedAt: '2020-01-01T00:00:00Z', deviceTime: server.clock.now() });

  const { startedAt, submittedAt } = await readInspection(server, inspection);
  expect(submittedAt).toEqual(startedAt);
});

it('returns 409 while a shot has no photo', async () => {
  const scenario = await createListingScenario(server);
  const inspection = await startInspection(server, scenario);

  const response = await sendSubmission({ ...scenario, inspection });

  expect(response.body.code).toBe('rooms_incomplete');
});

it('acknowledges a repeated submission after approval', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  await approveInspection(server, scenario);

  const response = await sendSubmission(scenario);

  expect(response.status).toBe(200);
  expect((await readInspection(server, scenario.inspection)).status).toBe('approved');
});

it('compares an offline inspection with its pinned references after a room is deleted', async () => {
  const scenario = await createListingScenario(server);
  await scenario.managerClient
    .delete(`/listings/${scenario.listing.id}/rooms/${scenario.listing.rooms[0].id}`)
    .expect(204);

  const inspection = await startInspection(server, scenario);
  await sendCheckPhoto(server, { ...scenario, inspection, user: scenario.reporter });
  await sendSubmission({ ...scenario, inspection });
  await server.runJobs();

  expect(await readInspection(server, inspection)).toMatchObject({
    status: 'submitted',
    isSnapshotOutdated: true,
    roomChecks: [{ name: 'Bedroom', status: 'passed' }],
  });
});

it('restores an inspection that a Manager discarded while its submission was queued', async () => {
  const scenario = await createCapturedScenario();
  await scenario.managerClient.post(`/inspections/${scenario.inspection.id}/discard`).expect(200);

  await sendSubmission(scenario);

  expect(await readInspection(server, scenario.inspection)).toMatchObject({ status: 'submitted', discardedAt: null });
});

it('keeps the photos of a discarded inspection', async () => {
  const { reporterClient, inspection } = await createCapturedScenario();

  await reporterClient.post(`/inspections/${inspection.id}/discard`);

  expect(await readInspection(server, inspection)).toMatchObject({
    discardedAt: expect.any(Date),
    roomChecks: [{ shots: [{ photos: [{ attempt: 1 }] }] }],
  });
});

it('returns 409 when discarding a submitted inspection', async () => {
  const { managerClient, inspection } = await createReviewScenario(server, 'passed');

  const response = await managerClient.post(`/inspections/${inspection.id}/discard`);

  expect(response.body.code).toBe('inspection_submitted');
});

it("returns 403 when a Reporter discards a colleague's inspection", async () => {
  const { orgId, inspection } = await createCapturedScenario();
  const client = await createApiClient(server, await createUser(server, { orgId, role: 'reporter' }));

  const response = await client.post(`/inspections/${inspection.id}/discard`);

  expect(response.status).toBe(403);
});
