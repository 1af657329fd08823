import { afterAll, afterEach, inject, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { createFakeImageComparer, createFakePhoto } from './fake-image-comparer.ts';
import { startTestServer } from './start-test-server.ts';

/** One server and database per test file. Tests stay independent by creating their own organization. */
export const server = await startTestServer({
  databaseUrl: await createTemporaryDatabase(inject('templateDatabaseUrl')),
  imageComparer: createFakeImageComparer(),
  readPhoto: (_view, variant) => createFakePhoto(variant),
});

afterEach(async ({ task }) => {
  if (task.result?.state === 'fail') {
    console.error(server.logLines.filter((line) => line.includes('"err":')).join(''));
  }
  vi.restoreAllMocks();
  server.clock.setTime(new Date());
  server.logLines.length = 0;
  server.mailer.sentMails.length = 0;
  server.pushSender.sentMessages.length = 0;
  await server.database.query('delete from pgboss.job');
});

afterAll(() => server.stop());
