import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { dumpDatabase } from '../../../tests/support/dump-database.ts';
import { startInspection } from '../../../tests/support/inspection-factories.ts';
import { createReportShare } from '../../../tests/support/report-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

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
    const validShare = await createReportShare(server, scenario);
    const revokedShare = await createReportShare(server, scenario);
    const client = await createApiClient(server, scenario.manager);
    await client.delete(`/report-shares/${revokedShare.id}`);

    const response = await client.get(`/inspections/${scenario.inspection.id}/report-shares`);

    expect(response.body.items).toMatchObject([{ id: validShare.id, createdBy: { displayName: 'Dana Okafor' } }]);
  });
});

describe('revokeReportShare', () => {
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
