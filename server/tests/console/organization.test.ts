import { expect } from 'vitest';
import { createOrganization } from '../support/account-factories.ts';
import { createApiClient } from '../support/api-client.ts';
import { it } from '../support/console/browser-test.ts';
import { clickButton, confirmDialog, downloadText, openConsole, waitForText } from '../support/console/page-actions.ts';
import { readInspection } from '../support/inspection-factories.ts';
import { createReviewScenario } from '../support/scenario-factories.ts';
import { server } from '../support/test-server.ts';

it('counts a flagged inspection in the overview', async ({ page }) => {
  const { admin } = await createReviewScenario(server, 'flagged');

  await openConsole(page, server, admin, '/');

  expect(await page.locator('dl').innerText()).toMatch(/^Inspections\n1\n.*pass rate\n0%\n.*Flagged\n1\n/s);
});

it('downloads the history as CSV with its byte-order mark', async ({ page }) => {
  const { admin } = await createReviewScenario(server, 'passed');
  await openConsole(page, server, admin, '/export');

  await page.getByRole('radio', { name: 'All time' }).click();
  const csv = await downloadText(page, 'Download CSV');

  expect(csv).toMatch(/^\uFEFFDate,Listing,Person,Status,.*\r\n[\d-]{10},Harbor Suite,Marta Ruiz,submitted,/);
});

it('cancels and resumes the subscription', async ({ page }) => {
  const { admin } = await createOrganization(server);
  const client = await createApiClient(server, admin);
  await openConsole(page, server, admin, '/subscription');

  await clickButton(page, 'Cancel subscription');
  await confirmDialog(page, 'Cancel subscription');
  await waitForText(page, 'Subscription canceled');
  expect((await client.get('/organization')).body.subscriptionStatus).toBe('canceled');

  await clickButton(page, 'Resume subscription');
  await confirmDialog(page, 'Resume subscription');
  await waitForText(page, 'Subscription resumed');
  expect((await client.get('/organization')).body.subscriptionStatus).toBe('active');
});

it('completes a deletion request', async ({ page }) => {
  const { admin, reporterClient, inspection } = await createReviewScenario(server, 'passed');
  await reporterClient.post('/me/deletion-request').send({}).expect(200);
  await openConsole(page, server, admin, '/deletion-requests');

  await clickButton(page, 'Delete now: Marta Ruiz');
  await confirmDialog(page, 'Delete data');
  await waitForText(page, 'No open requests');

  expect((await readInspection(server, inspection)).reporter.displayName).toBe('Former staff');
});

it('opens the audit log from the drawer at phone width', async ({ page }) => {
  const { admin, reporter } = await createOrganization(server);
  await (await createApiClient(server, admin)).patch(`/users/${reporter.id}`).send({ role: 'manager' }).expect(200);
  await page.setViewportSize({ width: 390, height: 844 });
  await openConsole(page, server, admin, '/');

  await clickButton(page, 'Open navigation');
  await page.getByRole('link', { name: 'Audit log' }).click();

  expect(await page.getByRole('cell').innerText()).toContain('Changed the role of Marta Ruiz from Reporter to Manager');
});
