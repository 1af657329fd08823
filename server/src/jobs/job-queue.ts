import PgBoss from 'pg-boss';
import type { Database, Transaction } from '../db/database.ts';
import { applicationRole } from '../db/schema/policies.ts';
import type { Job } from './job.ts';

export interface JobQueue {
  /** The job becomes visible when `tx` commits, and not at all if it rolls back. */
  enqueueJob<Payload extends object>(
    tx: Transaction,
    job: Job<Payload>,
    payload: NoInfer<Payload>,
    options?: { delaySeconds: number },
  ): Promise<void>;
}

function createExecutor(client: Database | Transaction['$client']): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

export function createBoss(database: Database, options: PgBoss.ConstructorOptions = {}): PgBoss {
  return new PgBoss({ db: createExecutor(database), migrate: false, supervise: false, schedule: false, ...options });
}

export function createJobQueue(database: Database): JobQueue {
  const boss = createBoss(database);
  return {
    async enqueueJob(tx, job, payload, options) {
      const db = createExecutor(tx.$client);
      const jobId = await boss.send(job.name, payload, { db, startAfter: options?.delaySeconds });
      if (jobId === null) {
        throw new Error(`queue name=${job.name} does not exist; run the migrate command`);
      }
    },
  };
}

/** Installs pg-boss's schema and one queue per job. */
export async function installJobQueues(database: Database, jobs: Job[]): Promise<void> {
  const boss = await createBoss(database, { migrate: true }).start();
  for (const { name, queueOptions } of jobs) {
    await boss.createQueue(name, { name, ...queueOptions });
    await boss.updateQueue(name, { name, ...queueOptions });
  }
  await boss.stop({ graceful: false });

  // pg-boss has no index in its fetch order, so without this one every fetch sorts the whole backlog.
  await database.query(`
    create index if not exists job_fetch_index on pgboss.job (name, priority desc, created_on, id)
    where state < 'active'
  `);

  // A user transaction can enqueue, but cannot read any job's payload.
  await database.query(`
    grant usage on schema pgboss to ${applicationRole.name};
    grant select on pgboss.queue to ${applicationRole.name};
    grant insert, select (id) on pgboss.job to ${applicationRole.name};
  `);
}
