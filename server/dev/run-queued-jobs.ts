import type { WorkerDependencies } from '../src/dependencies.ts';
import { createBoss } from '../src/jobs/job-queue.ts';
import { runNextJob } from '../src/jobs/job-runner.ts';
import type { Job } from '../src/jobs/job.ts';
import { allJobs } from '../src/modules/index.ts';

async function findQueuedJob({ database }: WorkerDependencies): Promise<Job | undefined> {
  const { rows } = await database.query<{ name: string }>(
    `select distinct name from pgboss.job where state in ('created', 'retry')`,
  );
  return allJobs.find((job) => rows.some(({ name }) => name === job.name));
}

/** Runs queued jobs, their retries and the jobs that they enqueue, without any delay, until every queue is empty. */
export async function runQueuedJobs(dependencies: WorkerDependencies): Promise<void> {
  const job = await findQueuedJob(dependencies);
  if (!job) return;

  await runNextJob(createBoss(dependencies.database), dependencies, job, { ignoreStartAfter: true });
  await runQueuedJobs(dependencies);
}
