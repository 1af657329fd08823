import type { Collection, Records, RecordTypes } from '../records';
import { reportUnexpectedError } from '../report-error';
import type { UploadQueue } from '../upload-queue';

const STORAGE_VERSION = 1;

type QueueOwner = Pick<UploadQueue, 'userId' | 'services'>;

function getKeyPrefix(userId: string, collection: Collection): string {
  return `upload-queue/${userId}/${collection}/`;
}

function parseRecord<Name extends Collection>(value: string | null): RecordTypes[Name] {
  const { version, record } = JSON.parse(value ?? '{}');
  if (version !== STORAGE_VERSION) {
    throw new Error(`Record has version=${version}, expected ${STORAGE_VERSION}`);
  }
  return record;
}

/** Includes the ids of unreadable records. */
export async function listRecordIds({ userId, services }: QueueOwner, collection: Collection): Promise<string[]> {
  const prefix = getKeyPrefix(userId, collection);
  const keys = await services.keyValueStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** An unreadable record is reported and left in storage. The other records still load. */
export async function loadRecords(owner: QueueOwner): Promise<Records> {
  const { userId, services } = owner;

  async function loadCollection<Name extends Collection>(collection: Name): Promise<RecordTypes[Name][]> {
    const ids = await listRecordIds(owner, collection);
    const values = await Promise.all(
      ids.map((id) => services.keyValueStorage.getItem(getKeyPrefix(userId, collection) + id)),
    );
    return values.flatMap((value) => {
      try {
        return [parseRecord<Name>(value)];
      } catch (error) {
        reportUnexpectedError(services, error);
        return [];
      }
    });
  }

  return {
    entries: (await loadCollection('entries')).sort((first, second) => first.sequence - second.sequence),
    inspections: await loadCollection('inspections'),
    listings: await loadCollection('listings'),
    retakes: await loadCollection('retakes'),
  };
}

/** Adds or replaces a record. Each has its own key, so a write is atomic and independent of the queue's length. */
export async function saveRecord<Name extends Collection>(
  { userId, services, store }: UploadQueue,
  collection: Name,
  record: RecordTypes[Name],
): Promise<void> {
  const key = getKeyPrefix(userId, collection) + record.id;
  await services.keyValueStorage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, record }));

  const records: { id: string }[] = [...store.getState()[collection]];
  const index = records.findIndex(({ id }) => id === record.id);
  records[index === -1 ? records.length : index] = record;
  store.setState({ [collection]: records });
}

export async function deleteRecord(
  { userId, services, store }: UploadQueue,
  collection: Collection,
  recordId: string,
): Promise<void> {
  await services.keyValueStorage.removeItem(getKeyPrefix(userId, collection) + recordId);
  store.setState((state) => ({ [collection]: state[collection].filter(({ id }) => id !== recordId) }));
}
