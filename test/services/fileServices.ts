import { createHash } from 'node:crypto';

import type { FileServices, OutgoingFile, PickedFile } from '@/services/files/FileServices';

import { createFakePrivateFiles, writeOutgoingFile } from '../fakes/files';

/** The picker is cancelled unless a test calls `pickFile.mockResolvedValue(createPickedFile(…))`. */
export function createTestFileServices() {
  const sharedFiles: Awaited<ReturnType<typeof writeOutgoingFile>>[] = [];
  const services = {
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    shareFile: jest.fn(async (file: OutgoingFile) => {
      sharedFiles.push(await writeOutgoingFile(file));
    }),
    privateFiles: createFakePrivateFiles(),
    hashBytes: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
  } satisfies FileServices;
  return { ...services, sharedFiles };
}
