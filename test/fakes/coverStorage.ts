import { createHash } from 'node:crypto';

import type { CoverStorage } from '@/services/covers/CoverLibrary';

export function createFakeCoverStorage(): CoverStorage {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    listHashes: async () => [...files.keys()],
    getUri: (hash) => `file:///covers/${hash}`,
    async readCover(hash) {
      const bytes = files.get(hash);
      if (!bytes) throw new Error(`cover ${hash} does not exist`);
      return bytes;
    },
    async writeCover(bytes) {
      const hash = createHash('sha256').update(bytes).digest('hex');
      files.set(hash, bytes);
      return hash;
    },
    async deleteCover(hash) {
      files.delete(hash);
    },
  };
}
