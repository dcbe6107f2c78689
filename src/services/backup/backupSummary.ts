import { createRecordIndex, type CollectionSnapshot, type RecordIndex } from '@/domain/collection';

import type { Backup, BackupRows } from './Backup';

/** The counts that the user knows from the screens. */
export interface BackupSummary {
  crateCount: number;
  wishlistCount: number;
  deletedCount: number;
  /** Draws that are not undone. */
  drawCount: number;
  coverCount: number;
}

export function indexBackupRows({ records, duplicateGroups }: BackupRows): RecordIndex {
  return createRecordIndex(new Map(records.map((record) => [record.id, record])), duplicateGroups);
}

/** Returns the distinct custom covers of `index` that are among `availableHashes`. */
export function getCoverHashes(index: RecordIndex, availableHashes: ReadonlySet<string>): string[] {
  const hashes = new Set(Array.from(index.recordsById.values(), (row) => row.customCoverHash));
  return [...availableHashes].filter((hash) => hashes.has(hash));
}

function createSummary(
  index: RecordIndex,
  drawCount: number,
  availableHashes: ReadonlySet<string>,
): BackupSummary {
  const crateCount = index.records.filter((record) => record.kind === 'crate').length;
  return {
    crateCount,
    wishlistCount: index.records.length - crateCount,
    deletedCount: index.deletedRecords.length,
    drawCount,
    coverCount: getCoverHashes(index, availableHashes).length,
  };
}

export function summarizeBackup(backup: Backup): BackupSummary {
  return createSummary(
    indexBackupRows(backup),
    backup.draws.filter((draw) => !draw.undone).length,
    new Set(backup.covers.map(({ hash }) => hash)),
  );
}

export function summarizeCollection(
  snapshot: CollectionSnapshot,
  storedHashes: ReadonlySet<string>,
): BackupSummary {
  const drawCount = [...snapshot.drawTotals.values()].reduce(
    (sum, total) => sum + total.drawCount,
    0,
  );
  return createSummary(snapshot, drawCount, storedHashes);
}
