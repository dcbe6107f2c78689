import { createCollationKeys, type CompareCharacters } from './collation';
import type { VinylRecord } from './record';
import { cacheByRecord } from './recordCache';
import { createSortKey } from './text';

export const SORT_FIELDS = ['artist', 'title', 'year', 'createdAt', 'playCount'] as const;
export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

export type SortField = (typeof SORT_FIELDS)[number];
export type SortDirection = (typeof SORT_DIRECTIONS)[number];
export type NameField = Extract<SortField, 'artist' | 'title'>;

export interface SortOrder {
  field: SortField;
  direction: SortDirection;
}

export interface SortSources {
  compareCharacters: CompareCharacters;
  getPlayCount: (record: VinylRecord) => number;
}

/** Null is a missing value. */
type SortValue = string | number | null;

interface SortEntry {
  record: VinylRecord;
  value: SortValue;
  names: Record<NameField, string>;
}

export const getSortKeys = cacheByRecord(({ artist, title }): Record<NameField, string> => ({
  artist: createSortKey(artist),
  title: createSortKey(title),
}));

export function isNameField(field: SortField): field is NameField {
  return field === 'artist' || field === 'title';
}

function getSortValues(
  records: readonly VinylRecord[],
  field: SortField,
  { compareCharacters, getPlayCount }: SortSources,
): SortValue[] {
  if (isNameField(field)) {
    const sortKeys = records.map((record) => getSortKeys(record)[field]);
    return createCollationKeys(sortKeys, compareCharacters).map((key) => key || null);
  }
  if (field === 'playCount') return records.map(getPlayCount);
  return records.map((record) => record[field]);
}

/** `sign` is -1 for a descending order. A missing value comes last in either. */
function compareValues(first: SortValue, second: SortValue, sign: number): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -sign : sign;
}

/** Ties go by year, then title. Artist and id make the order the same on every device. */
function compareTies(first: SortEntry, second: SortEntry): number {
  return (
    compareValues(first.record.year, second.record.year, 1) ||
    compareValues(first.names.title, second.names.title, 1) ||
    compareValues(first.names.artist, second.names.artist, 1) ||
    compareValues(first.record.id, second.record.id, 1)
  );
}

export function sortRecords(
  records: readonly VinylRecord[],
  { field, direction }: SortOrder,
  sources: SortSources,
): VinylRecord[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const values = getSortValues(records, field, sources);
  return records
    .map((record, index) => ({ record, value: values[index] ?? null, names: getSortKeys(record) }))
    .sort(
      (first, second) =>
        compareValues(first.value, second.value, sign) || compareTies(first, second),
    )
    .map(({ record }) => record);
}
