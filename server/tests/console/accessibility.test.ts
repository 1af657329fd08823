import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { createSetupToken } from '../support/account-requests.ts';
import { it } from '../support/console/browser-test.ts';
import { chooseCsvFile, clickButton, openConsole } from '../support/console/page-actions.ts';
import { createReviewScenario } from '../support/scenario-factories.ts';
import { server } from '../support/test-server.ts';

// The tests only read, so they share one organization in which no page is empty.
const { admin, reporterClient } = await createReviewScenario(server, 'flagged');
await reporterClient.post('/me/deletion-request').send({}).expect(200);

async function listViolations(page: Page) {
  await expect.poll(() => page.getByRole('progressbar').count()).toBe(0);
  // Legacy mode needs no second page. It cannot enter cross-origin frames, of which the console has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

it.for(['/', '/reset-password', '/setup'])('has no axe violation signed out at %s', async (path, { page }) => {
  await page.goto(`${server.url}/console${path}#token=${await createSetupToken(server)}`);
  await page.getByLabel('Email').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

it.for(['/', '/export', '/people', '/import', '/deletion-requests', '/organization', '/subscription', '/audit-log'])(
  'has no axe violation signed in at %s',
  async (path, { page }) => {
    await openConsole(page, server, admin, path);

    expect(await listViolations(page)).toEqual([]);
  },
);

it('has no axe violation in the user form with its errors and listing picker', async ({ page }) => {
  await openConsole(page, server, admin, '/people');

  await clickButton(page, 'Add person');
  await page.getByRole('radio', { name: 'Chosen listings' }).click();
  await clickButton(page, 'Create account');
  await page.getByText('Enter a name.').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

it('has no axe violation in an import preview in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openConsole(page, server, admin, '/import');

  await chooseCsvFile(page, 'Name,Email,Phone\nSam Whitlock,sam@example.com,555\nOmar Haddad,omar,555\n');
  await page.getByRole('table').waitFor();

  expect(await listViolations(page)).toEqual([]);
});
