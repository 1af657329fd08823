import { expect, it } from 'vitest';
import { createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import {
  createSubmittedInspection,
  readInspection,
  requestRetake,
  sendCheckPhoto,
} from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function createRetakeScenario() {
  const scenario = await createReviewScenario(server, 'flagged');
  const retake = await requestRetake(server, scenario);
  return { ...scenario, user: scenario.reporter, retakeRequestId: retake.id };
}

it('moves the inspection to needs_retake', async () => {
  const { inspection } = await createRetakeScenario();

  expect(await readInspection(server, inspection)).toMatchObject({
    status: 'needs_retake',
    roomChecks: [{ status: 'retake_requested' }],
  });
});

it("lists the request in the Reporter's inbox with its reason and photo", async () => {
  const { reporterClient } = await createRetakeScenario();

  const response = await reporterClient.get('/retake-requests');

  expect(response.body).toMatchObject({
    items: [{ reason: 'The bed still needs making.', room: { name: 'Bedroom' }, photo: { findings: [{ x: 0.25 }] } }],
  });
});

it('pages through the inbox, newest first', async () => {
  const scenario = await createRetakeScenario();
  await requestRetake(server, { ...scenario, inspection: await createSubmittedInspection(server, scenario) });
  const { body: firstPage } = await scenario.reporterClient.get('/retake-requests').query({ limit: 1 });

  const response = await scenario.reporterClient.get('/retake-requests').query({ cursor: firstPage.nextCursor });

  expect(response.body).toMatchObject({ items: [{ id: scenario.retakeRequestId }], nextCursor: null });
});

it('returns 400 for a reason of 301 characters', async () => {
  const { managerClient, inspection, roomCheckPath } = await createReviewScenario(server, 'flagged');

  const response = await managerClient
    .post(`${roomCheckPath}/retake-requests`)
    .send({ expectedRevision: inspection.revision, reason: 'x'.repeat(301) });

  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'body.reason' }] });
});

it("returns 409 for an assignee outside the listing's scope", async () => {
  const { managerClient, inspection, roomCheckPath, orgId } = await createReviewScenario(server, 'flagged');
  const assignee = await createUser(server, { orgId, role: 'reporter', listingIds: [] });

  const response = await managerClient
    .post(`${roomCheckPath}/retake-requests`)
    .send({ expectedRevision: inspection.revision, reason: 'Towels', assigneeId: assignee.id });

  expect(response.body.code).toBe('assignee_invalid');
});

it('offers only users in scope as assignees', async () => {
  const { managerClient, inspection, orgId } = await createReviewScenario(server, 'flagged');
  await createUser(server, { orgId, role: 'reporter', listingIds: [] });

  const response = await managerClient.get(`/inspections/${inspection.id}/assignees`);

  expect(response.body.items.map(({ displayName }) => displayName)).toEqual([
    'Alex Morgan',
    'Dana Okafor',
    'Marta Ruiz',
  ]);
});

it('fulfills the request with a second attempt and compares it', async () => {
  const scenario = await createRetakeScenario();

  await sendCheckPhoto(server, scenario);

  expect(await readInspection(server, scenario.inspection)).toMatchObject({
    status: 'submitted',
    roomChecks: [
      { status: 'comparing', retakeRequests: [{ status: 'fulfilled' }], shots: [{ latestPhoto: { attempt: 2 } }] },
    ],
  });
});

it('keeps the request open until every shot has a new photo', async () => {
  const { manager, reporter, reporterClient } = await createListingScenario(server);
  const listing = await createListing(server, {
    manager,
    rooms: [{ name: 'Bedroom', views: ['bed-doorway', 'bed-foot'] }],
  });
  const inspection = await createSubmittedInspection(server, { listing, reporter });
  const retake = await requestRetake(server, { manager, inspection });
  const [shot] = listing.rooms[0].shots;

  await sendCheckPhoto(server, { user: reporter, inspection, shot, retakeRequestId: retake.id });

  const response = await reporterClient.get(`/retake-requests/${retake.id}`);
  expect(response.body).toMatchObject({ status: 'open', retakenShotIds: [shot.id] });
});

it("restores the room's comparison result when the request is canceled", async () => {
  const { managerClient, inspection, retakeRequestId } = await createRetakeScenario();

  await managerClient.post(`/retake-requests/${retakeRequestId}/cancellation`);

  expect(await readInspection(server, inspection)).toMatchObject({
    status: 'submitted',
    roomChecks: [{ status: 'flagged' }],
  });
});

it('returns 409 when canceling a fulfilled request', async () => {
  const scenario = await createRetakeScenario();
  await sendCheckPhoto(server, scenario);

  const response = await scenario.managerClient.post(`/retake-requests/${scenario.retakeRequestId}/cancellation`);

  expect(response.body.code).toBe('retake_closed');
});

it('stores a photo for a canceled request as late', async () => {
  const scenario = await createRetakeScenario();
  await scenario.managerClient.post(`/retake-requests/${scenario.retakeRequestId}/cancellation`).expect(204);

  await sendCheckPhoto(server, scenario);
  await server.runJobs();

  expect((await readInspection(server, scenario.inspection)).roomChecks).toMatchObject([
    { status: 'flagged', shots: [{ photos: [{ isLate: false }, { isLate: true }] }] },
  ]);
});

it("moves a reassigned request to the new assignee's inbox", async () => {
  const { managerClient, reporterClient, orgId, retakeRequestId } = await createRetakeScenario();
  const colleague = await createUser(server, { orgId, role: 'reporter' });
  const colleagueClient = await createApiClient(server, colleague);

  await managerClient.post(`/retake-requests/${retakeRequestId}/reassignment`).send({ assigneeId: colleague.id });

  expect((await reporterClient.get('/retake-requests')).body.items).toHaveLength(0);
  expect((await colleagueClient.get('/retake-requests')).body.items).toHaveLength(1);
});

it('cancels open requests when their listing is deleted', async () => {
  const { managerClient, listing, inspection } = await createRetakeScenario();

  await managerClient.delete(`/listings/${listing.id}`);

  expect(await readInspection(server, inspection)).toMatchObject({
    status: 'submitted',
    roomChecks: [{ retakeRequests: [{ status: 'canceled' }] }],
  });
});
