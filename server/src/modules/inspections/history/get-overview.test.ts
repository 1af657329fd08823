import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import {
  createSubmittedInspection,
  requestRetake,
  startInspection,
} from '../../../../tests/support/inspection-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

beforeEach(() => server.clock.setTime(new Date('2027-01-06T14:00:00Z')));

async function getOverview({ admin }, query = { fromDate: '2027-01-05', toDate: '2027-01-06' }) {
  const client = await createApiClient(server, admin);
  return (await client.get('/overview').query(query)).body;
}

it('counts inspections and first-time passes for each day', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await createSubmittedInspection(server, scenario);

  expect((await getOverview(scenario)).days).toEqual([
    { date: '2027-01-05', inspectionCount: 0, firstTimePassCount: 0 },
    { date: '2027-01-06', inspectionCount: 2, firstTimePassCount: 1 },
  ]);
});

it('does not count an inspection before its submission', async () => {
  const scenario = await createListingScenario(server);
  await startInspection(server, scenario);

  expect((await getOverview(scenario)).days.at(-1)).toMatchObject({ inspectionCount: 0 });
});

it('counts each of several simultaneous submissions', async () => {
  const scenario = await createListingScenario(server);

  await Promise.all(Array.from({ length: 4 }, () => createSubmittedInspection(server, scenario)));

  expect((await getOverview(scenario)).days.at(-1)).toMatchObject({ inspectionCount: 4, firstTimePassCount: 4 });
});

it('withdraws a first-time pass when a Manager requests a retake', async () => {
  const scenario = await createReviewScenario(server, 'passed');

  await requestRetake(server, scenario);

  expect((await getOverview(scenario)).days.at(-1)).toMatchObject({ inspectionCount: 1, firstTimePassCount: 0 });
});

it('ranks the rooms that were flagged', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await createSubmittedInspection(server, { ...scenario, defectViews: [scenario.shot.view] });

  expect((await getOverview(scenario)).mostFlaggedRooms).toMatchObject([
    { roomName: 'Bedroom', listingName: 'Harbor Suite', flaggedCount: 2 },
  ]);
});

it('counts open retakes', async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  await requestRetake(server, scenario);

  expect((await getOverview(scenario)).openRetakeCount).toBe(1);
});

it('returns 400 for a range of more than 92 days', async () => {
  const scenario = await createListingScenario(server);

  const problem = await getOverview(scenario, { fromDate: '2026-01-01', toDate: '2027-01-01' });

  expect(problem).toMatchObject({ status: 400, errors: [{ path: 'query.toDate' }] });
});
