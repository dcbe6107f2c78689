import { endOfDay } from 'date-fns/endOfDay';

import type { VinylRecord } from './record';
import type { Timestamp } from './time';

export const INDEFINITE_EXCLUSION: Timestamp = '9999-12-31T23:59:59.999Z';

/** Returns the last millisecond of `lastDay` in the device's time zone. */
export function getExclusionEnd(lastDay: Date): Timestamp {
  return endOfDay(lastDay).toISOString();
}

/** Expiry is this comparison alone: clearing the field would overwrite edits from other devices. */
export function isExcluded(record: VinylRecord, now: Timestamp): boolean {
  return record.excludedUntil !== null && record.excludedUntil >= now;
}
