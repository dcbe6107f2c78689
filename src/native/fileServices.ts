import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type {
  FileServices,
  OutgoingFile,
  PickedFile,
  PrivateFiles,
} from '@/services/files/FileServices';

import { hashBytes } from './hashBytes';

function createFileReader(file: File, name: string): PickedFile {
  const { size } = file;
  return {
    name,
    size,
    async readBytes(offset = 0, length = size) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.max(0, Math.min(length, size - offset)));
      } finally {
        handle.close();
      }
    },
  };
}

/** Deletes the part that was written when `chunks` or the disk fails. */
async function writeChunks(file: File, chunks: OutgoingFile['chunks']): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  try {
    for await (const chunk of chunks) await file.write(chunk, { append: true });
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function shareFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  // The receiving app can read a file after the sheet has closed, so only the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();

  const file = new File(directory, name);
  await writeChunks(file, chunks);
  await shareAsync(file.uri, { mimeType });
}

function createPrivateFiles(): PrivateFiles {
  const directory = new Directory(Paths.document, 'private');
  return {
    listFiles: async () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => createFileReader(file, file.name)),
    async writeFile(name, chunks) {
      const temporaryFile = new File(Paths.cache, 'partial', name);
      await writeChunks(temporaryFile, chunks);
      directory.create({ idempotent: true });
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}

export function createNativeFileServices(): FileServices {
  let previousCopy: File | null = null;

  return {
    async pickFile() {
      // No type filter: Android's providers label CSV and JSON files with many different types.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;

      if (previousCopy?.exists) previousCopy.delete();
      previousCopy = new File(asset.uri);
      return createFileReader(previousCopy, asset.name);
    },
    shareFile,
    privateFiles: createPrivateFiles(),
    hashBytes,
  };
}
