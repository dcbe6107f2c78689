import type { Sql } from '@/database/Database';
import { recordsTable } from '@/database/records';
import { findRecord, type CollectionSnapshot } from '@/domain/collection';
import { getMergedIds } from '@/domain/duplicateGroup';
import {
  createRecord,
  editRecord,
  MAX_RECORD_COUNT,
  type RecordChanges,
  type VinylRecord,
} from '@/domain/record';
import type { Timestamp } from '@/domain/time';

import type { Collection } from './Collection';
import type { CollectionChange } from './readSnapshot';

export class RecordLimitError extends Error {
  constructor(recordCount: number) {
    super(`record count ${recordCount} exceeds the limit of ${MAX_RECORD_COUNT}`);
    this.name = 'RecordLimitError';
  }
}

export function assertRecordCapacity(snapshot: CollectionSnapshot, addedCount: number): void {
  const recordCount = snapshot.records.length + addedCount;
  if (recordCount > MAX_RECORD_COUNT) throw new RecordLimitError(recordCount);
}

/** Stores locally made records inside a commit and returns the change to report. */
export async function writeRecords(
  sql: Sql,
  records: readonly VinylRecord[],
): Promise<CollectionChange> {
  await recordsTable.upsertRows(sql, records, 'local');
  return { recordIds: records.map((record) => record.id) };
}

export function addRecord(collection: Collection, fields: RecordChanges): Promise<VinylRecord> {
  return collection.commit(async (sql, snapshot) => {
    assertRecordCapacity(snapshot, 1);
    const record = createRecord(collection.createId(), fields, collection.clock());
    return { result: record, change: await writeRecords(sql, [record]) };
  });
}

/**
 * Changes only the given fields of the stored record. `changes` can be a function of that record,
 * for an edit that depends on its state at the time of the write.
 */
export function updateRecord(
  collection: Collection,
  recordId: string,
  changes: RecordChanges | ((record: VinylRecord) => RecordChanges),
): Promise<VinylRecord> {
  return collection.commit(async (sql, snapshot) => {
    const record = findRecord(snapshot, recordId);
    if (!record) throw new Error(`record ${recordId} does not exist`);

    const fields = typeof changes === 'function' ? changes(record) : changes;
    if (Object.keys(fields).length === 0) return { result: record, change: {} };

    const edited = editRecord(record, fields, collection.clock());
    return { result: edited, change: await writeRecords(sql, [edited]) };
  });
}

export function setFavorite(
  collection: Collection,
  recordId: string,
  favorite: boolean,
): Promise<VinylRecord> {
  return updateRecord(collection, recordId, { favorite });
}

export function excludeRecord(
  collection: Collection,
  recordId: string,
  excludedUntil: Timestamp,
): Promise<VinylRecord> {
  return updateRecord(collection, recordId, { excludedUntil });
}

export function clearExclusion(collection: Collection, recordId: string): Promise<VinylRecord> {
  return updateRecord(collection, recordId, { excludedUntil: null });
}

export function moveRecordToCrate(collection: Collection, recordId: string): Promise<VinylRecord> {
  return updateRecord(collection, recordId, { kind: 'crate' });
}

export function moveRecordToWishlist(
  collection: Collection,
  recordId: string,
): Promise<VinylRecord> {
  return updateRecord(collection, recordId, { kind: 'wishlist' });
}

/** Covers merged-away rows too: one that stayed undeleted would become the kept record. */
function setDeleted(collection: Collection, recordId: string, isDeleted: boolean): Promise<void> {
  return collection.commit(async (sql, snapshot) => {
    const now = collection.clock();
    const records = getMergedIds(snapshot.mergeIndex, recordId)
      .flatMap((id) => snapshot.recordsById.get(id) ?? [])
      .map((record) =>
        editRecord(record, { deletedAt: isDeleted ? now.toISOString() : null }, now),
      );
    if (records.length === 0) throw new Error(`record ${recordId} does not exist`);
    return { result: undefined, change: await writeRecords(sql, records) };
  });
}

export function deleteRecord(collection: Collection, recordId: string): Promise<void> {
  return setDeleted(collection, recordId, true);
}

export function restoreRecord(collection: Collection, recordId: string): Promise<void> {
  return setDeleted(collection, recordId, false);
}
