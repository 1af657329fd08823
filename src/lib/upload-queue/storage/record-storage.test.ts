import { advanceTime, createQueueHarness, enqueuePhoto } from '@tests/support/upload-queue/queue-harness';
import { VERSION_1_RECORDS } from '@tests/support/upload-queue/version-1-records';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.clearAllTimers());

async function createVersion1Storage() {
  const harness = createQueueHarness();
  const { keyValueStorage, photoFiles } = harness.services;
  for (const [collection, records] of Object.entries(VERSION_1_RECORDS)) {
    for (const record of [...records].reverse()) {
      await keyValueStorage.setItem(
        `upload-queue/marta/${collection}/${record.id}`,
        JSON.stringify({ version: 1, record }),
      );
    }
  }
  await photoFiles.moveFile('file:///cache/b.jpg', 'upload-queue/marta/photos/b.jpg');
  await photoFiles.moveFile('file:///cache/f.jpg', 'upload-queue/marta/photos/f.jpg');
  await photoFiles.moveFile('file:///cache/bed.jpg', 'upload-queue/marta/references/bed.jpg');
  await photoFiles.moveFile('file:///cache/photo-2.jpg', 'upload-queue/marta/references/photo-2.jpg');
  return harness;
}

it('loads every record of storage version 1', async () => {
  const { services, launchQueue } = await createVersion1Storage();
  services.network.setOnline(false);

  const queue = await launchQueue();

  expect(queue.store.getState()).toMatchObject(VERSION_1_RECORDS);
});

it('sends every entry of storage version 1', async () => {
  const { server, launchQueue } = await createVersion1Storage();

  await launchQueue();
  await advanceTime();

  expect(server.mock.calls.map(([{ operationId }]) => operationId).sort()).toEqual([
    'createProblemReport',
    'discardInspection',
    'startInspection',
    'submitInspection',
    'uploadCheckPhoto',
    'uploadReferenceShot',
  ]);
});

it.each([
  ['a later version', '{"version":2,"record":{}}'],
  ['truncated JSON', '{"version":1,"rec'],
])('keeps the record and file of an entry with %s, and sends the others', async (_description, value) => {
  const { services, server, launchQueue, listPhotoFiles } = await createVersion1Storage();
  await services.keyValueStorage.setItem('upload-queue/marta/entries/f', value);

  await launchQueue();
  await advanceTime();

  expect(await services.keyValueStorage.getItem('upload-queue/marta/entries/f')).toBe(value);
  expect(listPhotoFiles()).toEqual(['upload-queue/marta/photos/f.jpg']);
  expect(server).toHaveBeenCalledTimes(5);
});

it('rejects a photo whose entry cannot be written, and accepts the next', async () => {
  const { services, server, launchQueue } = createQueueHarness();
  const queue = await launchQueue();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(enqueuePhoto(queue)).rejects.toThrow('SQLITE_FULL');
  await enqueuePhoto(queue);

  expect(server).toHaveBeenCalledTimes(1);
});
