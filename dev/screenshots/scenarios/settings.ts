import { addDays } from 'date-fns/addDays';
import type { Scenario, ScenarioContext } from '../scenario';

async function pressSettingsRow({ page, openApp }: ScenarioContext, name: string): Promise<void> {
  await openApp('/settings');
  await page.getByRole('button', { name }).click();
}

export const scenarios: Scenario[] = [
  { name: 'settings.default', login: 'manager', run: ({ openApp }) => openApp('/settings') },
  {
    name: 'settings.language',
    login: 'reporter',
    run: (context) => pressSettingsRow(context, context.t('settings.language.title')),
  },
  {
    name: 'settings.sign-out',
    login: 'reporter',
    run: (context) => pressSettingsRow(context, context.t('settings.signOut.action')),
  },
  {
    name: 'settings.deletion-confirmation',
    login: 'reporter',
    run: (context) => pressSettingsRow(context, context.t('settings.deletion.action')),
  },
  {
    name: 'settings.deletion-successor',
    login: 'admin',
    run: (context) => pressSettingsRow(context, context.t('settings.deletion.action')),
  },
  {
    name: 'settings.deletion-requested',
    login: 'scopedReporter',
    async run({ page, t, editResponse, openApp }) {
      await editResponse('getCurrentUser', (user) => ({
        ...user,
        deletionDueAt: addDays(new Date(), 30).toISOString(),
      }));
      await openApp('/settings');
      await page.getByText(t('settings.deletion.requested')).evaluate((element) => element.scrollIntoView());
    },
  },
];
