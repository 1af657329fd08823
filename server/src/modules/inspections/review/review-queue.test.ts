import { expect, it, vi } from 'vitest';
import {
  createSubmittedInspection,
  readInspection,
  requestRetake,
} from '../../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function getCounts({ managerClient }) {
  return (await managerClient.get('/review-queue/counts')).body;
}

it.each([
  ['passed', { needs_decision: 0, all_passed: 1, waiting_for_retake: 0 }],
  ['flagged', { needs_decision: 1, all_passed: 0, waiting_for_retake: 0 }],
])('categorizes an inspection with a %s room', async (roomStatus, expectedCounts) => {
  const scenario = await createReviewScenario(server, roomStatus);

  expect(await getCounts(scenario)).toEqual(expectedCounts);
});

it('categorizes an inspection with an open retake as waiting_for_retake', async () => {
  const scenario = await createReviewScenario(server, 'flagged');

  await requestRetake(server, scenario);

  expect(await getCounts(scenario)).toEqual({ needs_decision: 0, all_passed: 0, waiting_for_retake: 1 });
});

it('categorizes an inspection with an open retake and a failed comparison as needs_decision', async () => {
  vi.spyOn(server.imageComparer, 'compareImages').mockRejectedValue(new Error('out of memory'));
  const scenario = await createListingScenario(server);
  const rooms = [
    { name: 'Bedroom', views: ['bed-doorway'] },
    { name: 'Bathroom', views: ['basin'] },
  ];
  const listing = await createListing(server, { ...scenario, rooms });
  const inspection = await createSubmittedInspection(server, { ...scenario, listing });

  await requestRetake(server, { ...scenario, inspection, roomName: 'Bedroom' });

  expect(await getCounts(scenario)).toEqual({ needs_decision: 1, all_passed: 0, waiting_for_retake: 0 });
});

it('categorizes a passed inspection of an outdated snapshot as needs_decision', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await scenario.managerClient
    .post(`/listings/${scenario.listing.id}/rooms`)
    .send({ name: 'Balcony', type: 'outdoor' })
    .expect(200);

  expect(await getCounts(scenario)).toEqual({ needs_decision: 1, all_passed: 0, waiting_for_retake: 0 });
});

it('pages through a category, oldest first', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  const newerInspection = await createSubmittedInspection(server, scenario);
  const query = { category: 'all_passed', limit: 1 };

  const { body: firstPage } = await scenario.managerClient.get('/review-queue').query(query);
  const { body: secondPage } = await scenario.managerClient
    .get('/review-queue')
    .query({ ...query, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: scenario.inspection.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: newerInspection.id }], nextCursor: null });
});

it('approves every passed inspection in one request', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await createSubmittedInspection(server, scenario);
  await createSubmittedInspection(server, scenario);
  const { body: approvals } = await scenario.managerClient.get('/review-queue/passed');

  const response = await scenario.managerClient.post('/review-queue/approvals').send(approvals);

  expect(response.body).toEqual({ approvedCount: 2, changedInspections: [] });
  expect(await getCounts(scenario)).toMatchObject({ needs_decision: 1, all_passed: 0 });
});

it('reports an inspection that changed before the batch approval', async () => {
  const scenario = await createReviewScenario(server, 'passed');
  const { body: approvals } = await scenario.managerClient.get('/review-queue/passed');
  await requestRetake(server, scenario);

  const response = await scenario.managerClient.post('/review-queue/approvals').send(approvals);

  expect(response.body).toEqual({
    approvedCount: 0,
    changedInspections: [{ id: scenario.inspection.id, listingName: 'Harbor Suite' }],
  });
});

it('does not approve a flagged inspection in a batch', async () => {
  const { managerClient, inspection } = await createReviewScenario(server, 'flagged');

  await managerClient
    .post('/review-queue/approvals')
    .send({ approvals: [{ inspectionId: inspection.id, expectedRevision: inspection.revision }] })
    .expect(200);

  expect((await readInspection(server, inspection)).status).toBe('submitted');
});
