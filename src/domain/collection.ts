import type { Draw } from './draw';
import {
  createMergeIndex,
  getKeptRecordId,
  getMergedIds,
  type DuplicateGroup,
  type MergeIndex,
} from './duplicateGroup';
import { getDrawPool, type DrawPool } from './eligibility';
import type { DrawFilters } from './filters';
import type { VinylRecord } from './record';
import { getLaterTimestamp, type Timestamp } from './time';

/** The draws of one record id that are not undone. */
export interface DrawTotal {
  drawCount: number;
  lastDrawnAt: Timestamp;
}

/** The part of the collection that a draw or an undo leaves unchanged. */
export interface RecordIndex {
  /** Every stored row, including deleted and merged-away records. */
  recordsById: ReadonlyMap<string, VinylRecord>;
  duplicateGroups: readonly DuplicateGroup[];
  mergeIndex: MergeIndex;
  /** The crate and the wishlist as the user sees them, in no particular order. */
  records: readonly VinylRecord[];
  deletedRecords: readonly VinylRecord[];
}

export interface DrawSummary {
  drawTotals: ReadonlyMap<string, DrawTotal>;
  /** The `UNDO_LIMIT` latest draws, newest first, including undone ones. */
  recentDraws: readonly Draw[];
  /** The latest draw that is not undone. */
  currentDraw: Draw | null;
  /** When the record of `currentDraw` was last drawn before that draw. */
  priorDrawnAt: Timestamp | null;
}

/** An immutable copy of what the screens need from the database. */
export interface CollectionSnapshot extends RecordIndex, DrawSummary {}

export type PlaySource = Pick<CollectionSnapshot, 'recordsById' | 'mergeIndex' | 'drawTotals'>;

export function createRecordIndex(
  recordsById: ReadonlyMap<string, VinylRecord>,
  duplicateGroups: readonly DuplicateGroup[],
): RecordIndex {
  const mergeIndex = createMergeIndex(duplicateGroups, recordsById);
  const keptRecords = Array.from(recordsById.values()).filter(
    (record) => getKeptRecordId(mergeIndex, record.id) === record.id,
  );
  return {
    recordsById,
    duplicateGroups,
    mergeIndex,
    records: keptRecords.filter((record) => record.deletedAt === null),
    deletedRecords: keptRecords.filter((record) => record.deletedAt !== null),
  };
}

/** Returns the record that stands for `recordId` after merges. It can be a deleted one. */
export function findRecord(
  index: Pick<RecordIndex, 'recordsById' | 'mergeIndex'>,
  recordId: string,
): VinylRecord | null {
  return index.recordsById.get(getKeptRecordId(index.mergeIndex, recordId)) ?? null;
}

/** Imported plays plus draws that are not undone, for `record` and all merged into it. */
export function getPlayCount(source: PlaySource, record: VinylRecord): number {
  const mergedIds = source.mergeIndex.get(record.id);
  if (!mergedIds) {
    return record.importedPlayCount + (source.drawTotals.get(record.id)?.drawCount ?? 0);
  }
  return mergedIds.reduce(
    (sum, id) =>
      sum +
      (source.recordsById.get(id)?.importedPlayCount ?? 0) +
      (source.drawTotals.get(id)?.drawCount ?? 0),
    0,
  );
}

function getImportedLastPlayedAt(source: PlaySource, record: VinylRecord): Timestamp | null {
  return getMergedIds(source.mergeIndex, record.id)
    .map((id) => source.recordsById.get(id)?.importedLastPlayedAt ?? null)
    .reduce(getLaterTimestamp, null);
}

export function getLastPlayedAt(source: PlaySource, record: VinylRecord): Timestamp | null {
  return getMergedIds(source.mergeIndex, record.id)
    .map((id) => source.drawTotals.get(id)?.lastDrawnAt ?? null)
    .reduce(getLaterTimestamp, getImportedLastPlayedAt(source, record));
}

/** Returns the pick, or null when there is none or it has left the crate. */
export function getCurrentRecord(snapshot: CollectionSnapshot): VinylRecord | null {
  const record = snapshot.currentDraw && findRecord(snapshot, snapshot.currentDraw.recordId);
  return record?.kind === 'crate' && record.deletedAt === null ? record : null;
}

/** Returns when the pick was played before the draw that picked it. */
export function getPriorPlayedAt(snapshot: CollectionSnapshot): Timestamp | null {
  const record = getCurrentRecord(snapshot);
  if (!record) return null;
  return getLaterTimestamp(snapshot.priorDrawnAt, getImportedLastPlayedAt(snapshot, record));
}

export function getNextDrawPool(
  snapshot: CollectionSnapshot,
  filters: DrawFilters,
  now: Timestamp,
): DrawPool {
  return getDrawPool(snapshot.records, filters, getCurrentRecord(snapshot)?.id ?? null, now);
}
