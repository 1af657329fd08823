import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer/mailer.ts';
import type { MediaStore } from './adapters/media-store/media-store.ts';
import type { PushSender } from './adapters/push-sender/push-sender.ts';
import type { Clock } from './clock.ts';
import type { ImageComparer } from './comparison/types.ts';
import type { AuthenticatedUser, Database, Transaction } from './db/database.ts';
import type { JobQueue } from './jobs/job-queue.ts';

export interface Settings {
  /** The origin in links that the server issues, without a trailing slash. */
  publicUrl: string;
  accessTokenSecret: string;
  requiresHttps: boolean;
  /** Addresses or subnets whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
}

/** What an entry point creates for the API. */
export interface AppDependencies {
  database: Database;
  jobQueue: JobQueue;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
  settings: Settings;
}

/** What an entry point creates for a worker. */
export interface WorkerDependencies extends AppDependencies {
  imageComparer: ImageComparer;
  mailer: Mailer;
  pushSender: PushSender;
}

/** `tx` replaces `database`, so a service function cannot leave its transaction. */
export interface TransactionContext extends Omit<AppDependencies, 'database'> {
  tx: Transaction;
}

/** A transaction that row-level security restricts to `user`. */
export interface RequestContext extends TransactionContext {
  user: AuthenticatedUser;
}
