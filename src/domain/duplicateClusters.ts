import {
  compareMergePriority,
  getKeptRecordId,
  type DuplicateGroup,
  type MergeIndex,
} from './duplicateGroup';
import type { VinylRecord } from './record';

/** Maps a record id to the ids of the `notDuplicate` resolutions that name it. */
export type ResolutionIndex = ReadonlyMap<string, ReadonlySet<string>>;

interface Cluster {
  records: VinylRecord[];
  resolutionIds: Set<string>;
}

/** A kept record inherits the resolutions of the records merged into it. */
export function createResolutionIndex(
  groups: readonly DuplicateGroup[],
  mergeIndex: MergeIndex,
): ResolutionIndex {
  const index = new Map<string, Set<string>>();
  for (const group of groups) {
    if (group.status !== 'notDuplicate') continue;
    for (const recordId of group.recordIds) {
      const keptId = getKeptRecordId(mergeIndex, recordId);
      index.set(keptId, (index.get(keptId) ?? new Set<string>()).add(group.id));
    }
  }
  return index;
}

export function hasCommonResolution(
  firstIds: ReadonlySet<string> | undefined,
  secondIds: ReadonlySet<string> | undefined,
): boolean {
  if (!firstIds || !secondIds) return false;
  for (const id of firstIds) if (secondIds.has(id)) return true;
  return false;
}

/**
 * Joins the records of each bucket into groups, and groups that share a record into one. A group
 * never holds two records that were resolved as different, so merging it cannot overrule the user.
 * Each group has the record that a merge keeps first.
 */
export function clusterDuplicates(
  buckets: readonly (readonly VinylRecord[])[],
  resolutions: ResolutionIndex,
): VinylRecord[][] {
  const clusters = new Map<VinylRecord, Cluster>();

  function getCluster(record: VinylRecord): Cluster {
    let cluster = clusters.get(record);
    if (!cluster) {
      cluster = { records: [record], resolutionIds: new Set(resolutions.get(record.id)) };
      clusters.set(record, cluster);
    }
    return cluster;
  }

  function joinClusters(first: Cluster, second: Cluster): void {
    if (first === second) return;
    if (first.records.length < second.records.length) return joinClusters(second, first);
    for (const record of second.records) {
      first.records.push(record);
      clusters.set(record, first);
    }
    for (const id of second.resolutionIds) first.resolutionIds.add(id);
  }

  for (const bucket of buckets) {
    // Records with the same resolutions accept the same partners, so one of them stands for all.
    const representatives = new Map<string, VinylRecord>();
    for (const record of [...bucket].sort(compareMergePriority)) {
      const cluster = getCluster(record);
      const partner = [...representatives.values()]
        .map(getCluster)
        .find(
          (other) =>
            other === cluster || !hasCommonResolution(cluster.resolutionIds, other.resolutionIds),
        );
      const signature = [...cluster.resolutionIds].join();
      if (partner) joinClusters(partner, cluster);
      else if (!representatives.has(signature)) representatives.set(signature, record);
    }
  }

  return [...new Set(clusters.values())]
    .filter(({ records }) => records.length > 1)
    .map(({ records }) => records.sort(compareMergePriority));
}
