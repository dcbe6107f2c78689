import { createRecordIndex, type CollectionSnapshot, type RecordIndex } from '@/domain/collection';
import { listRestorableRecords } from '@/domain/deletion';
import { getHistoryTotals } from '@/domain/history';
import type { Timestamp } from '@/domain/time';

import type { Backup, BackupRows } from './Backup';

/** The counts that the user knows from the screens. */
export interface BackupSummary {
  crateCount: number;
  wishlistCount: number;
  deletedCount: number;
  /** As in History: draws that are not undone, of records that are not deleted. */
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
  drawCounts: ReadonlyMap<string, { drawCount: number }>,
  availableHashes: ReadonlySet<string>,
  now: Timestamp,
): BackupSummary {
  const crateCount = index.records.filter((record) => record.kind === 'crate').length;
  return {
    crateCount,
    wishlistCount: index.records.length - crateCount,
    deletedCount: listRestorableRecords(index.deletedRecords, now).length,
    drawCount: getHistoryTotals(index, drawCounts).playCount,
    coverCount: getCoverHashes(index, availableHashes).length,
  };
}

export function summarizeBackup(backup: Backup, now: Timestamp): BackupSummary {
  const drawCounts = new Map<string, { drawCount: number }>();
  for (const { recordId, undone } of backup.draws) {
    if (!undone)
      drawCounts.set(recordId, { drawCount: (drawCounts.get(recordId)?.drawCount ?? 0) + 1 });
  }
  return createSummary(
    indexBackupRows(backup),
    drawCounts,
    new Set(backup.covers.map(({ hash }) => hash)),
    now,
  );
}

export function summarizeCollection(
  snapshot: CollectionSnapshot,
  storedHashes: ReadonlySet<string>,
  now: Timestamp,
): BackupSummary {
  return createSummary(snapshot, snapshot.drawTotals, storedHashes, now);
}
