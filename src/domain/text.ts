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

// Latin, Greek and Cyrillic accents only: in Thai or Devanagari a combining mark is a vowel.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const LEADING_ARTICLE_PATTERN = /^(?:the|a) /;

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(PLAIN_SPELLING_PATTERN, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(/\s/g, ' ');
}

/** Lower-cases `text`, removes its accents and collapses its white space. */
export function foldText(text: string): string {
  // `normalize` calls into the platform on Hermes, which costs more than the rest together.
  const folded = NON_ASCII_PATTERN.test(text) ? removeAccents(text) : text.toLowerCase();
  return (folded.includes('  ') ? folded.replace(/ +/g, ' ') : folded).trim();
}

/** Returns the text by which `name` sorts: folded, without a leading "The" or "A". */
export function createSortKey(name: string): string {
  return foldText(name).replace(LEADING_ARTICLE_PATTERN, '');
}
