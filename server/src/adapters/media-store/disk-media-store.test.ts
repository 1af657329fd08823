import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createDiskMediaStore } from './disk-media-store.ts';

const PHOTO_KEY = '0b0e7a52-1c0d-4f0e-9f55-6a1d4f1c2b3a.jpg';

let rootDirectory: string;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'roomtrue-media-'));
});

afterEach(() => rm(rootDirectory, { recursive: true }));

it('stores an object in the subdirectory named after the first 3 characters of its key', async () => {
  await createDiskMediaStore(rootDirectory).writeObject(PHOTO_KEY, Buffer.from('photo'));

  expect(await readFile(path.join(rootDirectory, '0b0', PHOTO_KEY), 'utf8')).toBe('photo');
});

it('leaves no temporary file when the write fails', async () => {
  // A directory at the target path makes the final rename fail.
  await mkdir(path.join(rootDirectory, '0b0', PHOTO_KEY), { recursive: true });

  const write = createDiskMediaStore(rootDirectory).writeObject(PHOTO_KEY, Buffer.from('photo'));

  await expect(write).rejects.toThrow('EISDIR');
  expect(await readdir(path.join(rootDirectory, '0b0'))).toEqual([PHOTO_KEY]);
});

it('rejects a key that contains a path separator', async () => {
  await expect(createDiskMediaStore(rootDirectory).readObject('abc/../photo.jpg')).rejects.toThrow(RangeError);
});
