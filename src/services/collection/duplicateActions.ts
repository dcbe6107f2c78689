import type { Sql } from '@/database/Database';
import { duplicateGroupsTable } from '@/database/duplicateGroups';
import { findRecord, type CollectionSnapshot } from '@/domain/collection';
import type { DuplicateGroup, DuplicateStatus } from '@/domain/duplicateGroup';
import { createResolution } from '@/domain/duplicateResolution';
import { getDifferingFields, planMerge } from '@/domain/mergePlan';
import { editRecord, type VinylRecord } from '@/domain/record';

import type { Collection } from './Collection';
import type { CollectionChange } from './readSnapshot';
import { writeRecords } from './recordActions';

/** A stored merge, with what `undoMerge` needs. */
export interface Merge {
  recordIds: readonly string[];
  keptRecord: VinylRecord;
  /** The kept record as it was before the merge. */
  previousRecord: VinylRecord;
}

/** Stores locally made resolutions inside a commit and returns the change to report. */
export async function writeResolutions(
  sql: Sql,
  groups: readonly DuplicateGroup[],
): Promise<CollectionChange> {
  await duplicateGroupsTable.upsertRows(sql, groups, 'local');
  return { hasGroupChanges: groups.length > 0 };
}

/** Returns the records that stand for `recordIds` now, leaving out deleted ones. */
export function findLiveRecords(
  snapshot: CollectionSnapshot,
  recordIds: readonly string[],
): VinylRecord[] {
  const records = new Set(recordIds.flatMap((id) => findRecord(snapshot, id) ?? []));
  return [...records].filter((record) => record.deletedAt === null);
}

/** Merges `records` inside a commit. */
export async function writeMerge(
  sql: Sql,
  snapshot: CollectionSnapshot,
  records: readonly VinylRecord[],
  now: Date,
): Promise<{ result: Merge; change: CollectionChange }> {
  if (records.length < 2) throw new Error(`a merge needs 2 records, got ${records.length}`);
  const recordIds = records.map((record) => record.id);
  const { keptRecord: previousRecord, changes } = planMerge(records);
  const isChanged = Object.keys(changes).length > 0;
  const keptRecord = isChanged ? editRecord(previousRecord, changes, now) : previousRecord;
  const resolution = createResolution(snapshot.duplicateGroups, recordIds, 'merged', now);
  return {
    result: { recordIds, keptRecord, previousRecord },
    change: {
      ...(await writeRecords(sql, isChanged ? [keptRecord] : [])),
      ...(await writeResolutions(sql, [resolution])),
    },
  };
}

export function mergeRecords(collection: Collection, recordIds: readonly string[]): Promise<Merge> {
  return collection.commit((sql, snapshot) =>
    writeMerge(sql, snapshot, findLiveRecords(snapshot, recordIds), collection.clock()),
  );
}

/** Reverts the fields that `merge` changed and nothing has changed since. Null when there are none. */
function revertRecord(merge: Merge, storedRecord: VinylRecord, now: Date): VinylRecord | null {
  const { id, createdAt, updatedAt, ...previousFields } = merge.previousRecord;
  const laterChanges = getDifferingFields(merge.keptRecord, storedRecord);
  const entries = Object.entries(getDifferingFields(merge.keptRecord, previousFields)).filter(
    ([field]) => !(field in laterChanges),
  );
  return entries.length > 0 ? editRecord(storedRecord, Object.fromEntries(entries), now) : null;
}

export function undoMerge(collection: Collection, merge: Merge): Promise<void> {
  return collection.commit(async (sql, snapshot) => {
    const now = collection.clock();
    const storedRecord = snapshot.recordsById.get(merge.keptRecord.id);
    const reverted = storedRecord && revertRecord(merge, storedRecord, now);
    const resolution = createResolution(snapshot.duplicateGroups, merge.recordIds, 'open', now);
    const change = {
      ...(await writeRecords(sql, reverted ? [reverted] : [])),
      ...(await writeResolutions(sql, [resolution])),
    };
    return { result: undefined, change };
  });
}

function setResolutionStatus(
  collection: Collection,
  recordIds: readonly string[],
  status: DuplicateStatus,
): Promise<void> {
  return collection.commit(async (sql, { duplicateGroups }) => {
    const resolution = createResolution(duplicateGroups, recordIds, status, collection.clock());
    return { result: undefined, change: await writeResolutions(sql, [resolution]) };
  });
}

/** Resolves every pair among `recordIds` as different records. */
export function markNotDuplicate(
  collection: Collection,
  recordIds: readonly string[],
): Promise<void> {
  return setResolutionStatus(collection, recordIds, 'notDuplicate');
}

export function withdrawResolution(
  collection: Collection,
  recordIds: readonly string[],
): Promise<void> {
  return setResolutionStatus(collection, recordIds, 'open');
}
