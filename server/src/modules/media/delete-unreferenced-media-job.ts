import { subDays } from 'date-fns/subDays';
import { inArray } from 'drizzle-orm';
import { withSystemTransaction } from '../../db/database.ts';
import { mediaObjects } from '../../db/schema/index.ts';
import type { AppDependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { getOriginalKey } from './read-photo.ts';

const RETENTION_DAYS = 30;
const BATCH_SIZE = 500;
/** A photo, a cached size, or the disk store's temporary file of either. Other objects in the store are not ours. */
const OBJECT_KEY_PATTERN = /^[0-9a-f-]{36}(\.\w+)?\.jpg(\.[0-9a-f-]{36}\.tmp)?$/;

async function deleteUnreferencedObjects(
  { database, mediaStore, logger }: AppDependencies,
  objectKeys: string[],
): Promise<void> {
  const rows = await withSystemTransaction(database, (tx) =>
    tx
      .select({ key: mediaObjects.key })
      .from(mediaObjects)
      .where(inArray(mediaObjects.key, objectKeys.map(getOriginalKey))),
  );
  const referencedKeys = new Set(rows.map(({ key }) => key));

  for (const objectKey of objectKeys.filter((key) => !referencedKeys.has(getOriginalKey(key)))) {
    await mediaStore.deleteObject(objectKey);
    logger.info({ objectKey }, 'unreferenced media deleted');
  }
}

/** Rows that name a photo are never deleted, so an unreferenced object comes from a transaction that rolled back. */
export const deleteUnreferencedMediaJob: Job = {
  name: 'delete-unreferenced-media',
  schedule: '30 3 * * *',
  queueOptions: { retryLimit: 0, expireInSeconds: 6 * 60 * 60 },
  async run(dependencies) {
    // A new database beside an existing store is a restore in progress or a wrong DATABASE_URL.
    const [firstRow] = await withSystemTransaction(dependencies.database, (tx) =>
      tx.select().from(mediaObjects).limit(1),
    );
    if (!firstRow) return;

    const cutoff = subDays(dependencies.clock.now(), RETENTION_DAYS);
    let objectKeys: string[] = [];
    for await (const { key, modifiedAt } of dependencies.mediaStore.listObjects()) {
      if (modifiedAt < cutoff && OBJECT_KEY_PATTERN.test(key)) objectKeys.push(key);
      if (objectKeys.length === BATCH_SIZE) {
        await deleteUnreferencedObjects(dependencies, objectKeys);
        objectKeys = [];
      }
    }
    await deleteUnreferencedObjects(dependencies, objectKeys);
  },
};
