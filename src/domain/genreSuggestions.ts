import { getGenreKey } from './genres';
import { foldText } from './text';

const SUGGESTION_LIMIT = 6;

/** Returns the `knownGenres` that contain `query` and are not selected, in their given order. */
export function suggestGenres(
  knownGenres: readonly string[],
  selectedGenres: readonly string[],
  query: string,
): string[] {
  const selectedKeys = new Set(selectedGenres.map(getGenreKey));
  const foldedQuery = foldText(query);
  return knownGenres
    .filter((genre) => !selectedKeys.has(getGenreKey(genre)))
    .filter((genre) => foldText(genre).includes(foldedQuery))
    .slice(0, SUGGESTION_LIMIT);
}
