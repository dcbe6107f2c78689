import { normalizeBarcode } from './barcode';
import { isDraft, type VinylRecord } from './record';
import { foldText } from './text';

const ARTICLE_PATTERN = /(?:^| )(?:the|a)(?= |$)/g;

/** Folds `name` and removes its articles, unless it has no other word ("The The"). */
export function normalizeName(name: string): string {
  const folded = foldText(name);
  return folded.replace(ARTICLE_PATTERN, '').trim() || folded;
}

function getBarcodeKey({ barcode }: VinylRecord): string | null {
  return barcode === null ? null : normalizeBarcode(barcode);
}

/** A folded name has no line break, so this key is unambiguous and never equals a barcode key. */
function getNameKey(record: VinylRecord): string | null {
  if (isDraft(record)) return null;
  return `${normalizeName(record.artist)}\n${normalizeName(record.title)}\n${record.year ?? ''}`;
}

/** Two records are suspected duplicates when they have a key in common. */
export function getDuplicateKeys(record: VinylRecord): string[] {
  return [getBarcodeKey(record), getNameKey(record)].filter((key) => key !== null);
}

export type MatchReason = 'barcode' | 'name' | 'mixed';

/** Returns the key that all `records` share. `mixed` means that they match only in pairs. */
export function getMatchReason(records: readonly VinylRecord[]): MatchReason {
  function isKeyShared(getKey: (record: VinylRecord) => string | null): boolean {
    const keys = new Set(records.map(getKey));
    return keys.size === 1 && !keys.has(null);
  }
  if (isKeyShared(getBarcodeKey)) return 'barcode';
  return isKeyShared(getNameKey) ? 'name' : 'mixed';
}
