import { createFakePhotoFiles, type FakePhotoFiles } from '../fakes/fake-photo-files';

const CACHE_NAME = 'photo-files';

/** Keeps the files in Cache Storage, so that the queue survives a page reload as it does a relaunch. */
export function createBrowserPhotoFiles(): FakePhotoFiles {
  const photoFiles = createFakePhotoFiles();

  async function storeResponse(path: string, response: Response): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${path}`, response.clone());
    photoFiles.uris.set(path, URL.createObjectURL(await response.blob()));
  }

  async function loadCachedFiles(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const path = new URL(request.url).pathname.slice(1);
      const response = await cache.match(request);
      if (response && !photoFiles.hasFile(path)) {
        photoFiles.uris.set(path, URL.createObjectURL(await response.blob()));
      }
    }
  }

  return {
    ...photoFiles,
    async listFileNames(directory) {
      await loadCachedFiles();
      return photoFiles.listFileNames(directory);
    },
    moveFile: async (sourceUri, path) => storeResponse(path, await fetch(sourceUri)),
    writeFile: (path, bytes) => storeResponse(path, new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } })),
    async deleteFile(path) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(`/${path}`);
      await photoFiles.deleteFile(path);
    },
  };
}
