import type { Scenario, ScenarioContext } from '../scenario';
import { applyLongNames } from '../seed-inspections';

async function openDateFilter({ page, t, openApp }: ScenarioContext): Promise<void> {
  await openApp('/history');
  await page.getByRole('button', { name: t('history.dates.title') }).click();
}

export const scenarios: Scenario[] = [
  { name: 'history.default', login: 'manager', run: ({ openApp }) => openApp('/history') },
  { name: 'history.dates', login: 'manager', run: openDateFilter },
  {
    name: 'history.filtered',
    login: 'manager',
    async run(context) {
      const { page, t } = context;
      await openDateFilter(context);
      await page.getByRole('button', { name: t('history.dates.lastDays', { dayCount: 7 }) }).click();
      await page.getByRole('button', { name: t('history.status') }).click();
      await page.getByRole('radio', { name: t('status.inspection.approved') }).click();
    },
  },
  {
    name: 'history.no-results',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/history');
      await page.getByRole('searchbox').fill('Penthouse');
      await page.getByText(t('history.noResultsTitle')).waitFor();
    },
  },
  {
    name: 'history.empty',
    login: 'reporter',
    async run({ openApp, stubResponse }) {
      await stubResponse('listInspections', { items: [], nextCursor: null });
      await openApp('/history');
    },
  },
  {
    name: 'history.long-names',
    login: 'manager',
    async run({ openApp, editResponse }) {
      await editResponse('listInspections', (page) => ({ ...page, items: page.items.map(applyLongNames) }));
      await openApp('/history');
    },
  },
];
