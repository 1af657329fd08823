import { once } from 'node:events';
import { createServer } from 'node:http';
import { z } from 'zod';
import { dropDatabase } from '../../dev/databases.ts';
import { createFakeClock, type FakeClock } from '../../dev/fakes/fake-clock.ts';
import { createFakeMailer, type FakeMailer } from '../../dev/fakes/fake-mailer.ts';
import { createFakeMediaStore } from '../../dev/fakes/fake-media-store.ts';
import { createFakePushSender, type FakePushSender } from '../../dev/fakes/fake-push-sender.ts';
import { runQueuedJobs } from '../../dev/run-queued-jobs.ts';
import type { PhotoVariant } from '../../dev/sample-photos.ts';
import { createApp } from '../../src/app.ts';
import type { ImageComparer } from '../../src/comparison/types.ts';
import { createDatabase } from '../../src/db/database.ts';
import type { WorkerDependencies } from '../../src/dependencies.ts';
import { createBoss, createJobQueue } from '../../src/jobs/job-queue.ts';
import { runNextJob } from '../../src/jobs/job-runner.ts';
import type { Job } from '../../src/jobs/job.ts';
import { createLogger } from '../../src/logger.ts';

interface TestServerOptions {
  /** A temporary database, which `stop` drops. */
  databaseUrl: string;
  imageComparer: ImageComparer;
  /** The source of the photos that the factories upload. */
  readPhoto(view: string, variant: PhotoVariant): Promise<Buffer>;
}

export interface TestServer extends WorkerDependencies, TestServerOptions {
  url: string;
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  logLines: string[];
  /** Runs the oldest queued job of this kind without waiting for its delay. Returns false if there was none. */
  runNextJob(job: Job): Promise<boolean>;
  /** Runs jobs until every queue is empty. */
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** The real Express app on a loopback port. No job runs until the caller runs it. */
export async function startTestServer(options: TestServerOptions): Promise<TestServer> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${z.object({ port: z.int() }).parse(httpServer.address()).port}`;

  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = createDatabase(options.databaseUrl, logger);
  const boss = createBoss(database);

  let previousJobRun = Promise.resolve();
  const server: TestServer = {
    ...options,
    url,
    logger,
    logLines,
    database,
    jobQueue: createJobQueue(database),
    mediaStore: createFakeMediaStore(),
    clock: createFakeClock(),
    mailer: createFakeMailer(createLogger('silent')),
    pushSender: createFakePushSender(createLogger('silent')),
    settings: { publicUrl: url, accessTokenSecret: 'test'.repeat(8), requiresHttps: false, trustedProxies: [] },
    runNextJob: async (job) => (await runNextJob(boss, server, job, { ignoreStartAfter: true })) !== 'idle',
    runJobs() {
      // Calls run in sequence, so that none returns while another still has a job active.
      previousJobRun = previousJobRun.then(() => runQueuedJobs(server));
      return previousJobRun;
    },
    async stop() {
      httpServer.close().closeAllConnections();
      await database.end();
      await dropDatabase(options.databaseUrl);
    },
  };
  httpServer.on('request', createApp(server));
  return server;
}
