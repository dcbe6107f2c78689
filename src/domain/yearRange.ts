import { convertDigitsToAscii } from './digits';
import { createYearSchema } from './recordSchema';

export type YearRangeError = 'invalidFrom' | 'invalidTo' | 'reversed';

export type ParsedYearRange =
  { error: null; yearFrom: number | null; yearTo: number | null } | { error: YearRangeError };

function parseYear(text: string): number | null {
  return text.trim() === '' ? null : Number(convertDigitsToAscii(text));
}

/** Reads the two fields of the year filter. An empty field leaves that end open. */
export function parseYearRange(fromText: string, toText: string, now: Date): ParsedYearRange {
  const schema = createYearSchema(now).nullable();
  const from = schema.safeParse(parseYear(fromText));
  const to = schema.safeParse(parseYear(toText));
  if (!from.success) return { error: 'invalidFrom' };
  if (!to.success) return { error: 'invalidTo' };
  if (from.data !== null && to.data !== null && from.data > to.data) return { error: 'reversed' };
  return { error: null, yearFrom: from.data, yearTo: to.data };
}
