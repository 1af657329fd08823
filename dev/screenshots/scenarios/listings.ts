import type { Scenario, ScenarioContext } from '../scenario';
import { MAX_LENGTH_NAME, openSeedListing } from '../seed-listings';

async function openEmptyList({ stubResponse, openApp }: ScenarioContext): Promise<void> {
  await stubResponse('listListings', { items: [], nextCursor: null });
  await stubResponse('countListings', { all: 0, needs_review: 0, retake: 0, in_progress: 0, ready: 0 });
  await openApp('/');
}

async function openWithSubscription(
  { editResponse, openApp }: ScenarioContext,
  subscriptionStatus: 'past_due' | 'canceled',
): Promise<void> {
  await editResponse('getCurrentUser', (user) => ({
    ...user,
    organization: { ...user.organization, subscriptionStatus },
  }));
  await openApp('/');
}

export const scenarios: Scenario[] = [
  { name: 'listings.manager', login: 'manager', run: ({ openApp }) => openApp('/') },
  { name: 'listings.reporter', login: 'reporter', run: ({ openApp }) => openApp('/') },
  { name: 'listings.empty-manager', login: 'manager', run: openEmptyList },
  { name: 'listings.empty-reporter', login: 'scopedReporter', run: openEmptyList },
  { name: 'listings.past-due', login: 'manager', run: (context) => openWithSubscription(context, 'past_due') },
  { name: 'listings.canceled', login: 'manager', run: (context) => openWithSubscription(context, 'canceled') },
  {
    name: 'listings.no-results',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/');
      await page.getByRole('searchbox').fill('Penthouse');
      await page.getByText(t('listings.noResults.title')).waitFor();
    },
  },
  {
    name: 'listings.loading',
    login: 'manager',
    async run({ delayOperation, openApp }) {
      await delayOperation('listListings');
      await delayOperation('countListings');
      await openApp('/');
    },
  },
  {
    name: 'listings.error',
    login: 'manager',
    async run({ failOperation, openApp }) {
      await failOperation('listListings');
      await failOperation('countListings');
      await openApp('/');
    },
  },
  {
    name: 'listings.offline',
    login: 'reporter',
    async run(context) {
      const { page, t } = context;
      await context.editResponse('getListing', (listing) => ({ ...listing, runningInspections: [] }));
      await openSeedListing(context, 'Room 205');
      await page.getByRole('switch', { name: t('listings.offlineSave.title') }).click();
      await page.getByText(t('listings.offlineSave.saved')).waitFor();
      await context.disconnectApi();
      await page.getByRole('button', { name: t('inspections.start.start') }).click();
      await page.waitForURL('**/run');
      await context.openApp('/');
    },
  },
  {
    name: 'listings.long-names',
    login: 'manager',
    async run({ editResponse, openApp }) {
      await editResponse('listListings', (body) => ({
        ...body,
        items: body.items.map((listing) => ({ ...listing, name: MAX_LENGTH_NAME })),
      }));
      await openApp('/');
    },
  },
  {
    name: 'listings.copy-source',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/');
      await page.getByRole('button', { name: t('listings.copy.title') }).click();
    },
  },
  { name: 'listing-edit.create', login: 'manager', run: ({ openApp }) => openApp('/listings/new') },
  {
    name: 'listing-edit.invalid',
    login: 'manager',
    async run({ page, t, openApp }) {
      await openApp('/listings/new');
      await page.getByRole('textbox', { name: t('listings.form.name') }).fill('Harbor Suite');
      await page.getByRole('button', { name: t('listings.form.create') }).click();
      await page.getByText(t('listings.form.nameTaken')).waitFor();
    },
  },
  {
    name: 'listing-edit.timezone',
    login: 'manager',
    async run(context) {
      const { page, t } = context;
      await openSeedListing(context, 'Harbor Suite', '/edit');
      await page.getByRole('button', { name: t('listings.timezone.label') }).click();
      await page.getByRole('searchbox', { name: t('listings.timezone.search') }).fill('United');
    },
  },
  {
    name: 'listing-edit.delete-confirmation',
    login: 'manager',
    async run(context) {
      await openSeedListing(context, 'Harbor Suite', '/edit');
      await context.page.getByRole('button', { name: context.t('listings.delete.action') }).click();
    },
  },
];
