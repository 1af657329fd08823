import { expect, it, onTestFinished, vi } from 'vitest';
import { server } from '../../tests/support/test-server.ts';
import { withSystemTransaction } from '../db/database.ts';
import { installJobQueues } from './job-queue.ts';
import { startJobRunner } from './job-runner.ts';

it('takes no other job during the pause after a failure', async () => {
  const startTimes = [];
  const job = {
    name: 'failing-job',
    queueOptions: { retryLimit: 0 },
    pauseAfterFailureMs: 500,
    async run() {
      startTimes.push(performance.now());
      throw new Error('media store is unavailable');
    },
  };
  await installJobQueues(server.database, [job]);
  await withSystemTransaction(server.database, async (tx) => {
    await server.jobQueue.enqueueJob(tx, job, {});
    await server.jobQueue.enqueueJob(tx, job, {});
  });

  const jobRunner = await startJobRunner(server, [job], 1);
  onTestFinished(() => jobRunner.stop());

  await vi.waitUntil(() => startTimes.length === 2, { timeout: 30_000 });
  expect(startTimes[1] - startTimes[0]).toBeGreaterThan(490);
});
