import { normalizeBarcode, removeBarcodeSeparators } from './barcode';
import type { VinylRecord } from './record';
import { cacheByRecord } from './recordCache';
import { foldText } from './text';

/** People leave these out: `acdc` finds AC/DC, and `dont` finds Don't. */
const OPTIONAL_PUNCTUATION_PATTERN = /[./'-]/g;

export interface SearchIndex {
  records: readonly VinylRecord[];
  /** The folded text of the record at the same index. */
  texts: readonly string[];
}

const getSearchText = cacheByRecord((record) => {
  const names = foldText(`${record.artist} ${record.title} ${record.catalogNo ?? ''}`);
  const plainNames = names.replace(OPTIONAL_PUNCTUATION_PATTERN, '');
  const details = foldText(
    `${record.label ?? ''} ${record.genres.join(' ')} ${record.notes ?? ''}`,
  );
  // The 13-digit form contains the 12-digit one, so either finds the record.
  const barcode = record.barcode?.length === 12 ? `0${record.barcode}` : record.barcode;
  return [names, plainNames === names ? '' : plainNames, details, barcode].join(' ');
});

/** Folds the text of `records` ahead of the first keystroke. */
export function createSearchIndex(records: readonly VinylRecord[]): SearchIndex {
  return { records, texts: records.map(getSearchText) };
}

function splitQuery(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

/** A loop, because `every` would allocate a closure for each record on each keystroke. */
function containsAllWords(text: string, words: readonly string[]): boolean {
  for (let index = 0; index < words.length; index += 1) {
    if (!text.includes(words[index] ?? '')) return false;
  }
  return true;
}

/** Returns the records that contain every word of `query`, in the order of the index. */
export function searchRecords(
  { records, texts }: SearchIndex,
  query: string,
): readonly VinylRecord[] {
  const words = splitQuery(query);
  if (words.length === 0) return records;
  const barcode = normalizeBarcode(query) === null ? null : removeBarcodeSeparators(query);

  return records.filter((_, index) => {
    const text = texts[index] ?? '';
    return containsAllWords(text, words) || (barcode !== null && text.includes(barcode));
  });
}
