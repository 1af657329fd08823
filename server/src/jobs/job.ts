import type PgBoss from 'pg-boss';
import type { WorkerDependencies } from '../dependencies.ts';

/** A kind of background work. `run` may be called again after a crash, so it must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  queueOptions: Pick<PgBoss.Queue, 'retryLimit' | 'retryDelay' | 'retryBackoff' | 'expireInSeconds'>;
  /** Cron expression in UTC. A scheduled run has an empty payload. */
  schedule?: string;
  /** A CPU-bound job runs on as many consumers as the worker has comparison threads. */
  isCpuBound?: boolean;
  /** How long a consumer waits after a failed run before it takes another job. */
  pauseAfterFailureMs?: number;
  /** `failureCount` is the number of earlier runs of this job that threw or expired. */
  run(dependencies: WorkerDependencies, payload: Payload, failureCount: number): Promise<void>;
}
