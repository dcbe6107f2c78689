import { CSV_COLUMNS } from '../export/csvFormat';
import { foldText } from '../text';

/** The header names of each field as `createHeaderKey` spells them, the preferred one first. */
const HEADER_KEYS = {
  artist: `artist artists artistname albumartist band bandname artistband performer interpret
    kunstler artiste artista artiest`,
  title: `title albumtitle album albumname recordtitle releasetitle recordname titel titre titulo
    titolo`,
  year: `originalreleaseyear originalyear originalreleasedate year releaseyear yearreleased
    yearofrelease released releasedate datereleased release jahr annee ano anno jaar`,
  genres: 'genres genre style styles genero genere',
  format: 'format formato formaat medium media type',
  speed: 'speed rpm speedrpm collectionspeed',
  label: 'label labels recordlabel',
  catalogNo: `catalogno catalog catalognumber catalogueno catalogue cataloguenumber catno cat
    catnumber`,
  barcode: 'barcode upc ean upcean eanupc',
  notes: 'notes note collectionnotes comments comment',
  favorite: 'favorite favourite fav',
  playCount: 'playcount plays timesplayed',
  lastPlayedAt: 'lastplayedat lastplayed lastplayeddate',
  createdAt: 'dateadded addeddate added createdat',
  kind: 'collectionstatus kind status',
  releaseId: 'discogsreleaseid discogsid releaseid',
};

export type ImportField = keyof typeof HEADER_KEYS;

export const IMPORT_FIELDS = Object.keys(HEADER_KEYS) as ImportField[];
export const REQUIRED_FIELDS: readonly ImportField[] = ['artist', 'title'];

/** The column indexes of each field. A row's value comes from the first of them that has one. */
export type ColumnMapping = Partial<Record<ImportField, readonly number[]>>;

/** The program that wrote the file, whose conventions its cells follow. */
export type CsvDialect = 'sleevepick' | 'discogs' | 'spreadsheet';

/** Ignores case, accents, spaces and punctuation. */
export function createHeaderKey(header: string): string {
  return foldText(header).replace(/[\s!-/:-@[-`{-~]/g, '');
}

export function matchColumns(headers: readonly string[]): ColumnMapping {
  const keys = headers.map(createHeaderKey);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const indexes = HEADER_KEYS[field]
      .split(/\s+/)
      .map((key) => keys.indexOf(key))
      .filter((index) => index >= 0);
    // CLZ fills its original release year for only some records.
    if (indexes.length > 0) mapping[field] = field === 'year' ? indexes : indexes.slice(0, 1);
  }

  // A Discogs wantlist has the date added in a last column without a name.
  const dateIndex = keys.indexOf('notes') + 1;
  if (isDiscogsWantlist(headers) && !keys[dateIndex]) mapping.createdAt ??= [dateIndex];
  return mapping;
}

function hasHeaders(headers: readonly string[], expectedHeaders: readonly string[]): boolean {
  const keys = headers.map(createHeaderKey);
  return expectedHeaders.every((header) => keys.includes(createHeaderKey(header)));
}

export function detectDialect(headers: readonly string[]): CsvDialect {
  if (hasHeaders(headers, CSV_COLUMNS)) return 'sleevepick';
  return hasHeaders(headers, ['release_id']) ? 'discogs' : 'spreadsheet';
}

export function isDiscogsWantlist(headers: readonly string[]): boolean {
  return (
    hasHeaders(headers, ['Catalog#', 'Rating', 'Released', 'release_id', 'Notes']) &&
    !hasHeaders(headers, ['CollectionFolder'])
  );
}

/** Gives column `index` to `field` alone. A null `index` leaves the field without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  index: number | null,
): ColumnMapping {
  const assigned: ColumnMapping = {};
  for (const otherField of IMPORT_FIELDS) {
    const indexes = mapping[otherField]?.filter((otherIndex) => otherIndex !== index) ?? [];
    if (otherField !== field && indexes.length > 0) assigned[otherField] = indexes;
  }
  if (index !== null) assigned[field] = [index];
  return assigned;
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return REQUIRED_FIELDS.every((field) => mapping[field] !== undefined);
}
