import type { VinylRecord } from './record';

export interface GenreCount {
  genre: string;
  recordCount: number;
}

/** Two genres are the same when their keys are equal. */
export function getGenreKey(genre: string): string {
  return genre.toLowerCase();
}

/** Keeps the first spelling of each genre. */
export function removeRepeatedGenres(genres: readonly string[]): string[] {
  const keys = genres.map(getGenreKey);
  return genres.filter((genre, index) => keys.indexOf(getGenreKey(genre)) === index);
}

/** Returns every genre of `records`, the most frequent first. */
export function countGenres(records: readonly VinylRecord[]): GenreCount[] {
  const countsByKey = new Map<string, GenreCount>();
  for (const record of records) {
    for (const genre of record.genres) {
      const key = getGenreKey(genre);
      const count = countsByKey.get(key);
      if (count) count.recordCount += 1;
      else countsByKey.set(key, { genre, recordCount: 1 });
    }
  }
  return [...countsByKey.values()].sort(
    (first, second) =>
      second.recordCount - first.recordCount || first.genre.localeCompare(second.genre),
  );
}
