import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { CreateBucketCommand, DeleteBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createFakeMediaStore } from '../../../dev/fakes/fake-media-store.ts';
import { createDiskMediaStore } from './disk-media-store.ts';
import { MediaNotFoundError, type MediaStore } from './media-store.ts';
import { createS3MediaStore } from './s3-media-store.ts';

const PHOTO_KEY = '0b0e7a52-1c0d-4f0e-9f55-6a1d4f1c2b3a.jpg';
const OTHER_KEY = 'f47ac10b-58cc-4372-a567-0e02b2c3d479.thumbnail.jpg';

async function setUpMemoryStore() {
  return { store: createFakeMediaStore(), tearDown: async () => undefined };
}

async function setUpDiskStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomtrue-media-'));
  return {
    store: createDiskMediaStore(path.join(directory, 'media')),
    tearDown: () => rm(directory, { recursive: true }),
  };
}

async function setUpS3Store() {
  const connection = { endpoint: process.env.TEST_S3_ENDPOINT, region: 'us-east-1' };
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test' };
  const bucket = `roomtrue-${randomUUID()}`;
  const client = new S3Client({ ...connection, credentials, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: bucket }));
  return {
    store: createS3MediaStore({ ...connection, ...credentials, bucket }),
    tearDown: () => client.send(new DeleteBucketCommand({ Bucket: bucket })),
  };
}

const implementations = [
  { name: 'memory', setUpStore: setUpMemoryStore, isAvailable: true },
  { name: 'disk', setUpStore: setUpDiskStore, isAvailable: true },
  { name: 'S3', setUpStore: setUpS3Store, isAvailable: Boolean(process.env.TEST_S3_ENDPOINT) },
];

for (const { name, setUpStore, isAvailable } of implementations) {
  describe.runIf(isAvailable)(`${name} MediaStore`, { timeout: 30_000 }, () => {
    let store: MediaStore;
    let tearDown: () => Promise<unknown>;

    const listObjects = () => Readable.from(store.listObjects()).toArray();

    beforeAll(async () => {
      ({ store, tearDown } = await setUpStore());
    });

    afterEach(async () => {
      await Promise.all((await listObjects()).map(({ key }) => store.deleteObject(key)));
    });

    afterAll(() => tearDown());

    it('lists nothing before the first write', async () => {
      expect(await listObjects()).toEqual([]);
    });

    it('reads back the bytes that were written', async () => {
      const bytes = randomBytes(2_000_000);

      await store.writeObject(PHOTO_KEY, bytes);

      expect((await store.readObject(PHOTO_KEY)).equals(bytes)).toBe(true);
    });

    it('replaces an object that is written again', async () => {
      await store.writeObject(PHOTO_KEY, Buffer.from('first version'));

      await store.writeObject(PHOTO_KEY, Buffer.from('second'));

      expect(String(await store.readObject(PHOTO_KEY))).toBe('second');
    });

    it('keeps one whole version after concurrent writes to one key', async () => {
      const versions = ['a', 'b', 'c', 'd'].map((character) => Buffer.alloc(600_000, character));

      await Promise.all(versions.map((bytes) => store.writeObject(PHOTO_KEY, bytes)));

      const storedBytes = await store.readObject(PHOTO_KEY);
      expect(versions.filter((bytes) => bytes.equals(storedBytes))).toHaveLength(1);
    });

    it('throws MediaNotFoundError when reading an unknown key', async () => {
      await expect(store.readObject(PHOTO_KEY)).rejects.toThrow(MediaNotFoundError);
    });

    it('keeps a copy after its source is deleted', async () => {
      await store.writeObject(PHOTO_KEY, Buffer.from('photo'));

      await store.copyObject(PHOTO_KEY, OTHER_KEY);
      await store.deleteObject(PHOTO_KEY);

      expect(String(await store.readObject(OTHER_KEY))).toBe('photo');
    });

    it('throws MediaNotFoundError when copying an unknown key', async () => {
      await expect(store.copyObject(PHOTO_KEY, OTHER_KEY)).rejects.toThrow(MediaNotFoundError);
    });

    it('no longer reads a deleted object', async () => {
      await store.writeObject(PHOTO_KEY, Buffer.from('photo'));

      await store.deleteObject(PHOTO_KEY);

      await expect(store.readObject(PHOTO_KEY)).rejects.toThrow(MediaNotFoundError);
    });

    it('ignores the deletion of an unknown key', async () => {
      await expect(store.deleteObject(PHOTO_KEY)).resolves.toBeUndefined();
    });

    it('lists each object with its modification time', async () => {
      await store.writeObject(PHOTO_KEY, Buffer.from('photo'));
      await store.writeObject(OTHER_KEY, Buffer.from('thumbnail'));

      const objects = await listObjects();

      expect(objects.sort((a, b) => a.key.localeCompare(b.key))).toEqual([
        { key: PHOTO_KEY, modifiedAt: expect.any(Date) },
        { key: OTHER_KEY, modifiedAt: expect.any(Date) },
      ]);
    });
  });
}
