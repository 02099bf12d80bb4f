import { assertRelativePath } from '@/services/files/assertRelativePath';
import type { FileStore } from '@/services/files/FileStore';

/**
 * Keeps files in the browser's Cache Storage, so that they survive a reload. Each file also has an
 * object URL, because `hasFile`, `listFiles` and `resolveUri` are synchronous.
 */
export async function createPreviewFileStore(cacheName: string): Promise<FileStore> {
  const cache = await caches.open(cacheName);
  const objectUrlsByPath = new Map<string, string>();

  function findObjectUrl(path: string) {
    assertRelativePath(path);
    return objectUrlsByPath.get(path);
  }

  function revokeObjectUrl(path: string) {
    const objectUrl = findObjectUrl(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrlsByPath.delete(path);
    }
  }

  async function readBytes(path: string) {
    assertRelativePath(path);
    const response = await cache.match(`/${path}`);
    if (!response) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    assertRelativePath(path);
    const blob = new Blob([new Uint8Array(bytes)]);
    await cache.put(`/${path}`, new Response(blob));
    revokeObjectUrl(path);
    objectUrlsByPath.set(path, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readBytes(path)])));
  }

  return {
    writeBytes,
    readBytes,
    async copyFile(sourcePath, destinationPath) {
      await writeBytes(destinationPath, await readBytes(sourcePath));
    },
    async deleteFile(path) {
      revokeObjectUrl(path);
      await cache.delete(`/${path}`);
    },
    hasFile: (path) => findObjectUrl(path) !== undefined,
    listFiles(directoryPath) {
      assertRelativePath(directoryPath);
      return [...objectUrlsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    },
    // As on a device, a missing file has a URI that fails to load.
    resolveUri: (path) => findObjectUrl(path) ?? `blob:${location.origin}/${path}`,
  };
}
