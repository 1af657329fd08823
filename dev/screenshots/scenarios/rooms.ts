import type { Scenario, ScenarioContext } from '../scenario';
import { getSeedListing, openSeedListing } from '../seed-listings';

const SHOT_CAPTION = 'Basin and mirror';

async function openRoom(context: ScenarioContext, listingName: string, roomName: string): Promise<void> {
  const listing = await getSeedListing(context, listingName);
  const room = listing.snapshot.rooms.find(({ name }) => name === roomName);
  await context.openApp(`/listings/${listing.id}/rooms/${room?.id}`);
}

async function openShotMenu(context: ScenarioContext): Promise<void> {
  await openRoom(context, 'Harbor Suite', 'Bathroom');
  await context.page.getByRole('button', { name: context.t('rooms.shots.actions', { caption: SHOT_CAPTION }) }).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'room-edit.room-list',
    login: 'manager',
    run: (context) => openSeedListing(context, 'Harbor Suite', '/rooms'),
  },
  { name: 'room-edit.default', login: 'manager', run: (context) => openRoom(context, 'Harbor Suite', 'Bedroom') },
  { name: 'room-edit.no-shots', login: 'manager', run: (context) => openRoom(context, 'The Boathouse', 'Boat store') },
  { name: 'room-edit.shot-menu', login: 'manager', run: openShotMenu },
  {
    name: 'room-edit.new-room',
    login: 'manager',
    async run(context) {
      await openSeedListing(context, 'Willow Cabin', '/rooms');
      await context.page.getByRole('button', { name: context.t('rooms.add') }).click();
    },
  },
  {
    name: 'room-edit.room-type',
    login: 'manager',
    async run(context) {
      await openRoom(context, 'Harbor Suite', 'Bedroom');
      await context.page.getByRole('button', { name: context.t('rooms.form.type') }).click();
    },
  },
  {
    name: 'room-edit.caption',
    login: 'manager',
    async run(context) {
      const { page, t } = context;
      await openRoom(context, 'Sea View Loft', 'Bedroom');
      await page.getByRole('button', { name: t('rooms.shots.add') }).click();
      await page.getByRole('button', { name: t('rooms.suggestions.bedroom.doorway') }).click();
    },
  },
  {
    name: 'room-edit.viewer',
    login: 'manager',
    async run(context) {
      await openRoom(context, 'Harbor Suite', 'Bathroom');
      await context.page
        .getByRole('button', { name: context.t('rooms.shots.view', { caption: SHOT_CAPTION }) })
        .click();
    },
  },
  {
    name: 'room-edit.additional-references',
    login: 'manager',
    async run(context) {
      const createdAt = new Date().toISOString();
      await context.editResponse('getListing', (listing) => ({
        ...listing,
        additionalReferences: listing.snapshot.rooms.flatMap(({ shots }) =>
          shots.map((shot) => ({ ...shot, referenceShotId: shot.id, createdAt })),
        ),
      }));
      await openRoom(context, 'Harbor Suite', 'Bedroom');
      await context.page.getByRole('button', { name: context.t('rooms.delete.action') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'room-edit.ignore-regions',
    login: 'manager',
    async run(context) {
      const { page, t } = context;
      await openShotMenu(context);
      await page.getByRole('button', { name: t('rooms.ignoreRegions.title') }).click();
      const photo = page.getByRole('img', { name: SHOT_CAPTION });
      await photo.hover();
      const bounds = await photo.evaluate((element) => element.getBoundingClientRect());
      await page.mouse.move(bounds.x + bounds.width * 0.25, bounds.y + bounds.height * 0.05);
      await page.mouse.down();
      await page.mouse.move(bounds.x + bounds.width * 0.75, bounds.y + bounds.height * 0.42, { steps: 20 });
      await page.mouse.up();
    },
  },
];
