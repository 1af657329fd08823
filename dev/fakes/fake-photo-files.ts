import type { PhotoFiles } from '@/services/photo-files';

export interface FakePhotoFiles extends PhotoFiles {
  /** The URI of each file's content, by path. */
  uris: Map<string, string>;
}

export function createFakePhotoFiles(): FakePhotoFiles {
  const uris = new Map<string, string>();
  return {
    uris,
    getUri: (path) => uris.get(path) ?? '',
    hasFile: (path) => uris.has(path),
    getAvailableBytes: () => Infinity,
    async listFileNames(directory) {
      const prefix = `${directory}/`;
      return [...uris.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
    },
    async moveFile(sourceUri, path) {
      uris.set(path, sourceUri);
    },
    async writeFile(path) {
      uris.set(path, `file:///documents/${path}`);
    },
    async deleteFile(path) {
      uris.delete(path);
    },
  };
}
