import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { convertDigitsToAscii } from '@/domain/digits';

import { LANGUAGE_LOADERS } from './languageLoaders';
import type { Language } from './languages';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  monthAndYear: { month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateAndTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formats {
  formatDate(date: Date | string, style: DateStyle): string;
  /** For example "14 months ago". */
  formatTimeAgo(date: Date | string, now: Date | string): string;
  formatNumber(value: number): string;
}

/**
 * History groups by Gregorian month, which is not the default in th-TH or ar-SA. Hermes on iOS
 * ignores `calendar: 'gregory'` as an option, so the calendar goes in the tag.
 */
function addGregorianCalendar(locale: string): string {
  const [baseName, ...keywords] = locale.split('-u-');
  return [baseName, 'u-ca-gregory', ...keywords].join('-');
}

export function createFormats(language: Language, locale: string): Formats {
  const { dateLocale } = LANGUAGE_LOADERS[language]();
  const numberFormat = new Intl.NumberFormat(locale);
  const calendarLocale = addGregorianCalendar(locale);
  // Creating a format is slow on Hermes, and a list needs one for each row.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  return {
    formatDate(date, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(calendarLocale, DATE_STYLES[style]);
      return dateFormats[style].format(new Date(date));
    },
    formatTimeAgo(date, now) {
      // A date from a device whose clock is ahead must not read "in 2 minutes".
      const pastTime = Math.min(new Date(date).getTime(), new Date(now).getTime() - 1000);
      const text = formatDistanceStrict(pastTime, now, { addSuffix: true, locale: dateLocale });
      // date-fns has its own digits for each language, which can differ from the locale's.
      return convertDigitsToAscii(text).replace(/\d+/, (digits) =>
        numberFormat.format(Number(digits)),
      );
    },
    formatNumber: (value) => numberFormat.format(value),
  };
}
