import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../photo-files';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveFile(sourceUri: string, path: string): Promise<void> {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(file, { overwrite: true });
}

export const devicePhotoFiles: PhotoFiles = {
  getUri: (path) => getFile(path).uri,

  hasFile: (path) => getFile(path).exists,

  getAvailableBytes: () => Paths.availableDiskSpace,

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  moveFile,

  async writeFile(path, bytes) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.jpg`);
    temporaryFile.write(new Uint8Array(bytes));
    await moveFile(temporaryFile.uri, path);
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
};
