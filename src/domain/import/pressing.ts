import { parseDiscogsFormat, splitDiscogsFormat, type Pressing } from '../discogs';
import { RECORD_FORMATS, RECORD_SPEEDS, type RecordSpeed } from '../record';
import type { CsvDialect } from './columns';

/** Collectors' spellings, each with its Discogs tokens. They apply in order, to lower-case text. */
const SPELLINGS: readonly [RegExp, string][] = [
  [/^45s?$/, '7" 45rpm'],
  [/^78(?:s| ?rpm)?$/, 'shellac'],
  [/^33(?: ?(?:1\/3|⅓))?(?: ?rpm)?$/, 'lp'],
  [/^(7|10|12)$/, '$1"'],
  [/(\d) ?-?(?:inch(?:es)?\b|in\b\.?|''|[”″“"])/g, '$1" '],
  [/\b(\d\d)(?: ?(?:1\/3|⅓))? ?rpm/g, '$1rpm'],
  [/\b(?:\d+ ?x? ?)?(lp|ep|cd)s?\b/g, '$1'],
  [/\bbox[ -]?set\b/g, 'box'],
  [/\bcompact dis[ck]s?\b/g, 'cd'],
  [/\b(?:tapes?|cassettes|mc|8[ -]track)\b/g, 'cassette'],
  [/\b(?:digital|download|mp3|flac)\b/g, 'file'],
];

function splitFreeFormat(text: string): string[][] {
  return SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    text.toLowerCase(),
  )
    .split(/[+/&|;]/)
    .map((segment) => segment.split(/[\s,()]+/).map((token) => token.replace(/rpm$/, ' rpm')));
}

function parsePressing(text: string, dialect: CsvDialect): Pressing | null {
  const ownFormat = RECORD_FORMATS.find((format) => format.toLowerCase() === text.toLowerCase());
  // Our export has a column for the speed, so an empty one must stay empty.
  if (ownFormat && (dialect === 'sleevepick' || ownFormat === 'other')) {
    return { medium: 'record', format: ownFormat, speed: null };
  }

  const pressing = parseDiscogsFormat(
    dialect === 'discogs' ? splitDiscogsFormat(text) : splitFreeFormat(text),
  );
  const isRecognized =
    pressing.medium !== 'unknown' || pressing.format !== 'other' || pressing.speed !== null;
  return isRecognized ? pressing : null;
}

/** Returns null when `text` names neither a medium nor a format. */
export type PressingParser = (text: string) => Pressing | null;

/** Caches its results, because a collection repeats a few formats thousands of times. */
export function createPressingParser(dialect: CsvDialect): PressingParser {
  const pressings = new Map<string, Pressing | null>();
  return (text) => {
    if (!pressings.has(text)) pressings.set(text, parsePressing(text, dialect));
    return pressings.get(text) ?? null;
  };
}

export function parseSpeed(text: string): RecordSpeed | null {
  const [, rpm] = /^(\d\d)(?: ?(?:1\/3|⅓)|[.,](?:0+|3+))? ?(?:rpm)?$/i.exec(text) ?? [];
  return RECORD_SPEEDS.find((speed) => `${speed}` === rpm) ?? null;
}
