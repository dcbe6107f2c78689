import { createFormats } from './formats';

const DATE = new Date(2026, 2, 1, 12);

it.each([
  ['th', 'th-TH'],
  ['ar', 'ar-SA-u-nu-latn'],
  ['en', 'en-GB-u-ca-islamic-fw-mon'],
] as const)('formats the Gregorian year in %s for the locale %s', (language, locale) => {
  expect(createFormats(language, locale).formatDate(DATE, 'monthAndYear')).toContain('2026');
});

it('keeps the numbering system of a locale with extensions', () => {
  expect(createFormats('ar', 'ar-AE-u-nu-arab').formatDate(DATE, 'monthAndYear')).toContain('٢٠٢٦');
});

it('writes a relative time with the same digits as other numbers', () => {
  expect(createFormats('hi', 'hi-IN').formatTimeAgo(DATE, new Date(2026, 6, 1))).toMatch(/^4 /);
});
