import { parseISO } from 'date-fns/parseISO';

import { getMaxYear, MIN_YEAR } from '../recordSchema';
import type { Timestamp } from '../time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

interface DateParts {
  year: number;
  month: number;
  day: number;
}

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const ZONED_ISO_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d(?::?\d\d)?)$/i;
const TIME_PATTERN = /(?:T|,? {1,2})(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})([-/.]?)(\d\d?)\2(\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_AND_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[ -]([a-z]{3})[a-z]*[ ,.-]+(\d{4}|\d\d)$/i;
const NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z.]* (\d\d?)(?:st|nd|rd|th)?,? (\d{4}|\d\d)$/i;
/** A spreadsheet's date without its formatting: days since 30 December 1899, from 1927 to 2173. */
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SECONDS_PER_DAY = 24 * 60 * 60;

function parseSerialDate(text: string): Date {
  const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  const time = seconds % SECONDS_PER_DAY || SECONDS_PER_DAY / 2;
  const day = 30 + Math.floor(seconds / SECONDS_PER_DAY);
  return new Date(1899, 11, day, 0, 0, time);
}

/** One five-digit number among years is a typing error. A column of them holds dates. */
export function hasSerialDates(texts: readonly string[]): boolean {
  const serialCount = texts.filter((text) => SERIAL_PATTERN.test(text)).length;
  return serialCount > 1 && serialCount > texts.filter(Boolean).length / 2;
}

function removeTime(text: string): string {
  return text.slice(0, TIME_PATTERN.exec(text)?.index);
}

/** Returns the order that `text` proves, `ambiguous`, or null when the order does not matter. */
function getDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_PATTERN.exec(removeTime(text));
  if (!match) return null;
  const [, first, separator, second] = match;
  if (Number(first) === Number(second)) return null;
  if (Number(second) > 12) return 'monthFirst';
  // No locale writes the month first with full stops.
  return Number(first) > 12 || separator === '.' ? 'dayFirst' : 'ambiguous';
}

/** Returns the order that all of `texts` agree on, or `ambiguous` when the user has to choose. */
export function detectDateOrder(texts: readonly string[]): DateOrder | 'ambiguous' | null {
  const orders = new Set(texts.map(getDateOrder));
  const [provenOrder, conflictingOrder] = DATE_ORDERS.filter((order) => orders.has(order));
  if (provenOrder && !conflictingOrder) return provenOrder;
  return orders.has('ambiguous') ? 'ambiguous' : null;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1;
}

function parseDateParts(text: string, fileOrder: DateOrder | null): DateParts | null {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match && (match[2] || text.length === 8)) {
    return { year: Number(match[1]), month: Number(match[3]), day: Number(match[4]) };
  }
  match = DAY_AND_NAME_PATTERN.exec(text);
  if (match)
    return { year: Number(match[3]), month: getMonthNumber(match[2]), day: Number(match[1]) };
  match = NAME_AND_DAY_PATTERN.exec(text);
  if (match)
    return { year: Number(match[3]), month: getMonthNumber(match[1]), day: Number(match[2]) };
  match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;

  const ownOrder = getDateOrder(text);
  const order = ownOrder === 'ambiguous' ? fileOrder : (ownOrder ?? 'dayFirst');
  if (order === null) return null;
  const [first, second, year] = [Number(match[1]), Number(match[3]), Number(match[4])];
  return order === 'dayFirst'
    ? { year, month: second, day: first }
    : { year, month: first, day: second };
}

/** Checked in UTC, because each conversion to or from local time is slow on Hermes. */
function isCalendarDate(year: number, month: number, day: number): boolean {
  return new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
}

function expandYear(writtenYear: number, now: Date): number {
  if (writtenYear >= 100) return writtenYear;
  return (2000 + writtenYear > now.getFullYear() ? 1900 : 2000) + writtenYear;
}

function getTimeParts(match: RegExpExecArray): Record<'hour' | 'minute' | 'second', number> {
  const writtenHour = Number(match[1]);
  const period = match[4];
  return {
    hour: period ? (writtenHour % 12) + (/p/i.test(period) ? 12 : 0) : writtenHour,
    minute: Number(match[2]),
    second: Number(match[3] ?? 0),
  };
}

function parseLocalDate(text: string, order: DateOrder | null, now: Date): Date | null {
  if (SERIAL_PATTERN.test(text)) return parseSerialDate(text);
  const time = TIME_PATTERN.exec(text);
  const parts = parseDateParts(text.slice(0, time?.index), order);
  if (!parts) return null;
  const { month, day } = parts;
  const year = expandYear(parts.year, now);

  // A date without a time is read as noon, which is the same day in the neighbouring time zones.
  const { hour, minute, second } = time ? getTimeParts(time) : { hour: 12, minute: 0, second: 0 };
  if (!isCalendarDate(year, month, day) || hour > 23 || minute > 59 || second > 59) return null;
  return new Date(year, month - 1, day, hour, minute, second);
}

/** Reads when something happened. Returns null when `text` is invalid, or ambiguous without `order`. */
export function parseTimestamp(text: string, order: DateOrder | null, now: Date): Timestamp | null {
  const date = ZONED_ISO_PATTERN.test(text)
    ? parseISO(text.toUpperCase())
    : parseLocalDate(text, order, now);
  const year = date?.getFullYear() ?? NaN;
  return date && year >= MIN_YEAR && year <= getMaxYear(now) ? date.toISOString() : null;
}

/** Reads a year, alone or in a date. Returns null for a decade, two years or an unknown century. */
export function parseYear(text: string, now: Date, acceptsSerial = false): number | null {
  if (SERIAL_PATTERN.test(text)) return acceptsSerial ? parseSerialDate(text).getFullYear() : null;
  const plainYear = /^([12])[,.'\s]?(\d{3})(?:[.,]0+)?$/.exec(text);
  if (plainYear) return Number(`${plainYear[1]}${plainYear[2]}`);

  const dateText = removeTime(text);
  const years = dateText.match(/\b\d{4}\b(?!['’]s)/g) ?? [];
  if (years.length === 1) return Number(years[0]);

  const year = parseDateParts(dateText, 'dayFirst')?.year;
  if (year === undefined || year >= 100) return year ?? null;
  // "25" could be a shellac from 1925 or an LP from 2025.
  return 2000 + year > getMaxYear(now) ? 1900 + year : null;
}
