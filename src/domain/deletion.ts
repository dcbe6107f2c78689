import { millisecondsInDay } from 'date-fns/constants';

import type { VinylRecord } from './record';
import type { Timestamp } from './time';

/** How long a deleted record can be restored. The server keeps its content equally long. */
export const RETENTION_DAYS = 30;

/**
 * Returns the started days for which a deleted `record` can still be restored, from 0 to
 * `RETENTION_DAYS`. The upper bound applies to a deletion from a device whose clock is ahead.
 */
export function getRemainingDays(record: VinylRecord, now: Timestamp): number {
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(record.deletedAt ?? now));
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay));
}

export function isDeletionExpired(record: VinylRecord, now: Timestamp): boolean {
  return getRemainingDays(record, now) === 0;
}

/** Returns the records that can still be restored, the latest deletion first. */
export function listRestorableRecords(
  deletedRecords: readonly VinylRecord[],
  now: Timestamp,
): VinylRecord[] {
  return deletedRecords
    .filter((record) => !isDeletionExpired(record, now))
    .sort(
      (first, second) => Date.parse(second.deletedAt ?? now) - Date.parse(first.deletedAt ?? now),
    );
}
