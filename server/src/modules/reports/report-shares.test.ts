import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../tests/support/dump-database.ts';
import { startInspection } from '../../../tests/support/inspection-factories.ts';
import { createReportShare } from '../../../tests/support/report-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { reportRoutes } from './routes.ts';

describe.each([
  { caller: 'a Reporter', user: { role: 'reporter' }, expected: 403 },
  { caller: 'a Manager without the listing', user: { role: 'manager', listingIds: [] }, expected: 404 },
])('$caller', ({ user, expected }) => {
  it.each(reportRoutes)(`gets ${expected} from $operationId`, async ({ method, path }) => {
    const scenario = await createReviewScenario(server, 'passed');
    const share = await createReportShare(server, scenario);
    const client = await createApiClient(server, await createUser(server, { orgId: scenario.orgId, ...user }));

    const response = await client[method](
      path.replace('{inspectionId}', scenario.inspection.id).replace('{reportShareId}', share.id),
    );

    expect(response.status).toBe(expected);
  });
});

describe('createReportShare', () => {
  it('does not store the token', async () => {
    const { url } = await createReportShare(server, await createReviewScenario(server, 'passed'));

    expect(await dumpDatabase(server)).not.toContain(url.split('/').at(-1));
  });

  it('returns 409 for an inspection in progress', async () => {
    const scenario = await createListingScenario(server);
    const inspection = await startInspection(server, scenario);

    const response = await scenario.managerClient.post(`/inspections/${inspection.id}/report-shares`).send({});

    expect(response.body).toMatchObject({ status: 409, code: 'inspection_not_submitted' });
  });
});

describe('listReportShares', () => {
  it('omits expired and revoked links', async () => {
    const scenario = await createReviewScenario(server, 'passed');
    await createReportShare(server, scenario);
    server.clock.advanceTime(7 * millisecondsInDay);
    const liveShare = await createReportShare(server, scenario);
    const revokedShare = await createReportShare(server, scenario);
    const client = await createApiClient(server, scenario.manager);
    await client.delete(`/report-shares/${revokedShare.id}`);

    const response = await client.get(`/inspections/${scenario.inspection.id}/report-shares`);

    expect(response.body.items).toMatchObject([{ id: liveShare.id, createdBy: { displayName: 'Dana Okafor' } }]);
  });
});

describe('revokeReportShare', () => {
  it('works while the subscription is canceled', async () => {
    const scenario = await createReviewScenario(server, 'passed');
    const share = await createReportShare(server, scenario);
    await server.database.query("update organizations set subscription_status = 'canceled' where id = $1", [
      scenario.orgId,
    ]);

    const response = await scenario.managerClient.delete(`/report-shares/${share.id}`);

    expect(response.status).toBe(204);
  });

  it('adds one audit event after that of the share, however often it is called', async () => {
    const scenario = await createReviewScenario(server, 'passed');
    const share = await createReportShare(server, scenario);
    const adminClient = await createApiClient(server, scenario.admin);

    await scenario.managerClient.delete(`/report-shares/${share.id}`);
    await scenario.managerClient.delete(`/report-shares/${share.id}`);

    const { items } = (await adminClient.get('/audit-events')).body;
    expect(items.map(({ action }) => action)).toEqual(['report_share_revoked', 'report_shared']);
  });
});
