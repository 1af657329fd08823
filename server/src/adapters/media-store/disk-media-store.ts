import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MediaNotFoundError, type MediaStore, type StoredObject } from './media-store.ts';

const KEY_PATTERN = /^[0-9a-f]{3}[\w.-]*$/;

// 4,096 subdirectories keep each at about 2,500 files with 10 million objects.
const SHARD_PREFIX_LENGTH = 3;

function isFileNotFoundError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Flushes the entries of `directory`. Without it, a created or renamed entry can be lost on power failure. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores each object at `<rootDirectory>/<first 3 characters of key>/<key>`. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  function getFilePath(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new RangeError(`key=${key} does not match ${KEY_PATTERN.source}`);
    }
    return path.join(rootDirectory, key.slice(0, SHARD_PREFIX_LENGTH), key);
  }

  async function writeObject(key: string, bytes: Buffer): Promise<void> {
    const filePath = getFilePath(key);
    const shardDirectory = path.dirname(filePath);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;

    await mkdir(shardDirectory, { recursive: true, mode: 0o750 });
    try {
      await writeFile(temporaryPath, bytes, { flush: true, mode: 0o640 });
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await Promise.all([syncDirectory(shardDirectory), syncDirectory(rootDirectory)]);
  }

  async function readObject(key: string): Promise<Buffer> {
    try {
      return await readFile(getFilePath(key));
    } catch (error) {
      throw isFileNotFoundError(error) ? new MediaNotFoundError(key, { cause: error }) : error;
    }
  }

  // A temporary file left by a killed process is listed too, so that the removal of unreferenced media deletes it.
  async function* listObjects(): AsyncIterable<StoredObject> {
    await mkdir(rootDirectory, { recursive: true, mode: 0o750 });
    for await (const shard of await opendir(rootDirectory)) {
      if (shard.isDirectory() && shard.name.length === SHARD_PREFIX_LENGTH) {
        yield* listShardObjects(shard.name);
      }
    }
  }

  async function* listShardObjects(shardName: string): AsyncIterable<StoredObject> {
    for await (const { name: key } of await opendir(path.join(rootDirectory, shardName))) {
      if (!KEY_PATTERN.test(key)) {
        continue;
      }
      try {
        const { mtime } = await stat(getFilePath(key));
        yield { key, modifiedAt: mtime };
      } catch (error) {
        // Another process can rename or delete the file between opendir and stat.
        if (!isFileNotFoundError(error)) {
          throw error;
        }
      }
    }
  }

  return {
    writeObject,
    readObject,
    listObjects,
    async copyObject(sourceKey, targetKey) {
      await writeObject(targetKey, await readObject(sourceKey));
    },
    async deleteObject(key) {
      await rm(getFilePath(key), { force: true });
    },
  };
}
