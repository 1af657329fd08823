import { createCurrentUser, createSessionResponse } from '@tests/support/fixtures/accounts';
import testLogins from '../../../server/dev/test-logins.json';
import type { Scenario, ScenarioContext } from '../scenario';

const { email, password } = testLogins.manager;

async function enterCredentials({ page, t, openApp }: ScenarioContext): Promise<void> {
  await openApp('/');
  await page.getByLabel(t('auth.fields.email')).fill(email);
  await page.getByLabel(t('auth.fields.password'), { exact: true }).fill(password);
}

async function submitCredentials(context: ScenarioContext): Promise<void> {
  await enterCredentials(context);
  await context.page.getByRole('button', { name: context.t('auth.signIn.submit') }).click();
}

export const scenarios: Scenario[] = [
  { name: 'sign-in.default', run: enterCredentials },
  {
    name: 'sign-in.wrong-password',
    async run(context) {
      await context.failOperation('signIn', 401, 'credentials_invalid');
      await submitCredentials(context);
    },
  },
  {
    name: 'sign-in.unreachable',
    async run(context) {
      await context.disconnectApi();
      await submitCredentials(context);
    },
  },
  {
    name: 'sign-in.deactivated',
    login: 'reporter',
    async run({ failOperation, openApp }) {
      await failOperation('getCurrentUser', 401, 'access_token_stale');
      await failOperation('refreshSession', 401, 'account_deactivated');
      await openApp('/');
    },
  },
  { name: 'password.forgot', run: ({ openApp }) => openApp(`/forgot-password?email=${email}`) },
  { name: 'password.enter-code', run: ({ openApp }) => openApp(`/reset-password?email=${email}`) },
  {
    name: 'password.first-sign-in',
    async run(context) {
      await context.stubResponse(
        'signIn',
        createSessionResponse({ user: createCurrentUser({ mustChangePassword: true }) }),
      );
      await submitCredentials(context);
    },
  },
  { name: 'password.change', login: 'reporter', run: ({ openApp }) => openApp('/change-password') },
];
