import { getNextTimestamp, type Timestamp } from '@/domain/time';

import type { FileServices, PickedFile } from '../files/FileServices';
import type { BackupContext } from './Backup';
import { serializeBackup, type BackupContent } from './writeBackup';

const FILE_NAME_PATTERN = /^rollback-(\d+)\.json$/;

/** A backup of the data that a restore replaced, in the app's private storage. */
export interface RollbackFile {
  file: PickedFile;
  createdAt: Timestamp;
}

/** Newest first. More than one exists only during a restore, or after a crash in one. */
export async function listRollbackFiles(services: FileServices): Promise<RollbackFile[]> {
  const files = await services.privateFiles.listFiles();
  return files
    .flatMap((file) => {
      const time = FILE_NAME_PATTERN.exec(file.name)?.[1];
      return time ? [{ file, createdAt: new Date(Number(time)).toISOString() }] : [];
    })
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}

/** Overwrites no earlier file, which may be the backup being restored. Resolves to the name. */
export async function writeRollbackFile(
  context: BackupContext,
  content: BackupContent,
): Promise<string> {
  const now = context.collection.clock();
  const [latest] = await listRollbackFiles(context.services);
  const time = latest ? Date.parse(getNextTimestamp(latest.createdAt, now)) : now.getTime();
  const name = `rollback-${time}.json`;
  await context.services.privateFiles.writeFile(name, serializeBackup(context, content));
  return name;
}

export async function deleteRollbackFiles(
  services: FileServices,
  keptName?: string,
): Promise<void> {
  for (const { file } of await listRollbackFiles(services)) {
    if (file.name !== keptName) await services.privateFiles.deleteFile(file.name);
  }
}
