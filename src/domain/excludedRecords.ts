import { isExcluded } from './exclusion';
import type { VinylRecord } from './record';
import type { Timestamp } from './time';

/** Returns the crate records that are excluded at `now`, the earliest end first. */
export function listExcludedRecords(
  records: readonly VinylRecord[],
  now: Timestamp,
): VinylRecord[] {
  return records
    .filter((record) => record.kind === 'crate' && isExcluded(record, now))
    .sort(
      (first, second) =>
        Date.parse(first.excludedUntil ?? now) - Date.parse(second.excludedUntil ?? now),
    );
}
