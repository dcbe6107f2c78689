import { drawsTable } from '@/database/draws';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { markAllPending } from '@/database/pendingRows';
import { recordsTable } from '@/database/records';
import { selectSyncState, updateSyncState } from '@/database/syncState';

import type { Collection } from '../collection/Collection';
import type { CoverLibrary } from '../covers/CoverLibrary';

export async function getOwnerId(collection: Collection): Promise<string | null> {
  return (await collection.database.read(selectSyncState)).ownerUserId;
}

/**
 * Clears the cursor and marks every row pending. The next sync then merges this collection into the
 * account, which also heals a server that was restored from a database backup.
 */
export function setOwner(collection: Collection, ownerUserId: string | null): Promise<void> {
  return collection.commit(async (sql) => {
    await markAllPending(sql);
    await updateSyncState(sql, { ownerUserId, lastPulledAt: null });
    return { result: undefined, change: {} };
  });
}

/** Erases every row and custom cover, so that the next sync brings the account's own collection. */
export async function replaceOwner(
  { collection, covers }: { collection: Collection; covers: CoverLibrary },
  ownerUserId: string,
): Promise<void> {
  await collection.commit(async (sql) => {
    for (const table of [recordsTable, drawsTable, duplicateGroupsTable]) {
      await table.deleteAllRows(sql);
    }
    await updateSyncState(sql, { ownerUserId, lastPulledAt: null });
    return { result: undefined, change: 'everything' };
  });
  // The cover clean-up removes any file that fails here, because no record names it.
  await Promise.allSettled(
    [...covers.store.getState().hashes].map((hash) => covers.deleteCover(hash)),
  );
}
