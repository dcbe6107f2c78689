import { isAscii } from './text';

/** Orders two characters in the user's language, as `Intl.Collator` does. */
export type CompareCharacters = (first: string, second: string) => number;

const FIRST_NON_ASCII_CODE = 0x80;
const KANA_VOICING_MARK_PATTERN = /[\u3099\u309a]/g;
const THAI_LEADING_VOWEL_PATTERN = /([เ-ไ])([ก-ฮ])/g;

/** Splits a sort key into the characters that decide its order, the most significant first. */
export function getSignificantCharacters(sortKey: string): string[] {
  return Array.from(
    sortKey.replace(KANA_VOICING_MARK_PATTERN, '').replace(THAI_LEADING_VOWEL_PATTERN, '$2$1'),
  );
}

/** Maps each character to a code unit above ASCII. Characters that compare equal share one. */
function rankCharacters(characters: string[], compare: CompareCharacters): Map<string, string> {
  const ranks = new Map<string, string>();
  let code = FIRST_NON_ASCII_CODE;
  let previous: string | undefined;
  for (const character of characters.sort(compare)) {
    if (previous !== undefined && compare(previous, character) !== 0) code += 1;
    ranks.set(character, String.fromCharCode(code));
    previous = character;
  }
  return ranks;
}

/**
 * Rewrites `sortKeys` so that `<` orders them by the language's alphabet, Latin letters first.
 * On Hermes each collator call crosses into the platform, so `compare` sorts only the distinct
 * non-ASCII characters, not the keys.
 */
export function createCollationKeys(
  sortKeys: readonly string[],
  compare: CompareCharacters,
): string[] {
  const charactersByKey = new Map<string, string[]>();
  const alphabet = new Set<string>();
  for (const key of sortKeys) {
    if (isAscii(key) || charactersByKey.has(key)) continue;
    const characters = getSignificantCharacters(key);
    charactersByKey.set(key, characters);
    characters.forEach((character) => alphabet.add(character));
  }

  const ranks = rankCharacters(
    Array.from(alphabet).filter((character) => !isAscii(character)),
    compare,
  );
  return sortKeys.map(
    (key) =>
      charactersByKey
        .get(key)
        ?.map((character) => ranks.get(character) ?? character)
        .join('') ?? key,
  );
}
