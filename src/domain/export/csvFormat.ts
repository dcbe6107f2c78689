import Papa from 'papaparse';

export const CSV_COLUMNS = [
  'artist',
  'title',
  'year',
  'genres',
  'format',
  'speed',
  'label',
  'catalogNo',
  'barcode',
  'favorite',
  'playCount',
  'lastPlayedAt',
] as const;

/**
 * Text that is exported behind an apostrophe, so that a spreadsheet does not run it as a formula.
 * Text that already looks escaped gets another one, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const GENRE_DELIMITER = ';';

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** A genre that contains the delimiter is quoted. */
export function joinGenres(genres: readonly string[]): string {
  return Papa.unparse([[...genres]], { delimiter: GENRE_DELIMITER });
}

export function splitGenres(cell: string): string[] {
  if (!cell.includes('"')) return cell.split(GENRE_DELIMITER);
  return Papa.parse<string[]>(cell, { delimiter: GENRE_DELIMITER }).data.flat();
}
