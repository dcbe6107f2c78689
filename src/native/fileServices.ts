import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileServices, OutgoingFile } from '@/services/files/FileServices';

const SHARE_DIRECTORY_NAME = 'shared';

async function readRange(
  file: File,
  offset: number,
  length: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(Math.max(0, Math.min(length, file.size - offset)));
  } finally {
    handle.close();
  }
}

async function shareFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  // The receiving app can read a file after the sheet has closed, so only the next share deletes it.
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  for await (const chunk of chunks) await file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType });
}

export function createNativeFileServices(): FileServices {
  let previousCopy: File | null = null;

  return {
    async pickFile() {
      // No type filter: Android's providers label CSV and JSON files with many different types.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;

      if (previousCopy?.exists) previousCopy.delete();
      const copy = new File(asset.uri);
      previousCopy = copy;
      return {
        name: asset.name,
        size: copy.size,
        readBytes: (offset = 0, length = copy.size) => readRange(copy, offset, length),
      };
    },
    shareFile,
  };
}
