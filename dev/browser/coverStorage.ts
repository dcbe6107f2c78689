import { hashBytes } from '@/native/hashBytes';
import type { CoverStorage } from '@/services/covers/CoverLibrary';

const CACHE_NAME = 'covers';

/** Keeps custom covers in the Cache API, so that they survive a reload as files do. */
export function createBrowserCoverStorage(): CoverStorage {
  const objectUrls = new Map<string, string>();

  async function readBlob(hash: string): Promise<Blob> {
    const response = await (await caches.open(CACHE_NAME)).match(`/${hash}`);
    if (!response) throw new Error(`cover ${hash} does not exist`);
    return response.blob();
  }

  return {
    async listHashes() {
      for (const request of await (await caches.open(CACHE_NAME)).keys()) {
        const hash = new URL(request.url).pathname.slice(1);
        objectUrls.set(hash, URL.createObjectURL(await readBlob(hash)));
      }
      return [...objectUrls.keys()];
    },
    getUri: (hash) => objectUrls.get(hash) ?? '',
    readCover: async (hash) => new Uint8Array(await (await readBlob(hash)).arrayBuffer()),
    async writeCover(bytes) {
      const hash = await hashBytes(bytes);
      await (await caches.open(CACHE_NAME)).put(`/${hash}`, new Response(bytes));
      objectUrls.set(hash, URL.createObjectURL(new Blob([bytes])));
      return hash;
    },
    async deleteCover(hash) {
      await (await caches.open(CACHE_NAME)).delete(`/${hash}`);
      objectUrls.delete(hash);
    },
  };
}
