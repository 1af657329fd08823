import { createRunningInspection } from '@tests/support/fixtures/capture';
import {
  advanceTime,
  createQueueHarness,
  enqueuePhoto,
  enqueueSubmission,
} from '@tests/support/upload-queue/queue-harness';

import { storeInspection } from './stored-inspections';

const response = createRunningInspection({ reporter: { id: 'marta', displayName: 'Marta Ruiz' }, bedroom: 'flagged' });

async function openQueueWithInspection() {
  const { services, launchQueue } = createQueueHarness();
  services.createUuid = () => 'new-id';
  const queue = await launchQueue();
  await storeInspection(queue, response);
  return queue;
}

it('keeps an acknowledged photo that a slower response lacks', async () => {
  const queue = await openQueueWithInspection();
  await enqueuePhoto(queue);
  await advanceTime();

  await storeInspection(queue, response);

  expect(queue.store.getState().inspections).toMatchObject([
    { photoIdsByShotId: { bed: 'new-id', corner: 'corner-photo' } },
  ]);
});

it('keeps an acknowledged submission that a slower response lacks', async () => {
  const queue = await openQueueWithInspection();
  await enqueueSubmission(queue);
  await advanceTime();

  await storeInspection(queue, response);

  expect(queue.store.getState().inspections).toMatchObject([{ status: 'submitted' }]);
});
