import { selectSyncState } from '@/database/syncState';
import type { CollectionSnapshot } from '@/domain/collection';
import type { ImportedRecord } from '@/domain/import/importResult';
import { selectNewRecords } from '@/domain/import/newRecords';
import { editRecord, type VinylRecord } from '@/domain/record';

import type { Collection } from '../collection/Collection';
import { assertRecordCapacity, writeRecords } from '../collection/recordActions';
import { runBatchedTask } from './runBatchedTask';

const WRITE_BATCH_SIZE = 1000;

/**
 * A record from a JSON export keeps its id unless draws or merges refer to that id. It gets a new
 * one in a synced collection too, where the server may hold a later deletion under the old one.
 */
function createIdAssigner(
  collection: Collection,
  snapshot: CollectionSnapshot,
  isSynced: boolean,
): (record: ImportedRecord) => VinylRecord {
  const now = collection.clock().toISOString();
  const keptIds = new Set<string>();
  const usedIdSets = [keptIds, snapshot.recordsById, snapshot.drawTotals, snapshot.mergeIndex];

  return (record) => {
    const id = record.id?.toLowerCase();
    if (id === undefined || isSynced || usedIdSets.some((usedIds) => usedIds.has(id))) {
      return { ...record, id: collection.createId(), updatedAt: now };
    }
    keptIds.add(id);
    return { ...record, id, updatedAt: record.updatedAt < now ? record.updatedAt : now };
  };
}

/** Adds those of `records` that the collection does not have, all or none, and returns them. */
export function importRecords(
  collection: Collection,
  records: readonly ImportedRecord[],
  onProgress?: (fraction: number) => void,
): Promise<VinylRecord[]> {
  return collection.commit(async (sql, snapshot) => {
    // The preview's selection is not reused, because a sync may have added records since.
    const newRecords = await runBatchedTask(selectNewRecords(records, snapshot));
    assertRecordCapacity(snapshot, newRecords.length);

    const { ownerUserId } = await selectSyncState(sql);
    const assignId = createIdAssigner(collection, snapshot, ownerUserId !== null);
    const addedRecords: VinylRecord[] = [];
    for (let start = 0; start < newRecords.length; start += WRITE_BATCH_SIZE) {
      const batch = newRecords.slice(start, start + WRITE_BATCH_SIZE).map(assignId);
      await writeRecords(sql, batch);
      addedRecords.push(...batch);
      onProgress?.(addedRecords.length / newRecords.length);
    }
    return { result: addedRecords, change: { recordIds: addedRecords.map(({ id }) => id) } };
  });
}

/** Moves the records of an import to Recently deleted. */
export function undoImport(collection: Collection, recordIds: readonly string[]): Promise<void> {
  return collection.commit(async (sql, snapshot) => {
    const now = collection.clock();
    const records = recordIds
      .flatMap((id) => snapshot.recordsById.get(id) ?? [])
      .map((record) => editRecord(record, { deletedAt: now.toISOString() }, now));
    return { result: undefined, change: await writeRecords(sql, records) };
  });
}
