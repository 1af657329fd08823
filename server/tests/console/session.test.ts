import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { createOrganization, createUser } from '../support/account-factories.ts';
import { issueTemporaryPassword, sendSignIn } from '../support/account-requests.ts';
import { createApiClient } from '../support/api-client.ts';
import { it } from '../support/console/browser-test.ts';
import {
  openConsole,
  readSignedInHeading,
  selectMenuItem,
  storeSessionCookie,
  submitCredentials,
  submitForm,
  waitForText,
} from '../support/console/page-actions.ts';
import { server } from '../support/test-server.ts';

function expireAccessTokens() {
  server.clock.setTime(addMinutes(server.clock.now(), 16));
}

it('tells a Manager who signs in to use the app', async ({ page }) => {
  const { manager } = await createOrganization(server);
  await page.goto(server.url);

  await submitCredentials(page, manager);

  expect(await page.getByRole('alert').innerText()).toContain('The console is for administrators.');
});

it('opens the requested page once a temporary password is replaced', async ({ page }) => {
  const { admin, orgId } = await createOrganization(server);
  const user = await createUser(server, { orgId, role: 'admin' });
  const password = await issueTemporaryPassword(server, { admin, user });
  await page.goto(`${server.url}/console/deletion-requests`);

  await submitCredentials(page, { email: user.email, password });
  await submitForm(page, { 'New password': 'new password' }, 'Save and continue');

  expect(await readSignedInHeading(page)).toBe('Deletion requests');
});

it('changes the password from the account menu', async ({ page }) => {
  const { admin } = await createOrganization(server);
  await openConsole(page, server, admin, '/');

  await selectMenuItem(page, /Account menu/, 'Change password');
  await submitForm(page, { 'Current password': admin.password, 'New password': 'new password' }, 'Save password');
  await waitForText(page, 'Password changed');

  expect((await sendSignIn(server, { email: admin.email, password: 'new password' })).status).toBe(200);
});

it('saves a form after the access token has expired', async ({ page }) => {
  const { admin } = await createOrganization(server);
  await openConsole(page, server, admin, '/organization');
  await page.getByLabel('Organization name').waitFor();
  expireAccessTokens();

  await submitForm(page, { 'Organization name': 'Dune Rentals' }, 'Save name');

  await expect.poll(() => page.getByRole('complementary').innerText()).toContain('Dune Rentals');
});

it('does not repeat a request as a user who signed in from another tab', async ({ page }) => {
  const { admin } = await createOrganization(server);
  const { admin: otherAdmin } = await createOrganization(server);
  await openConsole(page, server, admin, '/organization');
  await page.waitForLoadState('networkidle');
  await storeSessionCookie(page, server, otherAdmin);
  expireAccessTokens();

  await submitForm(page, { 'Organization name': 'Dune Rentals' }, 'Save name');
  await waitForText(page, otherAdmin.email);
  await page.getByLabel('Organization name').waitFor();

  const response = await (await createApiClient(server, otherAdmin)).get('/organization');
  expect(response.body.name).toBe('Harbor Stay');
});

it('returns a deactivated administrator to Sign in with the reason', async ({ page }) => {
  const { admin, orgId } = await createOrganization(server);
  const user = await createUser(server, { orgId, role: 'admin' });
  await openConsole(page, server, user, '/import');
  await page.waitForLoadState('networkidle');
  await (await createApiClient(server, admin)).patch(`/users/${user.id}`).send({ active: false }).expect(200);

  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect.poll(() => page.getByRole('main').innerText()).toContain('Your account was deactivated.');
});

it('keeps the session and the typed text when a refresh cannot reach the server', async ({ page }) => {
  const { admin } = await createOrganization(server);
  await openConsole(page, server, admin, '/organization');
  await page.getByLabel('Organization name').waitFor();
  await page.route('**/auth/console/refresh', (route) => route.abort());
  expireAccessTokens();

  await submitForm(page, { 'Organization name': 'Dune Rentals' }, 'Save name');

  expect(await page.getByRole('alert').innerText()).toContain('Can’t reach the server.');
  expect(await page.getByLabel('Organization name').inputValue()).toBe('Dune Rentals');
});
