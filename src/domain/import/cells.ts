import { normalizeBarcode, removeBarcodeSeparators } from '../barcode';
import { splitGenres, unescapeFormula } from '../export/csvFormat';
import { removeRepeatedGenres } from '../genres';
import type { RecordKind } from '../record';
import { isAscii } from '../text';
import { createHeaderKey, type CsvDialect, type ImportField } from './columns';

const EMPTY_TEXT_PATTERN = /^(?:#?n\/a|na|null|nan|[-–—?]+)$/i;
const EMPTY_VALUE_PATTERN = /^(?:none|unknown|never|0+(?:\.0+)?|0000-00-00(?: 00:00:00)?)$/i;
const TEXT_FIELDS: readonly ImportField[] = ['genres', 'label', 'catalogNo', 'notes'];

/** How a spreadsheet is made to keep leading zeros: `="0123"`. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)[.,](\d+)E\+(\d+)$/i;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
/** A comma separates genres, except inside Discogs' "Folk, World, & Country". */
const GENRE_SEPARATOR_PATTERN = /[;|]|,(?! ?(?:world, ?& ?country|& ?country))/i;

/** Writes out `2.004E+03`, but not `7.56782E+10`, whose last digits are lost. */
function expandExactExponent(text: string): string {
  const match = SCIENTIFIC_NOTATION_PATTERN.exec(text);
  if (!match) return text;
  const [, firstDigit, decimals = '', exponent] = match;
  const isExact = decimals.length >= Number(exponent);
  return isExact ? String(Number(`${firstDigit}.${decimals}e${exponent}`)) : text;
}

function normalizeFullWidth(text: string): string {
  return text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'));
}

/** Returns the value in `cell`, or an empty string for a marker such as "N/A". */
export function cleanCell(cell: string, field: ImportField, dialect: CsvDialect): string {
  const trimmed = cell.trim();
  if (trimmed === '') return '';
  // Few cells need a `replace`, which on Hermes costs several times the test before it.
  const value = unescapeFormula(
    trimmed.startsWith('=') ? trimmed.replace(TEXT_FORMULA_PATTERN, '$1') : trimmed,
  );
  const text = field !== 'notes' && value.includes('\n') ? value.replace(/\n+/g, ' ') : value;

  // "-" and "?" are album titles.
  if (field === 'artist' || field === 'title') return text;
  if (TEXT_FIELDS.includes(field)) {
    return dialect !== 'sleevepick' && EMPTY_TEXT_PATTERN.test(text) ? '' : text;
  }
  const plainText = expandExactExponent(isAscii(text) ? text : normalizeFullWidth(text));
  return EMPTY_TEXT_PATTERN.test(plainText) || EMPTY_VALUE_PATTERN.test(plainText) ? '' : plainText;
}

/**
 * Restores the zero that a spreadsheet drops from a UPC-A. Ten digits are not padded: sleeves print
 * that many without the check digit, and one in ten would pass the check by chance.
 */
export function parseBarcode(text: string): string | null {
  const digits = removeBarcodeSeparators(text.replace(/^'|[.,]0+$/g, ''));
  const barcode = digits.length === 11 ? `0${digits}` : digits;
  return normalizeBarcode(barcode) === null ? null : barcode;
}

/** Returns null for a number that a spreadsheet has rounded, such as `6.03E+11`. */
export function parseCatalogNo(text: string): string | null {
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? null : text;
}

export function parseGenres(text: string, dialect: CsvDialect): string[] {
  const genres = dialect === 'sleevepick' ? splitGenres(text) : text.split(GENRE_SEPARATOR_PATTERN);
  return removeRepeatedGenres(genres.map((genre) => genre.trim()).filter(Boolean));
}

export function parseWholeNumber(text: string): number | null {
  if (/^\d{1,15}(?:[.,]00?)?$/.test(text)) return parseInt(text, 10);
  return /^\d{1,3}(?:[,.'\s]\d{3})+$/.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

export function parseBoolean(text: string): boolean | null {
  if (/^(?:true|yes|[ytx1*✓✔★⭐♥❤]\uFE0F?|wahr|vrai|verdadero|ja|oui|s[ií])$/i.test(text))
    return true;
  return /^(?:false|no|[nf]|falsch|faux|falso|nein|non)$/i.test(text) ? false : null;
}

/** Reads a list name or a CLZ collection status. */
export function parseKind(text: string): RecordKind | 'notOwned' | null {
  const key = createHeaderKey(text);
  if (/^(?:crate|(?:in)?collection|forsale|own(?:ed)?|have)$/.test(key)) return 'crate';
  if (/^(?:(?:on)?(?:wish|want)list|want(?:ed)?|onorder)$/.test(key)) return 'wishlist';
  return /^(?:sold|notincollection)$/.test(key) ? 'notOwned' : null;
}

/** Cleans each of the values that Discogs joins with commas, and removes the repeated ones. */
export function cleanDiscogsList(
  text: string,
  cleanValue: (value: string) => string | null,
): string | null {
  if (!text.includes(', ')) return cleanValue(text);
  const values = text.split(', ').flatMap((value) => cleanValue(value) ?? []);
  return [...new Set(values)].join(', ') || null;
}
