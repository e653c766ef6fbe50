import type { FileSystem } from '../../src/platform/fileSystem';
import type { KeyValueStore } from '../../src/platform/keyValueStore';

export function openBrowserKeyValueStore(storeId: string): KeyValueStore {
  const prefix = `${storeId}:`;
  function listKeys(): string[] {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }
  function removeKey(key: string): void {
    localStorage.removeItem(prefix + key);
  }
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey,
    listKeys,
    removeAllKeys: () => listKeys().forEach(removeKey),
  };
}

/** Runs one operation at a time on the cache that holds each file under its path. */
async function accessFiles<T>(operation: (cache: Cache) => Promise<T>): Promise<T> {
  return navigator.locks.request('files', async () => operation(await caches.open('files')));
}

async function findFile(cache: Cache, path: string): Promise<Blob | undefined> {
  return (await cache.match(path))?.blob();
}

async function getFile(cache: Cache, path: string): Promise<Blob> {
  const file = await findFile(cache, path);
  if (file === undefined) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return file;
}

async function listDescendantPaths(cache: Cache, directoryPath: string): Promise<string[]> {
  const paths = (await cache.keys()).map(request =>
    decodeURI(new URL(request.url).pathname.slice(1)),
  );
  return paths.filter(path => path.startsWith(`${directoryPath}/`));
}

export const browserFileSystem: FileSystem = {
  getFileSize: path => accessFiles(async cache => (await findFile(cache, path))?.size ?? null),
  readBytes: (path, byteOffset, byteCount) =>
    accessFiles(async cache => {
      const file = await getFile(cache, path);
      return new Uint8Array(await file.slice(byteOffset, byteOffset + byteCount).arrayBuffer());
    }),
  appendBytes: (path, bytes) =>
    accessFiles(async cache => {
      const content = new Blob([(await findFile(cache, path)) ?? '', bytes.slice()]);
      await cache.put(path, new Response(content));
    }),
  moveFile: (sourcePath, destinationPath) =>
    accessFiles(async cache => {
      await cache.put(destinationPath, new Response(await getFile(cache, sourcePath)));
      await cache.delete(sourcePath);
    }),
  removePath: path =>
    accessFiles(async cache => {
      const paths = [path, ...(await listDescendantPaths(cache, path))];
      await Promise.all(paths.map(removedPath => cache.delete(removedPath)));
    }),
  listEntryNames: directoryPath =>
    accessFiles(async cache => {
      const paths = await listDescendantPaths(cache, directoryPath);
      return Array.from(
        new Set(paths.map(path => path.slice(directoryPath.length + 1).split('/')[0])),
      );
    }),
};
