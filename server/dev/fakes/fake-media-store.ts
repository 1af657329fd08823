import { MediaNotFoundError, type MediaStore } from '../../src/adapters/media-store/media-store.ts';

export function createFakeMediaStore(): MediaStore {
  const objectsByKey = new Map<string, { bytes: Buffer; modifiedAt: Date }>();

  function getBytes(key: string): Buffer {
    const object = objectsByKey.get(key);
    if (!object) {
      throw new MediaNotFoundError(key);
    }
    return Buffer.from(object.bytes);
  }

  return {
    async writeObject(key, bytes) {
      objectsByKey.set(key, { bytes: Buffer.from(bytes), modifiedAt: new Date() });
    },
    async readObject(key) {
      return getBytes(key);
    },
    async copyObject(sourceKey, targetKey) {
      objectsByKey.set(targetKey, { bytes: getBytes(sourceKey), modifiedAt: new Date() });
    },
    async deleteObject(key) {
      objectsByKey.delete(key);
    },
    async *listObjects() {
      for (const [key, { modifiedAt }] of objectsByKey) {
        yield { key, modifiedAt };
      }
    },
  };
}
