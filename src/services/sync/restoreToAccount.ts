import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { recordsTable } from '@/database/records';
import { planAccountRestore } from '@/domain/accountRestore';

import type { Backup, BackupContext } from '../backup/Backup';
import { restoreBackup } from '../backup/restoreBackup';
import { downloadCovers } from './coverTransfer';
import { pullPages } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './SyncContext';

/** Restores `backup` as pending changes. If the server cannot be reached, nothing is restored. */
export async function restoreToAccount(
  context: SyncContext,
  services: BackupContext['services'],
  backup: Backup,
): Promise<void> {
  // With nothing left pending, the pull shows the account's version of every row.
  await pushChanges(context);
  // A device keeps no tombstones, so only a pull from the beginning lists them all.
  const purgedIds = new Set(await pullPages(context, null));
  await downloadCovers(context);

  await restoreBackup({ ...context, services }, backup, async (sql, rows, snapshot) => {
    const stored = {
      records: [...snapshot.recordsById.values()],
      draws: await drawsTable.selectRows(sql),
      duplicateGroups: snapshot.duplicateGroups,
    };
    const plan = planAccountRestore(stored, rows, purgedIds, context.collection.clock());
    await recordsTable.upsertRows(sql, plan.records, 'local');
    await drawsTable.upsertRows(sql, plan.draws, 'local');
    await duplicateGroupsTable.upsertRows(sql, plan.duplicateGroups, 'local');
  });
}
