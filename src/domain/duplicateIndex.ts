import { getDuplicateKeys } from './duplicateKeys';
import type { VinylRecord } from './record';

/** Records by duplicate key. */
export interface DuplicateIndex {
  /** Computes keys only for records that are not the same objects as in the previous call. */
  update(records: readonly VinylRecord[]): void;
  getBucket(key: string): readonly VinylRecord[];
  /** The buckets with more than one record, in the order of their keys. */
  getSharedBuckets(): (readonly VinylRecord[])[];
}

interface RecordDifference {
  removed: ReadonlySet<VinylRecord>;
  added: readonly VinylRecord[];
}

/** An edit leaves both ends of the array as they were, and skipping them avoids two large sets. */
function diffRecords(
  previous: readonly VinylRecord[],
  current: readonly VinylRecord[],
): RecordDifference {
  let start = 0;
  let previousEnd = previous.length;
  let currentEnd = current.length;
  while (start < previousEnd && previous[start] === current[start]) start += 1;
  while (previousEnd > start && previous[previousEnd - 1] === current[currentEnd - 1]) {
    previousEnd -= 1;
    currentEnd -= 1;
  }

  const removed = new Set(previous.slice(start, previousEnd));
  const added = current.slice(start, currentEnd).filter((record) => !removed.delete(record));
  return { removed, added };
}

export function createDuplicateIndex(): DuplicateIndex {
  const buckets = new Map<string, VinylRecord[]>();
  const sharedKeys = new Set<string>();
  let indexedRecords: readonly VinylRecord[] = [];

  function getBucket(key: string): readonly VinylRecord[] {
    return buckets.get(key) ?? [];
  }

  function removeRecords(records: ReadonlySet<VinylRecord>): void {
    for (const key of new Set([...records].flatMap(getDuplicateKeys))) {
      const bucket = getBucket(key).filter((record) => !records.has(record));
      if (bucket.length > 0) buckets.set(key, bucket);
      else buckets.delete(key);
      if (bucket.length < 2) sharedKeys.delete(key);
    }
  }

  function addRecord(record: VinylRecord): void {
    for (const key of getDuplicateKeys(record)) {
      const bucket = buckets.get(key);
      if (bucket) {
        bucket.push(record);
        sharedKeys.add(key);
      } else {
        buckets.set(key, [record]);
      }
    }
  }

  return {
    update(records) {
      const { removed, added } = diffRecords(indexedRecords, records);
      removeRecords(removed);
      added.forEach(addRecord);
      indexedRecords = records;
    },
    getBucket,
    getSharedBuckets: () => [...sharedKeys].sort().map(getBucket),
  };
}
