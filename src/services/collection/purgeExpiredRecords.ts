import { recordsTable } from '@/database/records';
import { selectSyncState } from '@/database/syncState';
import { isDeletionExpired } from '@/domain/deletion';
import { getMergedIds } from '@/domain/duplicateGroup';
import { isDraft } from '@/domain/record';

import type { Collection } from './Collection';

/**
 * Erases the records whose retention has ended, with the rows merged into them, and keeps their
 * draws. With an account only drafts are erased here: a synced record waits for the server's
 * tombstone, because its deletion may be unsent or another device may have restored it.
 */
export async function purgeExpiredRecords(collection: Collection): Promise<void> {
  if (collection.store.getState().deletedRecords.length === 0) return;

  await collection.commit(async (sql, { deletedRecords, mergeIndex, recordsById }) => {
    const now = collection.clock().toISOString();
    const { ownerUserId } = await selectSyncState(sql);
    const recordIds = deletedRecords
      .filter((record) => isDeletionExpired(record, now))
      .flatMap((record) => getMergedIds(mergeIndex, record.id))
      .flatMap((id) => recordsById.get(id) ?? [])
      .filter((record) => ownerUserId === null || isDraft(record))
      .map((record) => record.id);

    if (recordIds.length > 0) await recordsTable.deleteRowsById(sql, recordIds);
    return { result: undefined, change: { recordIds } };
  });
}
