import '@/native/pluralRules';

import { activateLanguage, createI18n } from './createI18n';
import { LANGUAGE_CODES, type Language } from './languages';
import polish from './locales/pl.json';
import { describePressing } from './recordText';

function startI18n(language: Language) {
  const i18n = createI18n();
  activateLanguage(i18n, language);
  return i18n;
}

it.each([
  [1, polish.record.count_one],
  [3, polish.record.count_few],
  [12, polish.record.count_many],
])('uses the Polish plural form for %i', (count, text) => {
  expect(startI18n('pl').t('record.count', { count })).toBe(
    text.replace('{{count, number}}', String(count)),
  );
});

it.each(LANGUAGE_CODES)('finds a plural form for every count in %s', (language) => {
  const { t } = startI18n(language);

  const texts = [0, 1, 2, 3, 11, 100, 1_000_000].map((count) => t('record.count', { count }));

  expect(texts).not.toContainEqual(expect.stringContaining('record.count'));
});

it('isolates a Latin title inside a Hebrew sentence', () => {
  const text = startI18n('he').t('record.titleByArtist', { title: 'Help!', artist: '10cc' });

  expect(text).toContain('\u2068Help!\u2069');
});

it('marks a Hebrew sentence as right-to-left although it starts with a Latin title', () => {
  const text = startI18n('he').t('record.titleByArtist', { title: 'Help!', artist: '10cc' });

  expect(text).toMatch(/^\u200f/);
});

it('orders the facts of a pressing from right to left in Arabic', () => {
  const line = describePressing(startI18n('ar').t, { year: 1974, format: 'lp', speed: 33 });

  expect(line).toMatch(/^\u200f\u20681974\u2069 · /);
});

it('leaves inserted text unescaped in a left-to-right language', () => {
  const text = startI18n('en').t('record.titleByArtist', { title: '<3', artist: 'AC/DC' });

  expect(text).toBe('<3 by AC/DC');
});

it('does not expand placeholders inside inserted text', () => {
  const values = { title: '{{artist}} $t(tabs.draw)', artist: 'Basalt' };

  expect(startI18n('en').t('record.titleByArtist', values)).toBe(`${values.title} by Basalt`);
});

it('loads only the active language', () => {
  expect(Object.keys(startI18n('de').store.data)).toEqual(['de']);
});
