import type { RecordIndex } from './collection';
import { clusterDuplicates, createResolutionIndex, hasCommonResolution } from './duplicateClusters';
import { compareMergePriority } from './duplicateGroup';
import { createDuplicateIndex } from './duplicateIndex';
import { getDuplicateKeys } from './duplicateKeys';
import type { VinylRecord } from './record';

/** Two or more suspected duplicates, with the record that a merge keeps first. */
export type OpenDuplicateGroup = readonly VinylRecord[];

/** Keeps its index between calls, so that a call after one edit does not read every record. */
export interface DuplicateDetector {
  /** Returns the same array until the records or the resolutions change. */
  getOpenGroups(source: RecordIndex): readonly OpenDuplicateGroup[];
  /** Returns the other records that `record` may duplicate, oldest first. It need not be stored. */
  findMatches(source: RecordIndex, record: VinylRecord): VinylRecord[];
}

export function createDuplicateDetector(): DuplicateDetector {
  const index = createDuplicateIndex();
  let cached: { source: RecordIndex; groups: OpenDuplicateGroup[] } | undefined;

  return {
    getOpenGroups(source) {
      const { records, duplicateGroups, mergeIndex } = source;
      if (cached?.source.records !== records || cached.source.duplicateGroups !== duplicateGroups) {
        index.update(records);
        const resolutions = createResolutionIndex(duplicateGroups, mergeIndex);
        cached = { source, groups: clusterDuplicates(index.getSharedBuckets(), resolutions) };
      }
      return cached.groups;
    },
    findMatches({ records, duplicateGroups, mergeIndex }, record) {
      index.update(records);
      const resolutions = createResolutionIndex(duplicateGroups, mergeIndex);
      return [...new Set(getDuplicateKeys(record).flatMap(index.getBucket))]
        .filter(
          ({ id }) =>
            id !== record.id &&
            !hasCommonResolution(resolutions.get(id), resolutions.get(record.id)),
        )
        .sort(compareMergePriority);
    },
  };
}
