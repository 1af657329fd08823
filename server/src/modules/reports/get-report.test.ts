import { describe, expect, it } from 'vitest';
import { createOrganization, createUser } from '../../../tests/support/account-factories.ts';
import { createApiClient } from '../../../tests/support/api-client.ts';
import {
  approveInspection,
  createComparingInspection,
  createSubmittedInspection,
  requestRetake,
  sendCheckPhoto,
  startInspection,
} from '../../../tests/support/inspection-factories.ts';
import { createListing } from '../../../tests/support/listing-factories.ts';
import { createDamageReport } from '../../../tests/support/report-factories.ts';
import { createListingScenario, createReviewScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function getReport({ manager, inspection }, query = {}) {
  const client = await createApiClient(server, manager);
  return (await client.get(`/inspections/${inspection.id}/report`).query(query)).body;
}

async function getReportText(scenario, query = {}) {
  const { html } = await getReport(scenario, query);
  return html.slice(html.indexOf('<body>')).replaceAll(/(<[^>]*>|\s)+/g, ' ');
}

describe('getReport', () => {
  it('states that a submitted inspection is not approved', async () => {
    const scenario = await createReviewScenario(server, 'passed');

    expect(await getReportText(scenario)).toContain('Awaiting approval Harbor Suite');
  });

  it('names the Reporter and the approver', async () => {
    const scenario = await createReviewScenario(server, 'passed');
    await approveInspection(server, scenario);

    expect(await getReportText(scenario)).toMatch(/Inspected by Marta Ruiz .* Approved by Dana Okafor/);
  });

  it('shows a self-approval as such', async () => {
    const { listing, manager } = await createListingScenario(server);
    const inspection = await createSubmittedInspection(server, { listing, reporter: manager });
    await approveInspection(server, { manager, inspection });

    expect(await getReportText({ manager, inspection })).toContain('Self-approved by Dana Okafor');
  });

  it("shows times in the listing's timezone, with its name", async () => {
    const scenario = await createListingScenario(server, 'America/Los_Angeles');
    const inspection = await createSubmittedInspection(server, { ...scenario, startedAt: '2026-03-02T02:30:20Z' });

    expect(await getReportText({ ...scenario, inspection })).toMatch(
      /Sunday, March 1, 2026 .* Started Mar 1, 6:30 PM PST/,
    );
  });

  it("positions a finding's box by its coordinates", async () => {
    const { html } = await getReport(await createReviewScenario(server, 'flagged'));

    expect(html).toContain('style="--x: 0.25; --y: 0.25; --w: 0.5; --h: 0.5"');
  });

  it('inlines a flagged photo and its reference', async () => {
    const { html } = await getReport(await createReviewScenario(server, 'flagged'));

    expect(html.match(/src="[^,]*/g)).toEqual(['src="data:image/jpeg;base64', 'src="data:image/jpeg;base64']);
  });

  it('shows a room that is still being compared without a score', async () => {
    const scenario = await createListingScenario(server);
    const inspection = await createComparingInspection(server, scenario);

    const text = await getReportText({ ...scenario, inspection });

    expect(text).toContain('Bedroom Comparing');
    expect(text).not.toContain('% match');
  });

  it('shows a completed retake with the photos before and after it', async () => {
    const scenario = await createReviewScenario(server, 'flagged');
    const retake = await requestRetake(server, { ...scenario, reason: 'Remake the bed.' });
    await sendCheckPhoto(server, { ...scenario, user: scenario.reporter, retakeRequestId: retake.id });
    await server.runJobs();

    expect(await getReportText(scenario)).toMatch(
      /Before retake 1 After retake .* Retake requested and completed Remake the bed\. Dana Okafor/,
    );
  });

  it("shows a Manager's acceptance note", async () => {
    const scenario = await createReviewScenario(server, 'flagged');
    const { managerClient, roomCheckPath, inspection } = scenario;
    await managerClient
      .post(`${roomCheckPath}/acceptance`)
      .send({ expectedRevision: inspection.revision, note: 'New duvet.' });

    expect(await getReportText(scenario)).toContain('Accepted New duvet. Dana Okafor');
  });

  it.each([
    { query: {}, expected: false },
    { query: { includeProblemReports: false }, expected: false },
    { query: { includeProblemReports: true }, expected: true },
  ])('includes problem reports only on request: $query', async ({ query, expected }) => {
    const scenario = await createReviewScenario(server, 'passed');
    await createDamageReport(server, { ...scenario, note: 'Cracked lamp' });

    expect((await getReportText(scenario, query)).includes('Cracked lamp')).toBe(expected);
  });

  it('escapes every name and note', async () => {
    const script = '<script>alert(1)</script>';
    const { orgId } = await createOrganization(server);
    const manager = await createUser(server, { orgId, role: 'manager', displayName: script });
    const listing = await createListing(server, {
      manager,
      name: script,
      rooms: [
        { name: script, views: ['basin'] },
        { name: 'Bedroom', views: ['guest-bed'] },
      ],
    });
    const inspection = await createSubmittedInspection(server, { listing, reporter: manager });
    await createDamageReport(server, { reporter: manager, inspection, note: script });
    await requestRetake(server, { manager, inspection, reason: script });

    const { html } = await getReport({ manager, inspection }, { includeProblemReports: true });

    expect(html).toContain('<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
    expect(html).not.toContain('<script');
  });

  it("is in the Manager's language", async () => {
    const scenario = await createReviewScenario(server, 'flagged');
    await scenario.managerClient.patch('/me').send({ locale: 'es' }).expect(200);

    expect(await getReportText(scenario)).toContain('1 Fuera de lugar');
  });

  it('returns 409 for an inspection in progress', async () => {
    const scenario = await createListingScenario(server);
    const inspection = await startInspection(server, scenario);

    expect(await getReport({ ...scenario, inspection })).toMatchObject({
      status: 409,
      code: 'inspection_not_submitted',
    });
  });
});
