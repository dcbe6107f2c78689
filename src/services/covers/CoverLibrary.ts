import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VinylRecord } from '@/domain/record';

/** The device's files of custom covers, each named by the SHA-256 of its bytes. */
export interface CoverStorage {
  listHashes(): Promise<string[]>;
  /** Computed on each launch, because iOS moves the app's directory between installs. */
  getUri(hash: string): string;
  readCover(hash: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Stores `bytes` and resolves to their hash in lower-case hexadecimal. */
  writeCover(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  deleteCover(hash: string): Promise<void>;
}

/** A `CoverStorage` that also publishes which covers it holds, so a late download shows at once. */
export interface CoverLibrary extends Omit<CoverStorage, 'listHashes'> {
  store: StoreApi<{ hashes: ReadonlySet<string> }>;
}

/** The custom cover once its file is on this device, else the fetched cover, else null. */
export function getCoverUri(
  covers: CoverLibrary,
  { customCoverHash: hash, coverUrl }: Pick<VinylRecord, 'customCoverHash' | 'coverUrl'>,
): string | null {
  return hash !== null && covers.store.getState().hashes.has(hash) ? covers.getUri(hash) : coverUrl;
}

export async function loadCoverLibrary(storage: CoverStorage): Promise<CoverLibrary> {
  const initialHashes = new Set(await storage.listHashes());
  const store = createStore<{ hashes: ReadonlySet<string> }>(() => ({ hashes: initialHashes }));

  return {
    store,
    getUri: (hash) => storage.getUri(hash),
    readCover: (hash) => storage.readCover(hash),
    async writeCover(bytes) {
      const hash = await storage.writeCover(bytes);
      store.setState(({ hashes }) => ({ hashes: new Set(hashes).add(hash) }));
      return hash;
    },
    async deleteCover(hash) {
      await storage.deleteCover(hash);
      const hashes = new Set(store.getState().hashes);
      hashes.delete(hash);
      store.setState({ hashes });
    },
  };
}
