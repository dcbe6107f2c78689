import { getSignificantCharacters } from './collation';
import type { VinylRecord } from './record';
import { getSortKeys, type NameField } from './sorting';
import { isAscii } from './text';

export interface LetterSection {
  letter: string;
  /** The index of the section's first record. */
  startIndex: number;
}

const NON_LETTER_LABEL = '#';
const LETTER_PATTERN = /\p{L}/u;
const KANA_PATTERN = /[ぁ-ゖァ-ヶ]/;
const HAN_PATTERN = /[\u3400-\u9fff]/;
const KATAKANA_OFFSET = 0x60;
/** The first code point of each kana row, from the last row to the first, with the row's label. */
const KANA_ROWS = ['ゎわ', 'らら', 'ゃや', 'まま', 'はは', 'なな', 'たた', 'ささ', 'かか', 'ぁあ'];
const FIRST_HANGUL_INITIAL_CODE = 0x1100;
/** The label of each initial consonant. A doubled consonant shares that of the single one. */
const HANGUL_INITIALS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';
/** Han has thousands of initials, which would crowd the other scripts out of the index. */
const MAX_HAN_SECTION_COUNT = 16;

function getKanaRow(kana: string): string {
  const hiragana = kana >= 'ァ' ? String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET) : kana;
  return KANA_ROWS.find((row) => hiragana >= row.charAt(0))?.charAt(1) ?? kana;
}

function getLetter(sortKey: string): string {
  const first = sortKey.charAt(0);
  if (isAscii(first)) return first >= 'a' && first <= 'z' ? first.toUpperCase() : NON_LETTER_LABEL;

  const [initial = first] = getSignificantCharacters(sortKey.slice(0, 2));
  if (KANA_PATTERN.test(initial)) return getKanaRow(initial);
  const hangulInitial = HANGUL_INITIALS[initial.charCodeAt(0) - FIRST_HANGUL_INITIAL_CODE];
  return hangulInitial ?? (LETTER_PATTERN.test(initial) ? initial.toUpperCase() : NON_LETTER_LABEL);
}

/** Returns at most `maxCount` evenly spaced items, including the first and the last. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / Math.max(1, maxCount - 1);
  const indexes = new Set(Array.from({ length: maxCount }, (_, index) => Math.round(index * step)));
  return items.filter((_, index) => indexes.has(index));
}

/** Returns the initials that occur in `records`, which are sorted by `field`, in that order. */
export function createLetterSections(
  records: readonly VinylRecord[],
  field: NameField,
): LetterSection[] {
  const sectionsByLetter = new Map<string, LetterSection>();
  records.forEach((record, startIndex) => {
    const sortKey = getSortKeys(record)[field];
    if (sortKey === '') return;
    const letter = getLetter(sortKey);
    if (!sectionsByLetter.has(letter)) sectionsByLetter.set(letter, { letter, startIndex });
  });

  const sections = Array.from(sectionsByLetter.values());
  const hanSections = sections.filter(({ letter }) => HAN_PATTERN.test(letter));
  const keptHanSections = sampleEvenly(hanSections, MAX_HAN_SECTION_COUNT);
  return sections.filter(
    (section) => !HAN_PATTERN.test(section.letter) || keptHanSections.includes(section),
  );
}
