import memoizeOne from 'memoize-one';

import { isExcluded } from './exclusion';
import { filterRecords, type DrawFilters } from './filters';
import { isDraft, type VinylRecord } from './record';
import type { Timestamp } from './time';

export type EmptyPoolReason = 'emptyCrate' | 'noMatch' | 'allExcluded';

export interface DrawPool {
  /** The records that the next draw can choose. */
  candidates: readonly VinylRecord[];
  /** Why `candidates` is empty, or null when it is not. */
  emptyReason: EmptyPoolReason | null;
  /** The number of eligible records when the previous pick is counted too. */
  matchCount: number;
}

// Records and filters rarely change between two draws, so both passes keep their last result.
export const getDrawableRecords = memoizeOne((records: readonly VinylRecord[]): VinylRecord[] =>
  records.filter(
    (record) => record.kind === 'crate' && record.deletedAt === null && !isDraft(record),
  ),
);
const getMatchingRecords = memoizeOne(filterRecords);

function getEmptyReason(drawable: readonly VinylRecord[], now: Timestamp): EmptyPoolReason {
  if (drawable.length === 0) return 'emptyCrate';
  return drawable.every((record) => isExcluded(record, now)) ? 'allExcluded' : 'noMatch';
}

/** The previous pick is a candidate only when no other record is eligible. */
export function getDrawPool(
  records: readonly VinylRecord[],
  filters: DrawFilters,
  previousRecordId: string | null,
  now: Timestamp,
): DrawPool {
  const drawable = getDrawableRecords(records);
  const matching = getMatchingRecords(drawable, filters);
  const eligible = matching.filter((record) => !isExcluded(record, now));
  return {
    candidates:
      eligible.length > 1 ? eligible.filter((record) => record.id !== previousRecordId) : eligible,
    emptyReason: eligible.length === 0 ? getEmptyReason(drawable, now) : null,
    matchCount: eligible.length,
  };
}
