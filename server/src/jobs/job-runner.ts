import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { WorkerDependencies } from '../dependencies.ts';
import { createBoss } from './job-queue.ts';
import type { Job } from './job.ts';

const POLLING_INTERVAL_MS = 250;

interface JobRunner {
  /** Resolves when the jobs that are running have finished. */
  stop(): Promise<void>;
}

type RunOutcome = 'completed' | 'failed' | 'idle';

/** Runs the oldest due job of the queue. The outcome is `idle` if there was none. */
export async function runNextJob(
  boss: PgBoss,
  dependencies: WorkerDependencies,
  job: Job,
  fetchOptions: PgBoss.FetchOptions = {},
): Promise<RunOutcome> {
  const [queuedJob] = await boss.fetch<object>(job.name, { ...fetchOptions, includeMetadata: true });
  if (!queuedJob) return 'idle';

  try {
    await job.run(dependencies, queuedJob.data, queuedJob.retryCount);
    // Completed jobs are deleted, not archived, so the queue's size depends on its backlog alone.
    await boss.deleteJob(job.name, queuedJob.id);
    return 'completed';
  } catch (error) {
    dependencies.logger.error({ err: error, jobName: job.name, jobId: queuedJob.id }, 'job failed');
    await boss.fail(job.name, queuedJob.id);
    return 'failed';
  }
}

// PgBoss.work does not await its completion query, so a dropped connection there is an unhandled rejection.
async function consumeQueue(
  boss: PgBoss,
  dependencies: WorkerDependencies,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const outcome = await runNextJob(boss, dependencies, job).catch((error: unknown): RunOutcome => {
      dependencies.logger.error({ err: error, jobName: job.name }, 'job queue is unavailable');
      return 'idle';
    });
    if (outcome === 'idle') await sleep(POLLING_INTERVAL_MS);
    if (outcome === 'failed') await sleep(job.pauseAfterFailureMs ?? 0);
  }
}

export async function startJobRunner(
  dependencies: WorkerDependencies,
  jobs: Job[],
  threadCount: number,
): Promise<JobRunner> {
  const { database, logger } = dependencies;
  const boss = createBoss(database, {
    supervise: true,
    schedule: true,
    // Maintenance is what releases the jobs of a killed worker.
    maintenanceIntervalSeconds: 2,
    monitorStateIntervalSeconds: 60,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue maintenance failed'));
  boss.on('monitor-states', ({ created, retry, active }) =>
    logger.info({ queueDepth: created + retry, activeJobCount: active }, 'job queue state'),
  );
  await boss.start();

  for (const job of jobs) {
    if (job.schedule) await boss.schedule(job.name, job.schedule, {});
  }

  const shutdown = new AbortController();
  const consumers = jobs.flatMap((job) =>
    Array.from({ length: job.isCpuBound ? threadCount : 1 }, () =>
      consumeQueue(boss, dependencies, job, shutdown.signal),
    ),
  );

  return {
    async stop() {
      shutdown.abort();
      await Promise.all(consumers);
      await boss.stop({ graceful: false });
    },
  };
}
