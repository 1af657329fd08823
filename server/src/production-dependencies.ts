import { readFileSync } from 'node:fs';
import { createDiskMediaStore } from './adapters/media-store/disk-media-store.ts';
import type { MediaStore } from './adapters/media-store/media-store.ts';
import { createS3MediaStore } from './adapters/media-store/s3-media-store.ts';
import { systemClock } from './clock.ts';
import {
  accessTokenConfigSchema,
  databaseConfigSchema,
  mediaStoreConfigSchema,
  parseConfig,
  publicUrlConfigSchema,
} from './config.ts';
import { createDatabase } from './db/database.ts';
import type { AppDependencies } from './dependencies.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';

export function readConfigFile(variableName: string, path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new Error(`${variableName} cannot be read: ${String(error)}`);
  }
}

function createMediaStore(): MediaStore {
  const config = parseConfig(mediaStoreConfigSchema);
  if (config.MEDIA_STORE !== 's3') return createDiskMediaStore(config.MEDIA_DIRECTORY);

  return createS3MediaStore({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

export function createProductionDependencies(trustedProxies: string[] = []): AppDependencies {
  const config = parseConfig(databaseConfigSchema.and(publicUrlConfigSchema).and(accessTokenConfigSchema));
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  return {
    database,
    logger,
    clock: systemClock,
    jobQueue: createJobQueue(database),
    mediaStore: createMediaStore(),
    settings: {
      publicUrl: config.PUBLIC_URL,
      accessTokenSecret: config.ACCESS_TOKEN_SECRET,
      requiresHttps: true,
      trustedProxies,
    },
  };
}
