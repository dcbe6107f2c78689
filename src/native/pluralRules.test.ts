import { createInstance } from 'i18next';

import { LANGUAGE_CODES } from '@/i18n/languages';

const MISSING_IN_HERMES = ['Locale', 'PluralRules', 'ListFormat'];
const i18n = createInstance();

beforeAll(async () => {
  for (const name of MISSING_IN_HERMES) delete Intl[name];
  jest.requireActual('./pluralRules');
  await i18n.init({ resources: {} });
});

it.each(LANGUAGE_CODES)('has the rules of %s with the Intl of Hermes', (language) => {
  const { locale } = i18n.services.pluralResolver.getRule(language).resolvedOptions();

  expect(locale.split('-')[0]).toBe(language.split('-')[0]);
});

it.each([
  ['ar', 2, '_two'],
  ['pl', 5, '_many'],
  ['pt-BR', 0, '_one'],
  ['vi', 1, '_one'],
  ['zh-Hans', 1, '_other'],
])('selects in %s for a count of %d the suffix %s', (language, count, expectedSuffix) => {
  expect(i18n.services.pluralResolver.getSuffix(language, count)).toBe(expectedSuffix);
});
