import { expect, vi } from 'vitest';
import { it } from '../support/console/browser-test.ts';
import {
  clickButton,
  readSignedInHeading,
  selectMenuItem,
  submitCredentials,
  submitForm,
  waitForText,
} from '../support/console/page-actions.ts';
import { withProductionServer } from '../support/console/production-server.ts';

const ADMIN_EMAIL = 'alex@example.com';
const REPORTER_EMAIL = 'marta@example.com';

// One test, because each step needs the state that the previous one leaves and the processes are slow to start.
it('takes an empty production database to working accounts without SQL', { timeout: 300_000 }, ({ page }) =>
  withProductionServer(async ({ url, mails, createSetupLink }) => {
    async function sendPost(path: string, data: object, accessToken = '') {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return (await page.request.post(`${url}/api/v1${path}`, { data, headers, failOnStatusCode: true })).json();
    }

    // The administrator creates the organization.
    await page.goto(await createSetupLink());
    await submitForm(
      page,
      {
        'Organization name': 'Harbor Stay',
        'Your name': 'Alex Morgan',
        Email: ADMIN_EMAIL,
        Password: 'first password',
      },
      'Create organization',
    );
    expect(await readSignedInHeading(page)).toBe('Overview');

    // The administrator creates a Reporter.
    await page.getByRole('link', { name: 'Add people' }).click();
    await clickButton(page, 'Add person');
    await submitForm(page, { Name: 'Marta Ruiz', Email: REPORTER_EMAIL }, 'Create account');
    const temporaryPassword = await page.getByRole('code').innerText();
    await clickButton(page, 'Done');

    // The Reporter signs in as the app does, and sets a password.
    const firstSession = await sendPost('/auth/sign-in', { email: REPORTER_EMAIL, password: temporaryPassword });
    expect(firstSession.user.mustChangePassword).toBe(true);
    await sendPost('/auth/password-change', { newPassword: 'reporter password' }, firstSession.accessToken);
    const secondSession = await sendPost('/auth/sign-in', { email: REPORTER_EMAIL, password: 'reporter password' });
    expect(secondSession.user).toMatchObject({
      role: 'reporter',
      mustChangePassword: false,
      organization: { name: 'Harbor Stay' },
    });

    // The administrator resets their password with a mailed code.
    await selectMenuItem(page, /Account menu/, 'Sign out');
    await page.getByRole('link', { name: 'Forgot password?' }).click();
    await page.getByRole('heading', { name: 'Reset your password' }).waitFor();
    await submitForm(page, { Email: ADMIN_EMAIL }, 'Send code');
    const mail = await vi.waitUntil(() => mails[0], { timeout: 30_000 });
    expect(mail.recipients).toEqual(['alex@example.com']);
    const code = /Your code is (\d{8})/.exec(mail.source)![1];
    await submitForm(page, { Code: code, 'New password': 'second password' }, 'Save password');
    await waitForText(page, 'Password changed');
    await submitCredentials(page, { email: ADMIN_EMAIL, password: 'second password' });
    expect(await readSignedInHeading(page)).toBe('Overview');
  }),
);
