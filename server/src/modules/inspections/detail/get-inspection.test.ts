import { expect, it } from 'vitest';
import { createUser } from '../../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { requestRetake } from '../../../../tests/support/inspection-factories.ts';
import { createReviewScenario } from '../../../../tests/support/scenario-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

it('offers a Manager the decisions on a flagged room', async () => {
  const { managerClient, inspection } = await createReviewScenario(server, 'flagged');

  const response = await managerClient.get(`/inspections/${inspection.id}`);

  expect(response.body).toMatchObject({
    actions: { canApprove: false },
    roomChecks: [{ actions: { canAccept: true, canRequestRetake: true, canChangeRetake: false } }],
  });
});

it('offers a Reporter no decision on their own inspection', async () => {
  const { reporterClient, inspection } = await createReviewScenario(server, 'passed');

  const response = await reporterClient.get(`/inspections/${inspection.id}`);

  expect(response.body).toMatchObject({
    actions: { canApprove: false, canShare: false },
    roomChecks: [{ actions: { canAccept: false, canRequestRetake: false } }],
  });
});

it("returns 403 for a colleague's inspection", async () => {
  const { orgId, inspection } = await createReviewScenario(server, 'flagged');
  const client = await createApiClient(server, await createUser(server, { orgId, role: 'reporter' }));

  const response = await client.get(`/inspections/${inspection.id}`);

  expect(response.status).toBe(403);
});

it("opens a colleague's inspection for the assignee of its retake", async () => {
  const scenario = await createReviewScenario(server, 'flagged');
  const colleague = await createUser(server, { orgId: scenario.orgId, role: 'reporter' });
  await requestRetake(server, { ...scenario, assigneeId: colleague.id });
  const client = await createApiClient(server, colleague);

  const response = await client.get(`/inspections/${scenario.inspection.id}`);

  expect(response.status).toBe(200);
});
