import { randomUUID } from 'node:crypto';
import { access, constants } from 'node:fs/promises';
import type { z } from 'zod';
import { createDiskMediaStore } from './adapters/media-store/disk-media-store.ts';
import { MediaNotFoundError, type MediaStore } from './adapters/media-store/media-store.ts';
import { createS3MediaStore } from './adapters/media-store/s3-media-store.ts';
import { systemClock } from './clock.ts';
import type { commonConfigSchema } from './config.ts';
import { createDatabase } from './db/database.ts';
import type { AppDependencies } from './dependencies.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';
import { assertDatabaseIsMigrated } from './migrate.ts';
import { formatError } from './process-lifecycle.ts';

type CommonConfig = z.infer<typeof commonConfigSchema>;

/** The directory must exist already, or a mistyped path or an unmounted volume would receive the photos. */
async function openDiskMediaStore(directory: string): Promise<MediaStore> {
  await access(`${directory}/`, constants.R_OK | constants.W_OK).catch((error: unknown) => {
    throw new Error(`MEDIA_DIRECTORY must be an existing, writable directory: ${formatError(error)}`);
  });
  return createDiskMediaStore(directory);
}

async function openS3MediaStore(config: Extract<CommonConfig, { MEDIA_STORE: 's3' }>): Promise<MediaStore> {
  const mediaStore = createS3MediaStore({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
  await mediaStore.readObject(randomUUID()).catch((error: unknown) => {
    if (error instanceof MediaNotFoundError) return;
    throw new Error(`S3_BUCKET cannot be read with S3_ENDPOINT and the S3 keys: ${formatError(error)}`);
  });
  return mediaStore;
}

/** Rejects with the name of the variable if the database or the media store cannot be used. */
export async function createProductionDependencies(
  config: CommonConfig,
  trustedProxies: string[] = [],
): Promise<AppDependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  const mediaStore =
    config.MEDIA_STORE === 's3' ? await openS3MediaStore(config) : await openDiskMediaStore(config.MEDIA_DIRECTORY);
  await assertDatabaseIsMigrated(database);

  return {
    database,
    logger,
    mediaStore,
    clock: systemClock,
    jobQueue: createJobQueue(database),
    settings: {
      publicUrl: config.PUBLIC_URL,
      accessTokenSecret: config.ACCESS_TOKEN_SECRET,
      requiresHttps: true,
      trustedProxies,
    },
  };
}
