import { findRecord, type CollectionSnapshot } from '@/domain/collection';
import { createResolution } from '@/domain/duplicateResolution';
import { createRecord, editRecord, type RecordChanges, type VinylRecord } from '@/domain/record';

import type { Collection } from './Collection';
import { findLiveRecords, writeMerge, writeResolutions } from './duplicateActions';
import { assertRecordCapacity, writeRecords } from './recordActions';

/** What the record form saves: every field of a new record, or the changed fields of a stored one. */
export interface RecordSubmission {
  recordId: string;
  isNew: boolean;
  fields: RecordChanges;
}

/** The user's answer to the duplicate check. */
export interface DuplicateDecision {
  status: 'merged' | 'notDuplicate';
  matchIds: readonly string[];
}

/** Returns the record as `submission` would store it. */
export function applySubmission(
  snapshot: CollectionSnapshot,
  { recordId, isNew, fields }: RecordSubmission,
  now: Date,
): VinylRecord {
  if (isNew) return createRecord(recordId, fields, now);
  const storedRecord = findRecord(snapshot, recordId);
  if (!storedRecord) throw new Error(`record ${recordId} does not exist`);
  return Object.keys(fields).length === 0 ? storedRecord : editRecord(storedRecord, fields, now);
}

/**
 * Stores the record and the decision in one transaction. Resolves to the record that the user now
 * has, which after a merge can be the match.
 */
export function saveRecord(
  collection: Collection,
  submission: RecordSubmission,
  decision?: DuplicateDecision,
): Promise<VinylRecord> {
  return collection.commit(async (sql, snapshot) => {
    const now = collection.clock();
    const record = applySubmission(snapshot, submission, now);
    const matches = findLiveRecords(snapshot, decision?.matchIds ?? []).filter(
      (match) => match.id !== record.id,
    );
    const isMerge = decision?.status === 'merged' && matches.length > 0;
    if (submission.isNew && !isMerge) assertRecordCapacity(snapshot, 1);
    const isUnchanged = record === snapshot.recordsById.get(record.id);
    const recordChange = await writeRecords(sql, isUnchanged ? [] : [record]);

    if (isMerge) {
      const { result, change } = await writeMerge(sql, snapshot, [record, ...matches], now);
      return { result: result.keptRecord, change: { ...change, recordIds: result.recordIds } };
    }
    const resolutions = matches.map((match) =>
      createResolution(snapshot.duplicateGroups, [record.id, match.id], 'notDuplicate', now),
    );
    return {
      result: record,
      change: { ...recordChange, ...(await writeResolutions(sql, resolutions)) },
    };
  });
}
