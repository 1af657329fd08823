// Resets the state that does not belong to one organization, after each test.
import { afterEach, vi } from 'vitest';
import { server } from './test-server.ts';

afterEach(async ({ task }) => {
  if (task.result?.state === 'fail') {
    console.error(server.logLines.filter((line) => line.includes('"err":')).join(''));
  }
  vi.restoreAllMocks();
  server.clock.setTime(new Date());
  server.logLines.length = 0;
  server.mailer.sentMails.length = 0;
  server.pushSender.sentMessages.length = 0;
  await server.database.query('delete from pgboss.job; delete from rate_limits');
});
