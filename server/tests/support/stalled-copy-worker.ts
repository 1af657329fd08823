// A worker process whose media store never completes its second copy. It sends its parent a message at that point.
import { z } from 'zod';
import { createFakeClock } from '../../dev/fakes/fake-clock.ts';
import { createFakeMailer } from '../../dev/fakes/fake-mailer.ts';
import { createFakeMediaStore } from '../../dev/fakes/fake-media-store.ts';
import { createFakePushSender } from '../../dev/fakes/fake-push-sender.ts';
import { createDatabase } from '../../src/db/database.ts';
import { createJobQueue } from '../../src/jobs/job-queue.ts';
import { startJobRunner } from '../../src/jobs/job-runner.ts';
import { createLogger } from '../../src/logger.ts';
import { copyListingJob } from '../../src/modules/listings/copy-listing-job.ts';
import { createFakeImageComparer } from './fake-image-comparer.ts';

const logger = createLogger('silent');
const database = createDatabase(z.url().parse(process.argv[2]), logger);
let copyCount = 0;

async function copyObject(): Promise<void> {
  copyCount += 1;
  if (copyCount === 2) await new Promise(() => process.send?.('stalled'));
}

await startJobRunner(
  {
    database,
    logger,
    jobQueue: createJobQueue(database),
    mediaStore: { ...createFakeMediaStore(), copyObject },
    clock: createFakeClock(),
    imageComparer: createFakeImageComparer(),
    mailer: createFakeMailer(logger),
    pushSender: createFakePushSender(logger),
    settings: { publicUrl: 'http://localhost', accessTokenSecret: '', requiresHttps: false, trustedProxies: [] },
  },
  [copyListingJob],
  1,
);
