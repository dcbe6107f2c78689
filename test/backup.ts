import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import type { BackupContext } from '@/services/backup/Backup';
import { createBackupChunks } from '@/services/backup/writeBackup';
import { loadCoverLibrary } from '@/services/covers/CoverLibrary';

import { createTestCollection, type StoredRows } from './collection';
import { createFakeCoverStorage } from './fakes/coverStorage';
import { createPickedFile, writeOutgoingFile } from './fakes/files';
import { createTestFileServices } from './services/fileServices';

export async function createBackupContext(rows: StoredRows = {}) {
  const coverStorage = createFakeCoverStorage();
  return {
    collection: await createTestCollection(rows),
    coverStorage,
    covers: await loadCoverLibrary(coverStorage),
    services: createTestFileServices(),
  };
}

export async function writeBackupText(context: BackupContext) {
  const chunks = await createBackupChunks(context);
  return (await writeOutgoingFile({ name: '', mimeType: '', chunks })).text;
}

export async function createBackupFile(rows: StoredRows) {
  return createPickedFile('backup.json', await writeBackupText(await createBackupContext(rows)));
}

export function selectAllRows({ collection }: Pick<BackupContext, 'collection'>) {
  return collection.database.read(async (sql) => ({
    records: await recordsTable.selectRows(sql, 'ORDER BY id'),
    draws: await drawsTable.selectRows(sql, 'ORDER BY id'),
    duplicateGroups: await duplicateGroupsTable.selectRows(sql, 'ORDER BY id'),
  }));
}
