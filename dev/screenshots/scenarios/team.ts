import testLogins from '../../../server/dev/test-logins.json';
import type { Scenario, ScenarioContext } from '../scenario';
import { getSeedListing, MAX_LENGTH_NAME } from '../seed-listings';

async function openUser({ page, openApp }: ScenarioContext, displayName: string): Promise<void> {
  await openApp('/team');
  await page.getByRole('button', { name: displayName }).click();
}

export const scenarios: Scenario[] = [
  { name: 'team.default', login: 'manager', run: ({ openApp }) => openApp('/team') },
  {
    name: 'team.long-names',
    login: 'manager',
    async run({ editResponse, openApp }) {
      await editResponse('listUsers', (page) => ({
        ...page,
        items: page.items.map((user, index) => ({ ...user, displayName: MAX_LENGTH_NAME, active: index > 0 })),
      }));
      await openApp('/team');
    },
  },
  {
    name: 'team.no-results',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/team');
      await page.getByPlaceholder(t('team.search')).fill('Zoe');
    },
  },
  {
    name: 'team.loading',
    login: 'manager',
    async run({ delayOperation, openApp }) {
      await delayOperation('listUsers');
      await openApp('/team');
    },
  },
  {
    name: 'team.error',
    login: 'manager',
    async run({ failOperation, openApp }) {
      await failOperation('listUsers');
      await openApp('/team');
    },
  },
  {
    name: 'team.edit-access',
    login: 'manager',
    run: (context) => openUser(context, testLogins.scopedReporter.displayName),
  },
  {
    name: 'team.choose-role',
    login: 'manager',
    async run(context) {
      await openUser(context, testLogins.scopedReporter.displayName);
      await context.page.getByRole('button', { name: new RegExp(`^${context.t('team.access.role')}`) }).click();
    },
  },
  {
    name: 'team.choose-listings',
    login: 'manager',
    async run(context) {
      await openUser(context, testLogins.scopedReporter.displayName);
      await context.page.getByRole('button', { name: context.t('team.access.chooseListings') }).click();
    },
  },
  { name: 'team.own-access', login: 'manager', run: (context) => openUser(context, testLogins.manager.displayName) },
  {
    name: 'team.assign-reporters',
    login: 'manager',
    async run(context) {
      const listing = await getSeedListing(context, 'Dune Cottage');
      await context.openApp(`/listings/${listing.id}/reporters`);
    },
  },
];
