import { z } from 'zod';

import { getGenreKey } from './genres';
import { RECORD_FORMATS, RECORD_SPEEDS, type VinylRecord } from './record';

export const drawFiltersSchema = z.object({
  yearFrom: z.int().nullable(),
  yearTo: z.int().nullable(),
  genres: z.array(z.string()),
  formats: z.array(z.enum(RECORD_FORMATS)),
  speeds: z.array(z.literal(RECORD_SPEEDS)),
  favoritesOnly: z.boolean(),
});

export type DrawFilters = z.infer<typeof drawFiltersSchema>;

export const NO_FILTERS: DrawFilters = {
  yearFrom: null,
  yearTo: null,
  genres: [],
  formats: [],
  speeds: [],
  favoritesOnly: false,
};

function hasYearFilter(filters: DrawFilters): boolean {
  return filters.yearFrom !== null || filters.yearTo !== null;
}

function matchesYears(year: number | null, filters: DrawFilters): boolean {
  if (!hasYearFilter(filters)) return true;
  if (year === null) return false;
  return year >= (filters.yearFrom ?? -Infinity) && year <= (filters.yearTo ?? Infinity);
}

/** A record must pass every filter, and passes a list filter by having any value on the list. */
export function filterRecords(
  records: readonly VinylRecord[],
  filters: DrawFilters,
): VinylRecord[] {
  const { formats, speeds, favoritesOnly } = filters;
  const genreKeys = new Set(filters.genres.map(getGenreKey));
  return records.filter(
    (record) =>
      (!favoritesOnly || record.favorite) &&
      matchesYears(record.year, filters) &&
      (formats.length === 0 || formats.includes(record.format)) &&
      (speeds.length === 0 || (record.speed !== null && speeds.includes(record.speed))) &&
      (genreKeys.size === 0 || record.genres.some((genre) => genreKeys.has(getGenreKey(genre)))),
  );
}
