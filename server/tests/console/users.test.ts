import { describe, expect } from 'vitest';
import { createOrganization, createUser, type TestUser } from '../support/account-factories.ts';
import { sendSignIn } from '../support/account-requests.ts';
import { createApiClient } from '../support/api-client.ts';
import { it } from '../support/console/browser-test.ts';
import {
  chooseCsvFile,
  clickButton,
  confirmDialog,
  downloadText,
  openConsole,
  selectMenuItem,
  submitForm,
  waitForText,
} from '../support/console/page-actions.ts';
import { createListing } from '../support/listing-factories.ts';
import { server } from '../support/test-server.ts';

async function listChosenListingNames(admin: TestUser, user: TestUser) {
  const response = await (await createApiClient(server, admin)).get(`/users/${user.id}/listings?isChosen=true`);
  return response.body.items.map(({ name }) => name);
}

describe('People', () => {
  it('keeps listing choices across searches and saves them', async ({ page }) => {
    const { admin, manager, orgId } = await createOrganization(server);
    const listing = await createListing(server, { manager, name: 'Room 204', rooms: [] });
    await createListing(server, { manager, name: 'Dune Cottage', rooms: [] });
    const user = await createUser(server, { orgId, role: 'reporter', listingIds: [listing.id] });
    await openConsole(page, server, admin, '/people');

    await selectMenuItem(page, 'Actions for Joel Tan', 'Edit');
    await page.getByLabel('Room 204').uncheck();
    await page.getByLabel('Search listings').fill('dune');
    await page.getByLabel('Room 204').waitFor({ state: 'detached' });
    await page.getByLabel('Dune Cottage').check();
    await clickButton(page, 'Save changes');
    await waitForText(page, 'Changes saved');

    expect(await listChosenListingNames(admin, user)).toEqual(['Dune Cottage']);
  });

  it('marks the email field when the email is taken', async ({ page }) => {
    const { admin, reporter } = await createOrganization(server);
    await openConsole(page, server, admin, '/people');

    await clickButton(page, 'Add person');
    await submitForm(page, { Name: 'Lucía Gómez', Email: reporter.email }, 'Create account');

    expect(await page.getByRole('alert').innerText()).toBe('Another account already uses this email.');
    expect(await page.locator(':focus').getAttribute('name')).toBe('email');
  });

  it('deactivates and reactivates an account', async ({ page }) => {
    const { admin, reporter } = await createOrganization(server);
    await openConsole(page, server, admin, '/people');
    const row = page.getByRole('row', { name: 'Marta Ruiz' });

    await selectMenuItem(page, 'Actions for Marta Ruiz', 'Deactivate');
    await confirmDialog(page, 'Deactivate');
    await row.getByRole('cell', { name: 'Deactivated' }).waitFor();
    expect((await sendSignIn(server, reporter)).body.code).toBe('account_deactivated');

    await selectMenuItem(page, 'Actions for Marta Ruiz', 'Reactivate');
    await confirmDialog(page, 'Reactivate');
    await row.getByRole('cell', { name: 'Active' }).waitFor();
    expect((await sendSignIn(server, reporter)).status).toBe(200);
  });

  it('shows a working temporary password after a reset', async ({ page }) => {
    const { admin, reporter } = await createOrganization(server);
    await openConsole(page, server, admin, '/people');

    await selectMenuItem(page, 'Actions for Marta Ruiz', 'Reset password');
    await confirmDialog(page, 'Reset password');
    const password = await page.getByRole('code').innerText();

    expect((await sendSignIn(server, { email: reporter.email, password })).body.user.mustChangePassword).toBe(true);
  });

  it('returns the focus to the row menu after an edit is discarded by keyboard', async ({ page }) => {
    const { admin } = await createOrganization(server);
    await openConsole(page, server, admin, '/people');

    await page.getByRole('button', { name: 'Actions for Marta Ruiz' }).press('Enter');
    await page.getByRole('menuitem', { name: 'Edit' }).press('Enter');
    await page.getByLabel('Name', { exact: true }).fill('Marta R.');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Discard' }).press('Enter');

    await expect.poll(() => page.locator(':focus').getAttribute('aria-label')).toBe('Actions for Marta Ruiz');
  });
});

describe('Import people', () => {
  it('prints only the password slips after importing the filled template', async ({ page }) => {
    const { admin } = await createOrganization(server);
    await openConsole(page, server, admin, '/import');

    const template = await downloadText(page, 'Download template');
    await chooseCsvFile(page, `${template}Lucía Gómez,lucia@example.com,Reporter,All,Spanish\r\n`);
    await clickButton(page, 'Import 1 person');
    const password = await page.getByRole('code').innerText();
    await page.emulateMedia({ media: 'print' });

    expect((await page.locator('body').innerText()).trim().split(/\n+/)).toEqual([
      'Lucía Gómez',
      'Correo electrónico',
      'lucia@example.com',
      'Contraseña temporal',
      password,
      'Inicia sesión en la app Roomtrue en un plazo de 7 días y elige tu propia contraseña.',
    ]);
    expect((await sendSignIn(server, { email: 'lucia@example.com', password })).status).toBe(200);
  });

  it('lists an invalid row first and offers no import', async ({ page }) => {
    const { admin } = await createOrganization(server);
    await openConsole(page, server, admin, '/import');

    await chooseCsvFile(page, 'Name;Email\nSam Whitlock;sam@example.com\nOmar Haddad;omar.example.com\n');

    const firstRowText = await page.getByRole('row').nth(1).innerText();
    expect(firstRowText).toMatch(/Row 3.*“omar.example.com” isn’t an email address/s);
    expect(await page.getByRole('button', { name: /^Import/ }).count()).toBe(0);
  });

  it('names the cause when the file is not UTF-8', async ({ page }) => {
    const { admin } = await createOrganization(server);
    await openConsole(page, server, admin, '/import');

    await chooseCsvFile(page, Buffer.from('Name,Email\nInés Duarte,ines@example.com\n', 'latin1'));

    expect(await page.getByRole('alert').innerText()).toContain('This file isn’t CSV UTF-8.');
  });
});
