import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { createDiskMediaStore } from '../src/adapters/media-store/disk-media-store.ts';
import { createApp } from '../src/app.ts';
import { systemClock } from '../src/clock.ts';
import { createComparisonPool } from '../src/comparison/pool.ts';
import { createDatabase } from '../src/db/database.ts';
import type { WorkerDependencies } from '../src/dependencies.ts';
import { createJobQueue } from '../src/jobs/job-queue.ts';
import { startJobRunner } from '../src/jobs/job-runner.ts';
import { createLogger } from '../src/logger.ts';
import { migrateDatabase } from '../src/migrate.ts';
import { allJobs } from '../src/modules/index.ts';
import { formatError } from '../src/process-lifecycle.ts';
import { createDevDatabaseIfAbsent, DEV_DATABASE_URL } from './databases.ts';
import { createFakeMailer } from './fakes/fake-mailer.ts';
import { createFakePushSender } from './fakes/fake-push-sender.ts';
import { seedDatabase } from './seed/seed-database.ts';
import testLogins from './test-logins.json' with { type: 'json' };

const PORT = Number(process.env.PORT ?? 4000);
const THREAD_COUNT = 2;
const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY ?? fileURLToPath(new URL('../.data/media', import.meta.url));
// The test logins are public, so other devices reach this server only if HOST says so.
const HOST = process.env.HOST ?? '127.0.0.1';
const publicUrl = `http://localhost:${PORT}`;

try {
  await createDevDatabaseIfAbsent();
} catch (error) {
  console.error(`Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address (${formatError(error)}).`);
  process.exit(1);
}

const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
const messageLogger = createLogger('info');
const database = createDatabase(DEV_DATABASE_URL, logger);
const dependencies: WorkerDependencies = {
  database,
  logger,
  clock: systemClock,
  jobQueue: createJobQueue(database),
  mediaStore: createDiskMediaStore(MEDIA_DIRECTORY),
  imageComparer: createComparisonPool({ threadCount: THREAD_COUNT }),
  mailer: createFakeMailer(messageLogger),
  pushSender: createFakePushSender(messageLogger),
  settings: { publicUrl, accessTokenSecret: 'development'.repeat(3), requiresHttps: false, trustedProxies: [] },
};

await migrateDatabase(database);
await seedDatabase(dependencies);
await startJobRunner(dependencies, allJobs, THREAD_COUNT);

const httpServer = express()
  // The app's browser preview has another origin. A phone needs no CORS.
  .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*', maxAge: 600 }))
  .use(createApp(dependencies))
  .listen(PORT, HOST);
await once(httpServer, 'listening');

console.log(`API: ${publicUrl}/api/v1\nConsole: ${publicUrl}/console/\nTest logins:`);
console.table(testLogins);
