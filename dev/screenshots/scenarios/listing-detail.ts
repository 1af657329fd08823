import type { Schemas } from '@/lib/api/api-client';
import type { Scenario, ScenarioContext } from '../scenario';
import { MAX_LENGTH_NAME, openSeedListing } from '../seed-listings';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const RUNNING_COPY_JOB: Schemas['CopyJob'] = {
  id: UNKNOWN_ID,
  isFinished: false,
  createdCount: 4,
  targets: [201, 202, 203, 207, 208, 209, 210, 211, 212].map((number, index) => ({
    name: `Room ${number}`,
    status: index < 4 ? 'created' : 'pending',
    createdListingId: null,
  })),
};

async function fillCopyRange(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await openSeedListing(context, 'Room 205', '/copy');
  await page.getByRole('tab', { name: t('listings.copy.modes.range') }).click();
  await page.getByRole('textbox', { name: t('listings.copy.prefix') }).fill('Room');
  await page.getByRole('textbox', { name: t('listings.copy.first') }).fill('201');
  await page.getByRole('textbox', { name: t('listings.copy.last') }).fill('212');
  await page.getByText(t('listings.copy.takenName', { name: 'Room 205' })).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'listing-detail.default',
    login: 'manager',
    async run({ page, openApp }) {
      await openApp('/');
      await page.getByRole('button', { name: 'Harbor Suite' }).click();
    },
  },
  { name: 'listing-detail.reporter', login: 'reporter', run: (context) => openSeedListing(context, 'Room 205') },
  { name: 'listing-detail.no-rooms', login: 'manager', run: (context) => openSeedListing(context, 'Willow Cabin') },
  { name: 'listing-detail.no-access', login: 'reporter', run: ({ openApp }) => openApp(`/listings/${UNKNOWN_ID}`) },
  {
    name: 'listing-detail.incomplete',
    login: 'reporter',
    async run(context) {
      await openSeedListing(context, 'The Boathouse');
      await context.page.getByRole('button', { name: context.t('inspections.start.start') }).click();
    },
  },
  {
    name: 'listing-detail.long-name-menu',
    login: 'manager',
    async run(context) {
      await context.editResponse('getListing', (listing) => ({ ...listing, name: MAX_LENGTH_NAME }));
      await openSeedListing(context, 'Harbor Suite');
      await context.page.getByRole('button', { name: context.t('design.moreActions') }).click();
    },
  },
  { name: 'listing-detail.copy', login: 'manager', run: fillCopyRange },
  {
    name: 'listing-detail.copying',
    login: 'manager',
    async run(context) {
      const { page, t, stubResponse } = context;
      await stubResponse('copyListing', RUNNING_COPY_JOB);
      await stubResponse('getCopyJob', RUNNING_COPY_JOB);
      await fillCopyRange(context);
      await page.getByRole('button', { name: t('listings.copy.submit', { count: 9 }) }).click();
      await page.getByText(t('listings.copy.copying')).waitFor();
    },
  },
];
