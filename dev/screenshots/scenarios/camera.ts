import { clickButton, openSeedCamera, openSeedRun, startOfflineInspection, takePhotos } from '../capture-steps';
import type { Scenario } from '../scenario';
import { getSeedListing } from '../seed-listings';

export const scenarios: Scenario[] = [
  {
    name: 'camera.reference',
    login: 'manager',
    async run(context) {
      const { id, snapshot } = await getSeedListing(context, 'Harbor Suite');
      await context.openApp(`/listings/${id}/rooms/${snapshot.rooms[0]?.id}/camera?caption=Reading corner`);
    },
  },
  { name: 'camera.inspection', login: 'reporter', run: openSeedCamera },
  {
    name: 'camera.landscape-reference',
    login: 'reporter',
    async run(context) {
      await startOfflineInspection(context, 'Room 206');
      await clickButton(context, context.t('inspections.run.takeShot', { caption: 'Bed from the foot' }));
    },
  },
  {
    name: 'camera.earlier-room-flagged',
    login: 'reporter',
    async run(context) {
      await openSeedRun(context, ['flagged', 'passed', 'pending', 'pending', 'pending']);
      await clickButton(context, context.t('inspections.run.photographRoom', { room: 'Kitchen' }));
    },
  },
  {
    name: 'camera.too-dark',
    login: 'reporter',
    async run(context) {
      await openSeedCamera(context);
      await context.page.getByRole('switch', { name: 'Sample: too-dark' }).click();
      await takePhotos(context, 1);
    },
  },
  {
    name: 'camera.permission-denied',
    login: 'reporter',
    async run(context) {
      await openSeedCamera(context);
      await context.page.getByRole('switch', { name: 'Deny permission' }).click();
    },
  },
];
