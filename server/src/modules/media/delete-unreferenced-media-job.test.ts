import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createListingScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';
import { MediaNotFoundError } from '../../adapters/media-store/media-store.ts';
import { deleteUnreferencedMediaJob } from './delete-unreferenced-media-job.ts';

async function writeUnreferencedObject(key = `${randomUUID()}.jpg`) {
  await server.mediaStore.writeObject(key, Buffer.from('photo'));
  return key;
}

function runCleanupAfterDays(dayCount) {
  server.clock.advanceTime(dayCount * millisecondsInDay);
  return deleteUnreferencedMediaJob.run(server, {}, 0);
}

it.each([
  ['photo', `${randomUUID()}.jpg`],
  ['thumbnail', `${randomUUID()}.thumbnail.jpg`],
  ['temporary file', `${randomUUID()}.jpg.${randomUUID()}.tmp`],
])('deletes an unreferenced %s after 30 days', async (_kind, key) => {
  await createListingScenario(server);
  await writeUnreferencedObject(key);

  await runCleanupAfterDays(31);

  await expect(server.mediaStore.readObject(key)).rejects.toThrow(MediaNotFoundError);
});

it('keeps an unreferenced object for 30 days', async () => {
  await createListingScenario(server);
  const key = await writeUnreferencedObject();

  await runCleanupAfterDays(29);

  expect(String(await server.mediaStore.readObject(key))).toBe('photo');
});

it('keeps a referenced photo after 30 days', async () => {
  const { shot } = await createListingScenario(server);

  await runCleanupAfterDays(31);

  expect((await sharp(await server.mediaStore.readObject(shot.mediaKey)).metadata()).format).toBe('jpeg');
});

it('keeps an object whose key is not a media key', async () => {
  await createListingScenario(server);
  const key = await writeUnreferencedObject('backup.tar');

  await runCleanupAfterDays(31);

  expect(String(await server.mediaStore.readObject(key))).toBe('photo');
});
