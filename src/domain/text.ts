/** Characters that Unicode decomposition leaves whole but that people type without the mark. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
};
const PLAIN_SPELLING_PATTERN = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** The decomposed й, ў and ї, which are letters of their own and not accented ones. */
const CYRILLIC_LETTER_PATTERN = /[иу]\u0306|і\u0308/g;
// Accents, Hebrew points and Arabic vowel signs. In Thai or Devanagari a mark is not optional.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
/** Opening punctuation and an article, where more text follows them. */
const IGNORED_PREFIX_PATTERN = /^["'([.¡¿«„「『]*(?:(?:the|a) ["'([]*)?(?=[^"'([. ])/;

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(CYRILLIC_LETTER_PATTERN, (letter) => letter.normalize('NFC'))
    .replace(ACCENT_PATTERN, '')
    .replace(PLAIN_SPELLING_PATTERN, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(/\s/g, ' ');
}

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Lower-cases `text`, removes its accents and collapses its white space. */
export function foldText(text: string): string {
  // `normalize` calls into the platform on Hermes, which costs more than the rest together.
  const folded = isAscii(text) ? text.toLowerCase() : removeAccents(text);
  return (folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded).trim();
}

/** Returns the text by which `name` sorts: folded, without a leading "The", "A" or quote. */
export function createSortKey(name: string): string {
  return foldText(name).replace(IGNORED_PREFIX_PATTERN, '');
}
