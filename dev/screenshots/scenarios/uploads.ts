import { clickButton, openSeedCamera, submitOfflineInspection, takePhotos } from '../capture-steps';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'uploads.queued',
    login: 'reporter',
    async run(context) {
      await submitOfflineInspection(context);
      await clickButton(context, new RegExp(context.t('uploads.savedOnPhone', { count: 2 })));
    },
  },
  {
    name: 'uploads.failed',
    login: 'reporter',
    async run(context) {
      await context.failOperation('uploadCheckPhoto', 413, 'photo_too_large');
      await openSeedCamera(context);
      await takePhotos(context, 2);
      await clickButton(context, context.t('camera.close'));
      await clickButton(context, new RegExp(context.t('uploads.seeReason')));
    },
  },
  { name: 'uploads.empty', login: 'reporter', run: ({ openApp }) => openApp('/uploads') },
];
