/**
 * An instant as `Date.prototype.toISOString` writes it: UTC with three fractional digits. Two
 * timestamps therefore compare correctly as text, in TypeScript and in SQL.
 */
export type Timestamp = string;

export type Clock = () => Date;

/** Returns `now`, or 1 ms after `previous` when the clock is not ahead of it. */
export function getNextTimestamp(previous: Timestamp, now: Date): Timestamp {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}

export function getLaterTimestamp(
  first: Timestamp | null,
  second: Timestamp | null,
): Timestamp | null {
  if (first === null) return second;
  return second !== null && second > first ? second : first;
}
