import { RECORD_SPEEDS, type RecordFormat, type RecordSpeed } from './record';

/** What a release is pressed on. `unknown` means that its description names no medium. */
export type Medium = 'record' | 'other' | 'unknown';

export interface Pressing {
  medium: Medium;
  format: RecordFormat;
  speed: RecordSpeed | null;
}

/** Discogs numbers namesakes: "America (2)". Four digits are a year, which is part of the name. */
const NAMESAKE_SUFFIX_PATTERN = / \([1-9]\d{0,2}\)(?=$|[\s,*])/g;
/** An asterisk that ends a name marks a variant spelling. */
const VARIANT_MARKER_PATTERN = /([^\s*])\*(?=$|[\s,])/g;
const TRANSLATION_SEPARATOR = ' = ';

const COUNT_PREFIX_PATTERN = /^\d+\s?[x×]\s?/;
const SPEED_PATTERN = /^(\d+)\b.*rpm$/;
const RECORD_MEDIUM_PATTERN =
  /^(?:vinyl|lp|shellac|flexi(?:-disc)?|acetate|lathe(?: cut)?|pathé disc|edison disc|[\d.½]+")$/;
const OTHER_MEDIUM_PATTERN =
  /^(?:(?:sa|hd)?cd[rv]?|cd-rom|cass(?:ette)?|(?:hd )?dvd(?:r|-.+)?|blu-ray(?:-r)?|file|hybrid|md|minidisc|8-trk|8-track cartridge|reel(?:-to-reel)?|vhs|dat|dcc|laserdisc|m\/stick|memory stick)$/;

/** Removes the namesake numbers, variant markers and translation from an artist credit. */
export function cleanDiscogsArtist(credit: string): string {
  const [original = ''] = credit.split(TRANSLATION_SEPARATOR);
  return original.replace(NAMESAKE_SUFFIX_PATTERN, '').replace(VARIANT_MARKER_PATTERN, '$1').trim();
}

export function cleanDiscogsLabel(label: string): string | null {
  const name = label.replace(NAMESAKE_SUFFIX_PATTERN, '').trim();
  return name === '' || /^not on label\b/i.test(name) ? null : name;
}

export function cleanDiscogsCatalogNo(catalogNo: string): string | null {
  const text = catalogNo.trim();
  return text === '' || text.toLowerCase() === 'none' ? null : text;
}

/** Splits an export's format, such as `2xLP, Album + CD`, into the tokens of each medium. */
export function splitDiscogsFormat(description: string): string[][] {
  return description.split(' + ').map((segment) => segment.split(','));
}

function getMedium(tokens: readonly string[]): Medium {
  // A size follows its medium, as in `Laserdisc, 12"`, so the first of the two decides.
  for (const token of tokens) {
    if (OTHER_MEDIUM_PATTERN.test(token)) return 'other';
    if (RECORD_MEDIUM_PATTERN.test(token)) return 'record';
  }
  return 'unknown';
}

function getFormat(tokens: readonly string[]): RecordFormat {
  const hasAny = (...names: string[]): boolean => names.some((name) => tokens.includes(name));
  if (hasAny('ep')) return 'ep';
  if (hasAny('single', 'maxi', 'maxi-single')) return 'single';
  if (hasAny('lp')) return 'lp';
  if (hasAny('minialbum', 'mini-album')) return 'ep';
  if (hasAny('shellac')) return hasAny('album') ? 'other' : 'single';
  if (hasAny('album', 'comp', 'compilation')) return hasAny('7"') ? 'other' : 'lp';
  if (hasAny('7"', '12"')) return 'single';
  return hasAny('vinyl') && !hasAny('10"') ? 'lp' : 'other';
}

/** Discogs leaves the speed out where it is the standard one for the medium. */
function getSpeed(tokens: readonly string[], format: RecordFormat): RecordSpeed | null {
  const statedSpeeds = tokens.flatMap((token) => SPEED_PATTERN.exec(token)?.[1] ?? []);
  if (statedSpeeds.length > 0) {
    return RECORD_SPEEDS.find((speed) => statedSpeeds.every((rpm) => rpm === `${speed}`)) ?? null;
  }
  if (tokens.includes('shellac')) return 78;
  if (tokens.includes('lp')) return 33;
  return tokens.includes('7"') && format === 'single' ? 45 : null;
}

/**
 * Reads Discogs' format vocabulary, in the API's spelling or an export's abbreviations. `segments`
 * has the tokens of each medium in the release. The first record among them decides.
 */
export function parseDiscogsFormat(segments: readonly (readonly string[])[]): Pressing {
  const tokenLists = segments.map((tokens) =>
    tokens.map((token) => token.trim().toLowerCase().replace(COUNT_PREFIX_PATTERN, '')),
  );
  const selectTokenLists = (medium: Medium): string[][] =>
    tokenLists.filter((tokens) => getMedium(tokens) === medium);

  const [recordTokens] = selectTokenLists('record');
  if (!recordTokens && selectTokenLists('other').length > 0) {
    return { medium: 'other', format: 'other', speed: null };
  }

  // A segment without a medium describes the whole release.
  const tokens = [...(recordTokens ?? []), ...selectTokenLists('unknown').flat()];
  const format = getFormat(tokens);
  const isBoxSet = tokenLists.flat().some((token) => token === 'box' || token === 'box set');
  return {
    medium: recordTokens ? 'record' : 'unknown',
    format: isBoxSet ? 'boxSet' : format,
    speed: getSpeed(tokens, format),
  };
}
