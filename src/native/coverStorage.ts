import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { CoverStorage } from '@/services/covers/CoverLibrary';

import { hashBytes } from './hashBytes';

const EXTENSION = '.jpg';
const TEMPORARY_EXTENSION = '.tmp';

export function createNativeCoverStorage(): CoverStorage {
  const directory = new Directory(Paths.document, 'covers');
  const getFile = (hash: string): File => new File(directory, `${hash}${EXTENSION}`);

  return {
    async listHashes() {
      directory.create({ idempotent: true });
      const entries = directory.list();
      // This runs at start-up, so a temporary file is left from a write that was interrupted.
      for (const entry of entries) if (entry.name.endsWith(TEMPORARY_EXTENSION)) entry.delete();
      return entries
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length));
    },
    getUri: (hash) => getFile(hash).uri,
    readCover: (hash) => getFile(hash).bytes(),
    async writeCover(bytes) {
      const hash = await hashBytes(bytes);
      const file = getFile(hash);
      // `write` is not atomic, and a truncated file under the hash would pass for the whole cover.
      const temporaryFile = new File(directory, `${randomUUID()}${TEMPORARY_EXTENSION}`);
      await temporaryFile.write(bytes);
      if (file.exists) temporaryFile.delete();
      else temporaryFile.moveSync(file);
      return hash;
    },
    async deleteCover(hash) {
      const file = getFile(hash);
      if (file.exists) file.delete();
    },
  };
}
