import type { Sql } from '@/database/Database';
import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import { selectSyncState, updateSyncState } from '@/database/syncState';
import type { CollectionSnapshot } from '@/domain/collection';

import type { Backup, BackupContext, BackupRows } from './Backup';
import { readIntactCover } from './readIntactCover';
import { deleteRollbackFiles, writeRollbackFile } from './rollbackFiles';
import { selectBackupContent } from './writeBackup';

export type BackupRowWriter = (
  sql: Sql,
  rows: BackupRows,
  snapshot: CollectionSnapshot,
) => Promise<void>;

/** Replaces every stored row and keeps the timestamps of `rows`. */
async function replaceRows(sql: Sql, rows: BackupRows): Promise<void> {
  await recordsTable.replaceAllRows(sql, rows.records);
  await drawsTable.replaceAllRows(sql, rows.draws);
  await duplicateGroupsTable.replaceAllRows(sql, rows.duplicateGroups);
  // The pull cursor described the replaced rows.
  await updateSyncState(sql, { ...(await selectSyncState(sql)), lastPulledAt: null });
}

/** A clean-up that fails leaves a spare file, and must not change the outcome of the restore. */
function ignoreCleanupError(): void {}

/**
 * Saves the current data as a rollback file and writes the rows of `backup`, in one commit. Covers
 * are stored first: after a failure no record names them, and the next start removes them.
 */
export async function restoreBackup(
  context: BackupContext,
  backup: Backup,
  writeRows: BackupRowWriter = replaceRows,
): Promise<void> {
  const { collection, covers, services } = context;
  for (const cover of backup.covers) {
    // Rewriting a cover that is in use could truncate it when the storage is full.
    if (await readIntactCover(context, cover.hash)) continue;
    await covers.writeCover(await cover.readBytes());
  }

  let rollbackName: string | undefined;
  try {
    await collection.commit(async (sql, snapshot) => {
      if (snapshot.recordsById.size > 0) {
        rollbackName = await writeRollbackFile(context, await selectBackupContent(sql, snapshot));
      }
      await writeRows(sql, backup, snapshot);
      return { result: undefined, change: 'everything' };
    });
  } catch (error) {
    if (rollbackName)
      await services.privateFiles.deleteFile(rollbackName).catch(ignoreCleanupError);
    throw error;
  }
  if (rollbackName) await deleteRollbackFiles(services, rollbackName).catch(ignoreCleanupError);
}
