// The child process of the app's acceptance tests: the real API and comparison engine on a temporary database.
// It receives { requestId, command, options } over IPC, and replies with { requestId, result } or { requestId, error }.
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { memoizeImageComparer } from '../../dev/memoize-image-comparer.ts';
import { readSamplePhoto } from '../../dev/sample-photos.ts';
import { createComparisonPool } from '../../src/comparison/pool.ts';
import type { ImageComparer } from '../../src/comparison/types.ts';
import { withSystemTransaction } from '../../src/db/database.ts';
import { organizations, type SubscriptionStatus } from '../../src/db/schema/index.ts';
import { migrateDatabase } from '../../src/migrate.ts';
import { createOrganization, createUser } from './account-factories.ts';
import {
  approveInspection,
  createSubmittedInspection,
  readInspection,
  requestRetake,
  startInspection,
} from './inspection-factories.ts';
import { createListing } from './listing-factories.ts';
import { fillReviewQueue } from './review-queue-factories.ts';
import { startTestServer, type TestServer } from './start-test-server.ts';

const JOB_POLLING_INTERVAL_MS = 100;

async function setSubscriptionStatus(
  { database }: TestServer,
  { orgId, subscriptionStatus }: { orgId: string; subscriptionStatus: SubscriptionStatus },
): Promise<void> {
  await withSystemTransaction(database, (tx) =>
    tx.update(organizations).set({ subscriptionStatus }).where(eq(organizations.id, orgId)),
  );
}

const commands = {
  createOrganization,
  createUser,
  createListing,
  startInspection,
  createSubmittedInspection,
  readInspection,
  requestRetake,
  approveInspection,
  fillReviewQueue,
  setSubscriptionStatus,
  getUrl: ({ url }: TestServer) => url,
  advanceTime: ({ clock }: TestServer, { durationMs }: { durationMs: number }) => clock.advanceTime(durationMs),
  listSentPushMessages: ({ pushSender }: TestServer) => pushSender.sentMessages,
  listSentMails: ({ mailer }: TestServer) => mailer.sentMails,
};

interface CommandMessage {
  requestId: number;
  command: keyof typeof commands;
  options: unknown;
}

/** Loading the engine takes seconds, and many test files compare no photo. */
function createLazyImageComparer(): ImageComparer {
  let pool: ImageComparer | undefined;
  return {
    compareImages(input) {
      pool ??= createComparisonPool({ threadCount: 1 });
      return pool.compareImages(input);
    },
  };
}

async function startServer(): Promise<TestServer> {
  const server = await startTestServer({
    databaseUrl: await createTemporaryDatabase(),
    imageComparer: memoizeImageComparer(createLazyImageComparer()),
    readPhoto: readSamplePhoto,
  });
  await migrateDatabase(server.database);
  return server;
}

async function runCommand({ requestId, command, options }: CommandMessage): Promise<void> {
  try {
    const result: unknown = await Reflect.apply(commands[command], undefined, [await startingServer, options]);
    process.send?.({ requestId, result });
  } catch (error) {
    process.send?.({ requestId, error: String(error) });
  }
}

const startingServer = startServer();
process.on('message', (message: CommandMessage) => void runCommand(message));

const server = await startingServer;
while (process.connected) {
  await server.runJobs();
  await sleep(JOB_POLLING_INTERVAL_MS);
}
await server.stop();
process.exit();
