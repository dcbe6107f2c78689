import { Directory, File, Paths } from 'expo-file-system';

import type { CoverStorage } from '@/services/covers/CoverLibrary';

import { hashBytes } from './hashBytes';

const EXTENSION = '.jpg';

export function createNativeCoverStorage(): CoverStorage {
  const directory = new Directory(Paths.document, 'covers');
  const getFile = (hash: string): File => new File(directory, `${hash}${EXTENSION}`);

  return {
    async listHashes() {
      directory.create({ idempotent: true });
      return directory
        .list()
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length));
    },
    getUri: (hash) => getFile(hash).uri,
    readCover: (hash) => getFile(hash).bytes(),
    async writeCover(bytes) {
      const hash = await hashBytes(bytes);
      await getFile(hash).write(bytes);
      return hash;
    },
    async deleteCover(hash) {
      getFile(hash).delete();
    },
  };
}
