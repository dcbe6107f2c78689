import type { VinylRecord } from './record';
import type { Timestamp } from './time';

export const DUPLICATE_STATUSES = ['open', 'merged', 'notDuplicate'] as const;

export type DuplicateStatus = (typeof DUPLICATE_STATUSES)[number];

/**
 * A stored resolution of suspected duplicates. Unresolved groups are computed and never stored,
 * so the status `open` marks a resolution that was withdrawn.
 */
export interface DuplicateGroup {
  id: string;
  recordIds: string[];
  status: DuplicateStatus;
  resolvedAt: Timestamp;
}

/** Maps the id of each merged record to all ids merged with it, the kept record's first. */
export type MergeIndex = ReadonlyMap<string, readonly string[]>;

/** Orders records so that the one a merge keeps comes first: the oldest that is not deleted. */
export function compareMergePriority(first: VinylRecord, second: VinylRecord): number {
  const deletionOrder = Number(first.deletedAt !== null) - Number(second.deletedAt !== null);
  if (deletionOrder !== 0) return deletionOrder;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/**
 * Joins merges that share a record. A merge rewrites no draw and removes no row, so a draw that
 * an offline device made of a merged-away record still counts for the kept one.
 */
export function createMergeIndex(
  groups: readonly DuplicateGroup[],
  recordsById: ReadonlyMap<string, VinylRecord>,
): MergeIndex {
  const idSets = new Map<string, Set<string>>();
  for (const group of groups) {
    if (group.status !== 'merged') continue;
    const joinedIds = new Set(group.recordIds.flatMap((id) => [...(idSets.get(id) ?? [id])]));
    for (const id of joinedIds) idSets.set(id, joinedIds);
  }

  const index = new Map<string, string[]>();
  for (const idSet of new Set(idSets.values())) {
    const ids = [...idSet].sort();
    const storedRecords = ids.flatMap((id) => recordsById.get(id) ?? []).sort(compareMergePriority);
    const purgedIds = ids.filter((id) => !recordsById.has(id));
    const orderedIds = [...storedRecords.map((record) => record.id), ...purgedIds];
    for (const id of ids) index.set(id, orderedIds);
  }
  return index;
}

/** Returns `recordId` and every id merged with it, the kept record's first. */
export function getMergedIds(mergeIndex: MergeIndex, recordId: string): readonly string[] {
  return mergeIndex.get(recordId) ?? [recordId];
}

export function getKeptRecordId(mergeIndex: MergeIndex, recordId: string): string {
  return mergeIndex.get(recordId)?.[0] ?? recordId;
}
