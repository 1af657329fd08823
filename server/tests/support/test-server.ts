import { inject } from 'vitest';
import { copyTemporaryDatabase } from '../../dev/databases.ts';
import { createFakeImageComparer, createFakePhoto } from './fake-image-comparer.ts';
import { startTestServer } from './start-test-server.ts';

/** One server and database per Vitest worker. Tests stay independent by creating their own organization. */
export const server = await startTestServer({
  databaseUrl: await copyTemporaryDatabase(inject('templateDatabaseUrl')),
  imageComparer: createFakeImageComparer(),
  readPhoto: (_view, variant) => createFakePhoto(variant),
});
