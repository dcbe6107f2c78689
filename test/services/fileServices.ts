import type { FileServices, OutgoingFile, PickedFile } from '@/services/files/FileServices';

import { writeOutgoingFile } from '../fakes/files';

/** The picker is cancelled unless a test calls `pickFile.mockResolvedValue(createPickedFile(…))`. */
export function createTestFileServices() {
  const sharedFiles: Awaited<ReturnType<typeof writeOutgoingFile>>[] = [];
  const services = {
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    shareFile: jest.fn(async (file: OutgoingFile) => {
      sharedFiles.push(await writeOutgoingFile(file));
    }),
  } satisfies FileServices;
  return { ...services, sharedFiles };
}
